import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Screen, ScreenScroll } from '../../../components/Screen';
import { useEndSessionGuard } from '../../../components/useEndSessionGuard';
import { formatTransponderId } from '../../../core/transponder/transponderId';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';
import { PinnedActions } from '../components/PinnedActions';
import { TransponderIdEntry } from '../components/TransponderIdEntry';
import { TransponderIllustration } from '../components/TransponderIllustration';
import { useHeightClass } from '../hooks/useHeightClass';
import { useTransponderForm } from '../hooks/useTransponderForm';
import type { ScanResultParams } from '../scanParams';

export function EditTransponderScreen({ route }: StaticScreenProps<ScanResultParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useRuntime();
  const showSnackbar = useSetAtom(snackbarAtom);
  const form = useTransponderForm(route.params);
  const { heightClass, onLayout } = useHeightClass();
  const { runOutsideSession, endSessionDialog } = useEndSessionGuard();
  const [isUnlinkDialogVisible, setIsUnlinkDialogVisible] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { isLeaveRequested, confirmLeave, cancelLeave } = useLeaveConfirmation(
    form.hasUnsavedText && !isFinished,
  );

  // Going back waits for the render that disables `useLeaveConfirmation`.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function saveId(): void {
    form.submit((transponderId) => {
      if (transponderId === form.linkedId) {
        setIsFinished(true);
        return;
      }
      runOutsideSession(() => {
        settings.update({ transponderId, testMode: false });
        setIsFinished(true);
      });
    });
  }

  function unlinkTransponder(): void {
    setIsUnlinkDialogVisible(false);
    runOutsideSession(() => {
      settings.update({ transponderId: null });
      showSnackbar({ text: t('transponder.unlink.done') });
      setIsFinished(true);
    });
  }

  return (
    <Screen title={t('transponder.title')}>
      <View onLayout={onLayout} style={styles.fill}>
        <ScreenScroll persistentScrollbar>
          {heightClass !== 'short' && (
            <View style={styles.introduction}>
              {heightClass === 'tall' && (
                <TransponderIllustration width={280} transponderId={form.linkedId} />
              )}
              <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
                {t(form.linkedId ? 'transponder.edit.linkedText' : 'transponder.edit.unlinkedText')}
              </AppText>
            </View>
          )}
          <TransponderIdEntry form={form} routeName="EditTransponder" onSubmit={saveId} />
          {form.linkedId !== null && (
            <ActionButton
              variant="destructive"
              icon="link-variant-off"
              label={t('transponder.unlink.action')}
              onPress={() => setIsUnlinkDialogVisible(true)}
              style={styles.unlinkButton}
            />
          )}
        </ScreenScroll>
        <PinnedActions>
          <ActionButton label={t('transponder.save')} onPress={saveId} />
        </PinnedActions>
      </View>
      <ConfirmDialog
        isVisible={isUnlinkDialogVisible}
        isDestructive
        title={t('transponder.unlink.title', { id: formatTransponderId(form.linkedId ?? '') })}
        text={t('transponder.unlink.text')}
        confirmLabel={t('transponder.unlink.confirm')}
        onConfirm={unlinkTransponder}
        onCancel={() => setIsUnlinkDialogVisible(false)}
      />
      <ConfirmDialog
        isVisible={isLeaveRequested}
        isDestructive
        title={t('transponder.edit.discardTitle')}
        text={t('transponder.edit.discardText')}
        confirmLabel={t('transponder.edit.discardConfirm')}
        cancelLabel={t('transponder.edit.keepEditing')}
        onConfirm={confirmLeave}
        onCancel={cancelLeave}
      />
      {endSessionDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  introduction: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  unlinkButton: { marginTop: 'auto' },
});
