import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { describeLapStatus, getLapColor } from '../../../components/lapLabels';
import { TrackMap } from '../../../components/trackMap/TrackMap';
import { formatDeltaWithUnit } from '../../../components/unitLabels';
import type { SectionResult } from '../../../core/analysis/lapComparison';
import { formatLapTime, formatSpeed } from '../../../core/timing/format';
import type { Lap } from '../../../models/Lap';
import type { Ride } from '../../../models/Ride';
import type { Section } from '../../../models/RinkLayout';
import { spacing } from '../../../theme/spacing';
import { getResultColor } from './sectionLabels';

interface LapMapProps {
  ride: Ride;
  lap: Lap;
  deltaMs: number | null;
  results: SectionResult[];
}

/** The oval with each section's speed, around the lap's time. */
export function LapMap({ ride, lap, deltaMs, results }: LapMapProps) {
  const { t } = useTranslation();
  const getResult = ({ id }: Section) => results.find(({ section }) => section.id === id)!;

  function getSectionLabel(section: Section): string | null {
    const { time } = getResult(section);
    return time && formatSpeed(time.kmh);
  }

  return (
    <TrackMap
      layout={ride.layout}
      finishLoopId={ride.finishLoopId}
      strokeWidth={16}
      getSectionColor={(section) => getResultColor(getResult(section))}
      getSectionLabel={getSectionLabel}
    >
      <View accessible testID="lap-time" style={styles.infield}>
        <Figure
          value={formatLapTime(lap.durationMs)}
          size={lap.durationMs < millisecondsInMinute ? 56 : 42}
          color={getLapColor(lap)}
        />
        <View style={styles.status}>
          {lap.isBest && <AppIcon name="trophy" size={16} color="bestLap" />}
          <AppText
            variant="labelLarge"
            color={lap.isBest ? 'bestLap' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1.2}
          >
            {deltaMs === null
              ? describeLapStatus(lap)
              : t('laps.toBest', { delta: formatDeltaWithUnit(deltaMs) })}
          </AppText>
        </View>
      </View>
    </TrackMap>
  );
}

const styles = StyleSheet.create({
  infield: { alignItems: 'center', paddingBottom: spacing.sm },
  status: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs, marginTop: -spacing.xs },
});
