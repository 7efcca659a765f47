import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { snackbarAtom } from '../../../atoms/snackbarAtom';
import {
  hasPendingWatchEditsAtom,
  isWatchSyncingAtom,
  watchPresenceAtom,
  watchProblemAtom,
} from '../../../atoms/watchAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenScroll } from '../../../components/Screen';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';
import { SyncedDataList } from '../components/SyncedDataList';
import { WatchSetupSteps } from '../components/WatchSetupSteps';
import { WatchStatusCard } from '../components/WatchStatusCard';

export function WatchScreen() {
  const { t } = useTranslation();
  const { watchSync } = useRuntime();
  const presence = useAtomValue(watchPresenceAtom);
  const problem = useAtomValue(watchProblemAtom);
  const isSyncing = useAtomValue(isWatchSyncingAtom);
  const hasPendingEdits = useAtomValue(hasPendingWatchEditsAtom);
  const showSnackbar = useSetAtom(snackbarAtom);
  const needsSetup = presence === 'none' || presence === 'appMissing';
  const action = needsSetup ? 'lookAgain' : 'syncNow';

  useEffect(() => {
    watchSync.refreshPresence();
  }, [watchSync]);

  async function syncAndReport(): Promise<void> {
    const foundPresence = await watchSync.syncNow();
    if (foundPresence !== 'nearby') {
      showSnackbar({ text: t(`watch.unreachable.${foundPresence}`) });
    }
  }

  return (
    <Screen title={t('watch.title')}>
      <ScreenScroll>
        {problem && <Notice tone="error" text={t(`watch.problem.${problem}.text`)} />}
        <WatchStatusCard presence={presence} hasProblem={problem !== null} />
        {presence === 'outOfRange' && <Notice text={t('watch.advice.outOfRange')} />}
        {hasPendingEdits && <Notice icon="timer-sand" text={t('watch.pendingEdits')} />}
        {needsSetup ? (
          <WatchSetupSteps isPairedWithPhone={presence === 'appMissing'} />
        ) : (
          <SyncedDataList />
        )}
      </ScreenScroll>
      <ActionButton
        icon={needsSetup ? 'magnify' : 'sync'}
        label={t(`watch.${action}.${isSyncing ? 'busyLabel' : 'label'}`)}
        isBusy={isSyncing}
        onPress={syncAndReport}
        style={styles.action}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginBottom: spacing.base, marginHorizontal: spacing.base, marginTop: spacing.sm },
});
