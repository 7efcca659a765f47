import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { settingsAtom } from '../../../atoms/runtimeAtoms';
import { isSessionRunningAtom } from '../../../atoms/sessionAtoms';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { ScreenScroll } from '../../../components/Screen';
import { Stat, StatRow } from '../../../components/Stat';
import { MAX_BACKUP_BYTE_COUNT } from '../../../core/backup/backupFormat';
import { type BackupSummary, selectBackupSummary } from '../../../core/backup/backupSummary';
import type { SqlExecutor } from '../../../core/device/Database';
import { useRideQuery } from '../../../hooks/useRideQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme/spacing';
import { formatByteCount } from '../formatByteCount';
import { ActionCard } from './ActionCard';
import { LastBackupStatus } from './LastBackupStatus';

function SaveCard({ summary }: { summary: BackupSummary }) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const { lastBackupAt } = useAtomValue(settingsAtom);
  const isSessionRunning = useAtomValue(isSessionRunningAtom);
  const { rideCount, lapCount, distanceM, newerRideCount } = summary;
  return (
    <ActionCard icon="tray-arrow-up" title={t('backup.save.title')} text={t('backup.save.text')}>
      <StatRow>
        <Stat label={t('backup.save.rides')} value={String(rideCount)} />
        <Stat label={t('backup.save.laps')} value={String(lapCount)} />
        <Stat
          label={t('backup.save.distance')}
          value={String(Math.round(distanceM / 1000))}
          unit={t('common.units.km')}
        />
      </StatRow>
      <LastBackupStatus lastBackupAt={lastBackupAt} newerRideCount={newerRideCount} />
      {isSessionRunning && <AppText>{t('backup.save.sessionText')}</AppText>}
      <ActionButton label={t('backup.save.action')} onPress={() => backup.start('backup')} />
    </ActionCard>
  );
}

function RestoreAction({ variant }: { variant: 'filled' | 'tonal' }) {
  const { t } = useTranslation();
  const { backup } = useRuntime();
  const isSessionRunning = useAtomValue(isSessionRunningAtom);
  return (
    <>
      {isSessionRunning && (
        <AppText isCentered={variant === 'filled'}>{t('backup.restore.sessionText')}</AppText>
      )}
      <ActionButton
        variant={variant}
        label={t('backup.restore.action')}
        isDisabled={isSessionRunning}
        onPress={() => backup.start('restore')}
      />
    </>
  );
}

function OverviewContent({ summary }: { summary: BackupSummary }) {
  const { t } = useTranslation();
  if (summary.rideCount === 0) {
    return (
      <EmptyState
        icon="tray-arrow-down"
        title={t('backup.empty.title')}
        text={t('backup.empty.text')}
      >
        <RestoreAction variant="filled" />
      </EmptyState>
    );
  }
  return (
    <ScreenScroll>
      <SaveCard summary={summary} />
      <ActionCard
        icon="tray-arrow-down"
        title={t('backup.restore.title')}
        text={t('backup.restore.text')}
      >
        <RestoreAction variant="tonal" />
      </ActionCard>
      <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.footnote}>
        {t('backup.footnote', { limit: formatByteCount(MAX_BACKUP_BYTE_COUNT) })}
      </AppText>
    </ScreenScroll>
  );
}

export function BackupOverview() {
  const { lastBackupAt } = useAtomValue(settingsAtom);
  const result = useRideQuery(
    useCallback((sql: SqlExecutor) => selectBackupSummary(sql, lastBackupAt), [lastBackupAt]),
  );
  return (
    <QueryBoundary result={result}>
      {(summary) => <OverviewContent summary={summary} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: spacing.base },
});
