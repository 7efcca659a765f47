import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { BackupOperation } from '../../../core/backup/backupController';
import { useRuntime } from '../../../hooks/useRuntime';

/** While mounted, asks before the screen is left, and then cancels the operation. */
export function LeaveGuard({ operation }: { operation: BackupOperation }) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  if (!leaveAction) {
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
        navigation.dispatch(leaveAction);
      }}
      onCancel={() => setLeaveAction(null)}
    />
  );
}
