import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { feedStatusAtom, sessionLapsAtom } from '../../../atoms/sessionAtoms';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAtomValueWhileActive } from '../../../hooks/useAtomValueWhileActive';
import { useStopSession } from '../hooks/useStopSession';

interface StopDialogProps {
  isVisible: boolean;
  onClose(): void;
}

export function StopDialog({ isVisible, onClose }: StopDialogProps) {
  const { t } = useTranslation();
  const stopSession = useStopSession();
  const lapCount = useAtomValueWhileActive(sessionLapsAtom).length;
  const emptyKind = useAtomValue(feedStatusAtom) === 'offline' ? 'noLapsOffline' : 'noLaps';
  const kind = lapCount > 0 ? 'withLaps' : emptyKind;
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`live.stopDialog.${kind}.title`)}
      text={t(`live.stopDialog.${kind}.text`, { count: lapCount })}
      confirmLabel={t(`live.stopDialog.${kind}.confirm`)}
      cancelLabel={t('common.endSession.cancel')}
      isDestructive={kind === 'noLaps'}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        stopSession();
      }}
    />
  );
}
