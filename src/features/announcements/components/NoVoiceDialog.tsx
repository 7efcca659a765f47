import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useRuntime } from '../../../hooks/useRuntime';

interface NoVoiceDialogProps {
  isVisible: boolean;
  onClose(): void;
}

export function NoVoiceDialog({ isVisible, onClose }: NoVoiceDialogProps) {
  const { t } = useTranslation();
  const { permissions } = useRuntime().services;
  const showSnackbar = useSetAtom(snackbarAtom);

  function openSpeechSettings(): void {
    onClose();
    // The page is not part of Android's public API, and some manufacturers omit it.
    permissions
      .openSystemSettings('speech')
      .catch(() => showSnackbar({ text: t('notifications.speech.openSettingsFailed') }));
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('notifications.speech.noVoice')}
      text={t('notifications.speech.noVoiceText')}
      confirmLabel={t('notifications.speech.openSettings')}
      onConfirm={openSpeechSettings}
      onCancel={onClose}
    />
  );
}
