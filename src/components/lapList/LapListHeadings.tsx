import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IntervalSet } from '../../core/analysis/intervalSets';
import { formatKilometres, formatLapTime } from '../../core/timing/format';
import { computeLapTotals } from '../../core/timing/laps';
import type { Lap } from '../../models/Lap';
import { spacing } from '../../theme/spacing';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { CapsLabel } from '../CapsLabel';
import { HeadingRow } from '../HeadingRow';
import { Stat, StatCard } from '../Stat';

export function LapTotalsCard({ laps }: { laps: Lap[] }) {
  const { t } = useTranslation();
  const { lapCount, bestLapMs, distanceM } = computeLapTotals(laps);
  return (
    <View style={styles.totals}>
      <StatCard>
        <Stat testID="lap-count" label={t('laps.list.laps')} value={String(lapCount)} />
        <Stat
          testID="lap-best"
          label={t('laps.best')}
          value={bestLapMs === null ? null : formatLapTime(bestLapMs)}
          color="bestLap"
        />
        <Stat
          testID="lap-distance"
          label={t('laps.list.distance')}
          value={formatKilometres(distanceM)}
          unit={t('common.units.km')}
        />
      </StatCard>
    </View>
  );
}

export function SetHeading({ intervalSet }: { intervalSet: IntervalSet }) {
  const { t } = useTranslation();
  const values = {
    index: intervalSet.index,
    count: intervalSet.laps.length,
    total: formatLapTime(intervalSet.totalMs),
    average: formatLapTime(intervalSet.averageMs),
  };
  return (
    <HeadingRow
      accessible
      role="heading"
      aria-label={t('laps.list.setSummary', values)}
      style={styles.set}
    >
      <CapsLabel color="primary">{t('laps.list.set', values)}</CapsLabel>
      <AppText color="onSurfaceVariant">{t('laps.list.setTimes', values)}</AppText>
    </HeadingRow>
  );
}

export function LaneChangeRow({ firstLap }: { firstLap: Lap }) {
  const { t } = useTranslation();
  const lane = t(`common.laneName.${firstLap.lane}`);
  return (
    <View style={styles.laneChange}>
      <AppIcon name="swap-horizontal" size={18} />
      <AppText variant="labelMedium" color="onSurfaceVariant" style={styles.laneText}>
        {t('laps.list.laneChange', { lane, index: firstLap.index })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { marginBottom: spacing.sm },
  set: {
    columnGap: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  laneChange: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  laneText: { flex: 1 },
});
