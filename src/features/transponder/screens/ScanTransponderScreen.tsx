import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { IconAction } from '../../../components/IconAction';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenScroll } from '../../../components/Screen';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';
import { CameraUnavailable } from '../components/CameraUnavailable';
import { PinnedActions } from '../components/PinnedActions';
import { Viewfinder } from '../components/Viewfinder';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useQrScanner } from '../hooks/useQrScanner';
import type { FormRouteName, ScanResultParams } from '../scanParams';

const SUCCESS_VIBRATION_MS = [0, 60];

export function ScanTransponderScreen({ route }: StaticScreenProps<{ returnTo: FormRouteName }>) {
  const { returnTo } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vibration } = useRuntime().services;
  const { isFirstRunComplete } = useAtomValue(settingsAtom);

  const returnToForm = useCallback(
    (result: ScanResultParams) => navigation.dispatch(StackActions.popTo(returnTo, result)),
    [navigation, returnTo],
  );
  const returnScannedId = useCallback(
    (transponderId: string) => {
      vibration.vibrate(SUCCESS_VIBRATION_MS);
      returnToForm({ scanOutcome: 'scanned', transponderId });
    },
    [returnToForm, vibration],
  );

  const { permission, requestPermission } = useCameraPermission();
  const scanner = useQrScanner(permission === 'granted', returnScannedId);
  const unavailableReason =
    permission === 'checking' || permission === 'granted' ? scanner.failure : permission;

  // A transponder from the watch completes the first run, which removes the screen below this one.
  useEffect(() => {
    if (returnTo === 'FirstRun' && isFirstRunComplete) {
      navigation.dispatch(StackActions.replace('Tabs'));
    }
  }, [isFirstRunComplete, navigation, returnTo]);

  const torchAction = scanner.stream?.hasTorch && (
    <IconAction
      icon={scanner.isTorchOn ? 'flashlight-off' : 'flashlight'}
      label={t(scanner.isTorchOn ? 'transponder.scanner.torchOff' : 'transponder.scanner.torchOn')}
      color={scanner.isTorchOn ? 'primary' : 'onSurface'}
      size="large"
      onPress={scanner.toggleTorch}
    />
  );

  return (
    <Screen title={t('transponder.scan')} kind="modal" actions={torchAction}>
      {unavailableReason ? (
        <CameraUnavailable
          reason={unavailableReason}
          onRequestPermission={requestPermission}
          onRetry={scanner.restartCamera}
        />
      ) : (
        <ScreenScroll contentContainerStyle={styles.content}>
          <Viewfinder scanner={scanner} />
          <View style={styles.message}>
            {scanner.isUnusableCodeInView ? (
              <Notice tone="error" text={t('transponder.scanner.unusableCode')} />
            ) : (
              <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered style={styles.hint}>
                {t('transponder.scanner.hint')}
              </AppText>
            )}
          </View>
        </ScreenScroll>
      )}
      <PinnedActions>
        <ActionButton
          variant="tonal"
          icon="keyboard-outline"
          label={t('transponder.scanner.typeInstead')}
          onPress={() => returnToForm({ scanOutcome: 'typeInstead' })}
        />
      </PinnedActions>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, justifyContent: 'center', paddingBottom: 0 },
  // Holds either message, so that the viewfinder does not move when they alternate.
  message: { minHeight: 72 },
  hint: { alignSelf: 'center', maxWidth: 300 },
});
