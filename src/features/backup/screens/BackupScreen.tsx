import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { backupStateAtom } from '../../../atoms/backupAtoms';
import { Screen } from '../../../components/Screen';
import { isCancellable } from '../../../core/backup/backupController';
import { useRuntime } from '../../../hooks/useRuntime';
import { BackupOverview } from '../components/BackupOverview';
import { LeaveGuard } from '../components/LeaveGuard';
import { OperationProgress } from '../components/OperationProgress';
import { FailedResult, RestoredResult, SavedResult } from '../components/OperationResult';

export function BackupScreen() {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const state = useAtomValue(backupStateAtom);
  // A result that has been seen is not shown again on the next visit.
  useEffect(() => backup.dismissResult, [backup]);

  return (
    <Screen title={t('backup.title')}>
      {state.status === 'idle' && <BackupOverview />}
      {state.status === 'running' && <OperationProgress state={state} />}
      {state.status === 'running' && isCancellable(state) && (
        <LeaveGuard operation={state.operation} />
      )}
      {state.status === 'saved' && <SavedResult state={state} />}
      {state.status === 'restored' && <RestoredResult state={state} />}
      {state.status === 'failed' && <FailedResult state={state} />}
    </Screen>
  );
}
