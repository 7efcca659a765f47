import { millisecondsInMinute } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLapTime, formatSpeed } from '../../core/timing/format';
import { isValidLap } from '../../core/timing/laps';
import type { Lap } from '../../models/Lap';
import { radius, spacing, touchTarget } from '../../theme/spacing';
import { useAppTheme } from '../../theme/theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { describeLapStatus, getLapColor, hasMeaningfulSpeed, joinLabelParts } from '../lapLabels';
import { Touchable } from '../Touchable';
import { formatDeltaWithUnit, formatSpeedWithUnit } from '../unitLabels';
import type { LapRowData } from './lapListItems';

function DeltaBar({ fraction }: { fraction: number }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.barTrack}>
      <View
        style={[styles.bar, { backgroundColor: colors.primary, width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

function LapStatus({ lap, deltaMs, isRest, barFraction }: LapRowData) {
  const { t } = useTranslation();
  if (lap.isBest) {
    return (
      <>
        <AppIcon name="trophy" size={18} color="bestLap" />
        <AppText variant="titleMedium" color="bestLap">
          {describeLapStatus(lap)}
        </AppText>
      </>
    );
  }
  if (deltaMs === null) {
    return (
      <AppText color="onSurfaceVariant" style={styles.reason}>
        {describeLapStatus(lap)}
      </AppText>
    );
  }
  return (
    <>
      <Figure
        value={formatDeltaWithUnit(deltaMs)}
        size={16}
        color="onSurfaceVariant"
        style={styles.delta}
      />
      {isRest && <AppText color="onSurfaceVariant">{t('laps.list.rest')}</AppText>}
      {barFraction !== null && <DeltaBar fraction={barFraction} />}
    </>
  );
}

interface LapRowProps extends LapRowData {
  onPress(lap: Lap): void;
}

export const LapRow = memo(function LapRowView({ onPress, ...row }: LapRowProps) {
  const { lap, deltaMs, isRest } = row;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = joinLabelParts([
    t('common.lap', { index: lap.index }),
    formatLapTime(lap.durationMs),
    deltaMs === null ? describeLapStatus(lap) : formatDeltaWithUnit(deltaMs),
    isRest && t('laps.list.rest'),
    hasMeaningfulSpeed(lap) && formatSpeedWithUnit(lap.avgKmh),
  ]);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(lap)}
      style={[styles.row, lap.isBest && { backgroundColor: colors.bestLapContainer }]}
    >
      <Figure
        value={String(lap.index)}
        size={16}
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.5}
        style={styles.index}
      />
      <View style={styles.columns}>
        <Figure
          value={formatLapTime(lap.durationMs)}
          size={lap.durationMs < millisecondsInMinute ? 26 : 21}
          color={getLapColor(lap)}
          style={styles.time}
        />
        <View style={styles.status}>
          <LapStatus {...row} />
        </View>
        {hasMeaningfulSpeed(lap) && (
          <View style={styles.speed}>
            <Figure
              value={formatSpeed(lap.avgKmh)}
              size={17}
              color={isValidLap(lap) ? 'onSurface' : 'onSurfaceVariant'}
            />
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('common.units.kmh')}
            </AppText>
          </View>
        )}
      </View>
      <AppIcon name="chevron-right" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: touchTarget.standard,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  index: { flexShrink: 0, minWidth: 28 },
  // With large text, the columns wrap onto a second line.
  columns: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  time: { minWidth: 72 },
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.xs,
  },
  reason: { flexShrink: 1 },
  delta: { minWidth: 56 },
  barTrack: { flexGrow: 1, marginRight: spacing.sm },
  bar: { borderRadius: radius.full, height: 6, minWidth: 6, opacity: 0.7 },
  speed: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.xs },
});
