import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { BackupOperation } from '../../../core/backup/backupController';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { useRuntime } from '../../../hooks/useRuntime';

/** While mounted, asks before the screen is left, and then cancels the operation. */
export function LeaveGuard({ operation }: { operation: BackupOperation }) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const { isLeaveRequested, confirmLeave, cancelLeave } = useLeaveConfirmation(true);

  if (!isLeaveRequested) {
    return null;
  }
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t(`backup.leave.${operation}.title`)}
      text={t(`backup.leave.${operation}.text`)}
      confirmLabel={t('backup.leave.confirm')}
      cancelLabel={t('backup.leave.cancel')}
      onConfirm={() => {
        backup.cancel();
        confirmLeave();
      }}
      onCancel={cancelLeave}
    />
  );
}
