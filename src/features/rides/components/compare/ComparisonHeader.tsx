import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { LineSwatch } from '../../../../components/chart/LineSwatch';
import { mapPair, type Pair, type RideStatistics } from '../../../../core/rides/rideComparison';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { spacing } from '../../../../theme/spacing';
import { RideBadges } from '../RideBadges';
import { RIDE_LINE_STYLES } from './rideLineStyles';

/** The chart's legend and the table's column headings. It stays in view while they scroll. */
export function ComparisonHeader({ statistics }: { statistics: Pair<RideStatistics> }) {
  const { formatDay, formatTime } = useDateFormat();
  return (
    <View style={styles.row}>
      {mapPair(statistics, ({ ride }, index) => (
        <Card key={ride.id} accessible style={styles.ride}>
          <AppText
            variant="titleMedium"
            color={index === 0 ? 'primary' : 'onSurface'}
            maxFontSizeMultiplier={1.3}
          >
            {formatDay(ride.startedAt)}
          </AppText>
          <View style={styles.details}>
            <LineSwatch lineStyle={RIDE_LINE_STYLES[index]} />
            <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
              {formatTime(ride.startedAt)}
            </AppText>
            <RideBadges ride={ride} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.md,
    marginHorizontal: spacing.base,
  },
  ride: {
    alignItems: 'center',
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  details: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
