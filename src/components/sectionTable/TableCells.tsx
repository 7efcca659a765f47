import { millisecondsInMinute } from 'date-fns/constants';
import type { PropsWithChildren } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { SpeedRank } from '../../core/analysis/sectionSpeeds';
import { formatLapTime, formatSpeed } from '../../core/timing/format';
import type { SectionTime } from '../../models/Lap';
import type { ColorName } from '../../theme/colors';
import { radius, spacing } from '../../theme/spacing';
import { useAppTheme } from '../../theme/theme';
import { AppIcon } from '../AppIcon';
import { Figure } from '../Figure';
import { RANK_ICONS } from '../lapLabels';
import { LAP_COLUMN_WIDTH } from './tableWidth';

export type Metric = 'time' | 'speed';

/** The largest font scale at which a figure fits its column. */
export const MAX_FONT_SCALE = 1.4;

export function formatSectionValue(time: SectionTime, metric: Metric): string {
  return metric === 'time' ? formatLapTime(time.durationMs) : formatSpeed(time.kmh);
}

interface FixedCellProps extends PropsWithChildren {
  scrollX: Animated.Value;
  background?: ColorName;
}

/** A row's first cell. It follows the horizontal scroll offset, and so stays at the left edge. */
export function FixedCell({ scrollX, background = 'surface', children }: FixedCellProps) {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors[background], borderColor: colors.outlineVariant };
  return (
    <Animated.View style={[styles.fixed, colorStyle, { transform: [{ translateX: scrollX }] }]}>
      {children}
    </Animated.View>
  );
}

export function SectionCell({ children }: PropsWithChildren) {
  return <View style={styles.section}>{children}</View>;
}

interface ValueCellProps {
  time: SectionTime | null;
  metric: Metric;
  color: ColorName;
  rank?: SpeedRank | null;
  isHighlighted?: boolean;
}

export function ValueCell({ time, metric, color, rank, isHighlighted }: ValueCellProps) {
  const { colors } = useAppTheme();
  const isLong = metric === 'time' && time !== null && time.durationMs >= millisecondsInMinute;
  return (
    <View style={[styles.section, isHighlighted && { backgroundColor: colors.primaryContainer }]}>
      <Figure
        value={time && formatSectionValue(time, metric)}
        size={isLong ? 13 : 17}
        color={rank ?? color}
        maxFontSizeMultiplier={isLong ? 1.1 : MAX_FONT_SCALE}
      />
      {rank && (
        <View style={styles[rank]}>
          <AppIcon name={RANK_ICONS[rank]} size={18} color={rank} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fixed: {
    borderRightWidth: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    width: LAP_COLUMN_WIDTH,
    zIndex: 1,
  },
  section: {
    alignItems: 'center',
    borderRadius: radius.sm,
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: 2,
    marginVertical: 3,
  },
  fastest: { position: 'absolute', top: -2 },
  slowest: { bottom: -2, position: 'absolute' },
});
