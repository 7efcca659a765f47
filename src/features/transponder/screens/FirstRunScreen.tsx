import type { StaticScreenProps } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import { ActionButton } from '../../../components/ActionButton';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ScreenFrame, ScreenScroll } from '../../../components/Screen';
import { formatTransponderId } from '../../../core/transponder/transponderId';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';
import { PinnedActions } from '../components/PinnedActions';
import { TransponderIdEntry } from '../components/TransponderIdEntry';
import { WelcomeHeader } from '../components/WelcomeHeader';
import { useHeightClass } from '../hooks/useHeightClass';
import { useTransponderForm } from '../hooks/useTransponderForm';
import type { ScanResultParams } from '../scanParams';

/** The navigator replaces this screen with the tabs as soon as `isFirstRunComplete` is set. */
export function FirstRunScreen({ route }: StaticScreenProps<ScanResultParams>) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const showSnackbar = useSetAtom(snackbarAtom);
  const form = useTransponderForm(route.params);
  const { heightClass, onLayout } = useHeightClass();
  const [isSkipDialogVisible, setIsSkipDialogVisible] = useState(false);
  const { hasUnsavedText, enteredId } = form;

  // An ID from the watch closes this screen. That needs explaining if another one was being entered.
  useEffect(
    () =>
      settings.subscribe(({ transponderId }) => {
        if (hasUnsavedText && transponderId !== null && transponderId !== enteredId) {
          const id = formatTransponderId(transponderId);
          showSnackbar({ text: t('transponder.firstRun.linkedFromWatch', { id }) });
        }
      }),
    [enteredId, hasUnsavedText, settings, showSnackbar, t],
  );

  function saveId(): void {
    form.submit((transponderId) =>
      settings.update({ transponderId, testMode: false, isFirstRunComplete: true }),
    );
  }

  function startTestMode(): void {
    settings.update({ testMode: true, isFirstRunComplete: true });
  }

  const testModeButton = (
    <ActionButton
      variant="text"
      label={t('transponder.firstRun.tryTestMode')}
      onPress={hasUnsavedText ? () => setIsSkipDialogVisible(true) : startTestMode}
    />
  );
  const privacyNote = (
    <View style={styles.privacy}>
      <AppIcon name="lock-outline" size={16} />
      <AppText color="onSurfaceVariant" style={styles.privacyText}>
        {t('transponder.firstRun.privacy')}
      </AppText>
    </View>
  );

  return (
    <ScreenFrame>
      <View testID="first-run" onLayout={onLayout} style={styles.fill}>
        <ScreenScroll persistentScrollbar contentContainerStyle={styles.content}>
          {heightClass !== 'short' && <WelcomeHeader isCompact={heightClass === 'medium'} />}
          <TransponderIdEntry form={form} routeName="FirstRun" onSubmit={saveId} />
          {heightClass === 'short' && testModeButton}
          {heightClass !== 'tall' && privacyNote}
        </ScreenScroll>
        <PinnedActions>
          <ActionButton label={t('transponder.save')} onPress={saveId} />
          {heightClass !== 'short' && testModeButton}
          {heightClass === 'tall' && privacyNote}
        </PinnedActions>
      </View>
      <ConfirmDialog
        isVisible={isSkipDialogVisible}
        title={t('transponder.firstRun.skipTitle')}
        text={t('transponder.firstRun.skipText')}
        confirmLabel={t('transponder.firstRun.skipConfirm')}
        cancelLabel={t('transponder.edit.keepEditing')}
        onConfirm={startTestMode}
        onCancel={() => setIsSkipDialogVisible(false)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingTop: spacing.md },
  privacy: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    marginTop: 'auto',
  },
  privacyText: { flexShrink: 1 },
});
