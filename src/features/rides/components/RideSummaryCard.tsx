import { differenceInMinutes } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Stat, StatRow } from '../../../components/Stat';
import { computeTheoreticalBestMs } from '../../../core/analysis/sectionBests';
import { formatKilometres, formatLapTime, formatSpeed } from '../../../core/timing/format';
import { computeLapTotals } from '../../../core/timing/laps';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { RideRecord } from '../../../models/Ride';
import { spacing } from '../../../theme/spacing';
import { RideBadges } from './RideBadges';

const PRIMARY_SIZE = 30;
const SECONDARY_SIZE = 22;

function DurationStat({ totalMinutes }: { totalMinutes: number }) {
  const { t } = useTranslation();
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = String(totalMinutes % minutesInHour);
  return (
    <Stat
      label={t('rides.detail.duration')}
      value={hours > 0 ? `${hours}:${minutes.padStart(2, '0')}` : minutes}
      unit={t(hours > 0 ? 'rides.detail.hours' : 'rides.detail.minutes')}
      size={SECONDARY_SIZE}
    />
  );
}

export function RideSummaryCard({ record }: { record: RideRecord }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useDateFormat();
  const { ride, laps } = record;
  const endedAt = ride.endedAt ?? ride.startedAt;
  const { lapCount, bestLapMs, distanceM, avgKmh } = computeLapTotals(laps);
  const theoreticalBestMs = computeTheoreticalBestMs(record);
  const laneNames = [...new Set(laps.map(({ lane }) => t(`common.laneName.${lane}`)))];
  return (
    <Card testID="ride-summary" style={styles.card}>
      <View style={styles.caption}>
        <AppText color="onSurfaceVariant" style={styles.captionText}>
          {[formatTimeRange(ride.startedAt, endedAt), ...laneNames].join(' · ')}
        </AppText>
        <RideBadges ride={ride} />
      </View>
      <StatRow>
        <Stat
          label={t('rides.bestLap')}
          value={bestLapMs === null ? null : formatLapTime(bestLapMs)}
          color="bestLap"
          size={PRIMARY_SIZE}
        />
        <Stat label={t('rides.laps')} value={String(lapCount)} size={PRIMARY_SIZE} />
        <Stat
          label={t('rides.distance')}
          value={formatKilometres(distanceM)}
          unit={t('common.units.km')}
          size={PRIMARY_SIZE}
        />
      </StatRow>
      <StatRow>
        <Stat
          label={t('rides.idealLap')}
          value={theoreticalBestMs === null ? null : formatLapTime(theoreticalBestMs)}
          size={SECONDARY_SIZE}
        />
        <Stat
          label={t('rides.avgSpeed')}
          value={avgKmh === null ? null : formatSpeed(avgKmh)}
          unit={t('common.units.kmh')}
          size={SECONDARY_SIZE}
        />
        <DurationStat
          totalMinutes={differenceInMinutes(endedAt, ride.startedAt, { roundingMethod: 'round' })}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  caption: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  captionText: { flexShrink: 1 },
});
