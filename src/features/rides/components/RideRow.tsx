import { format } from 'date-fns';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { Figure } from '../../../components/Figure';
import { Touchable } from '../../../components/Touchable';
import type { RideListItem } from '../../../core/rides/rideList';
import { formatKilometres, formatLapTime } from '../../../core/timing/format';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/theme';
import { RideBadges } from './RideBadges';
import { StarRating } from './StarRating';

interface RideRowProps {
  ride: RideListItem;
  isSeasonBest: boolean;
  /** Undefined unless rides are being selected. */
  isSelected?: boolean;
  onPress(rideId: string): void;
}

/** A screen reader joins the texts and labels of the row's parts. */
export const RideRow = memo((props: RideRowProps) => {
  const { ride, isSeasonBest, isSelected, onPress } = props;
  const { startedAt, bestLapMs, iceQuality } = ride;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const timeRange = useDateFormat().formatTimeRange(startedAt, ride.endedAt);
  const bestLapTime = bestLapMs === null ? null : formatLapTime(bestLapMs);
  const totals = t('rides.list.totals', {
    laps: t('common.lapCount', { count: ride.lapCount }),
    kilometres: formatKilometres(ride.distanceM),
  });
  const isSelectable = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(ride.id)}
      style={[styles.row, { backgroundColor: colors[isSelected ? 'primaryContainer' : 'surface'] }]}
    >
      {isSelectable && (
        <AppIcon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'primary' : 'outline'}
        />
      )}
      <View
        collapsable={false}
        role="img"
        aria-label={format(startedAt, 'EEEE d MMMM')}
        style={styles.date}
      >
        <Figure value={format(startedAt, 'd')} size={26} />
        <CapsLabel maxFontSizeMultiplier={1.2}>{format(startedAt, 'EEE')}</CapsLabel>
      </View>
      <View style={styles.description}>
        <View style={styles.title}>
          <Figure value={timeRange} size={16} maxFontSizeMultiplier={1.5} numberOfLines={2} />
          <RideBadges ride={ride} />
        </View>
        <AppText color="onSurfaceVariant">{totals}</AppText>
      </View>
      <View style={styles.result}>
        <View
          collapsable={false}
          role="img"
          aria-label={t(isSeasonBest ? 'rides.list.seasonBest' : 'rides.list.bestLap', {
            time: bestLapTime ?? t('rides.noValue'),
          })}
          style={styles.bestLap}
        >
          {isSeasonBest && <AppIcon name="trophy" size={16} color="bestLap" />}
          <Figure value={bestLapTime} size={24} color={isSeasonBest ? 'bestLap' : 'onSurface'} />
        </View>
        {iceQuality !== null && <StarRating iceQuality={iceQuality} size={14} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.base,
    paddingVertical: spacing.md,
  },
  date: { alignItems: 'center', minWidth: 40 },
  description: { flex: 1, gap: 2 },
  title: { alignItems: 'center', columnGap: 6, flexDirection: 'row', flexWrap: 'wrap' },
  result: { alignItems: 'flex-end' },
  bestLap: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
