import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CapsLabel } from '../../../../components/CapsLabel';
import { Card } from '../../../../components/Card';
import { AxisLabels } from '../../../../components/chart/AxisLabels';
import { LineChart } from '../../../../components/chart/LineChart';
import { mapPair, type Pair, type RideStatistics } from '../../../../core/rides/rideComparison';
import { formatLapTime } from '../../../../core/timing/format';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { spacing } from '../../../../theme/spacing';
import { RIDE_LINE_STYLES } from './rideLineStyles';

export function FastestLapsCard({ statistics }: { statistics: Pair<RideStatistics> }) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const seriesList = useMemo(
    () =>
      mapPair(statistics, ({ ride, fastestLapsMs }, index) => ({
        ...RIDE_LINE_STYLES[index],
        key: ride.id,
        polylines: [fastestLapsMs.map((lapMs, rank) => ({ x: rank, y: lapMs / 1000 }))],
      })),
    [statistics],
  );
  const lapCount = Math.max(...statistics.map(({ fastestLapsMs }) => fastestLapsMs.length));
  if (lapCount < 2) {
    return null;
  }
  const descriptions = statistics
    .filter(({ fastestLapsMs }) => fastestLapsMs.length > 0)
    .map(({ ride, fastestLapsMs }) =>
      t('rides.compare.chartLabel', {
        day: formatDay(ride.startedAt),
        fastestTime: formatLapTime(Math.min(...fastestLapsMs)),
        slowestTime: formatLapTime(Math.max(...fastestLapsMs)),
      }),
    );
  return (
    <Card style={styles.card}>
      <CapsLabel role="heading">{t('rides.compare.fastestLaps', { lapCount })}</CapsLabel>
      <View accessible role="img" aria-label={descriptions.join('. ')}>
        <LineChart
          isInverted
          seriesList={seriesList}
          xDomain={[0, lapCount - 1]}
          minYSpan={2}
          height={120}
        />
        <AxisLabels labels={['1', t('rides.compare.chartCaption'), String(lapCount)]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
