import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { Card } from '../../../components/Card';
import { AxisLabels } from '../../../components/chart/AxisLabels';
import { ChartScrubber } from '../../../components/chart/ChartScrubber';
import { joinLabelParts } from '../../../components/lapLabels';
import { summariseHeartRate } from '../../../core/rides/heartRateSummary';
import { computeRideGraphs, findAdjacentLapMs } from '../../../core/rides/rideGraphs';
import { formatSpeed } from '../../../core/timing/format';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { HeartRateSample } from '../../../models/HeartRateSample';
import type { RideRecord } from '../../../models/Ride';
import { spacing } from '../../../theme/spacing';
import { useReadoutText } from '../hooks/useReadoutText';
import { GraphReadoutBar } from './GraphReadoutBar';
import { RideGraph } from './RideGraph';

/** A shorter ride has seconds in its axis labels. */
const SHORT_RIDE_MS = 10 * millisecondsInMinute;

function TimeAxis({ timeDomain: [startMs, endMs] }: { timeDomain: [number, number] }) {
  const { formatTime, formatTimeWithSeconds } = useDateFormat();
  const formatLabel = endMs - startMs < SHORT_RIDE_MS ? formatTimeWithSeconds : formatTime;
  return (
    <AxisLabels
      labels={[formatLabel(startMs), formatLabel((startMs + endMs) / 2), formatLabel(endMs)]}
    />
  );
}

function MissingGraph({ title, text }: { title: string; text: string }) {
  return (
    <View accessible style={styles.missingGraph}>
      <CapsLabel>{title}</CapsLabel>
      <AppText color="onSurfaceVariant">{text}</AppText>
    </View>
  );
}

interface RideGraphsCardProps {
  record: RideRecord;
  samples: HeartRateSample[];
}

export function RideGraphsCard({ record, samples }: RideGraphsCardProps) {
  const { t } = useTranslation();
  const graphs = useMemo(() => computeRideGraphs(record, samples), [record, samples]);
  const heartRate = useMemo(() => summariseHeartRate(samples), [samples]);
  const [selectedMs, setSelectedMs] = useState<number | null>(null);
  const readout = selectedMs === null ? null : graphs.getReadout(selectedMs);
  const readoutText = useReadoutText(readout);
  const { timeDomain, maxKmh } = graphs;
  const cursorMs = selectedMs ?? timeDomain[0];

  if (maxKmh === null && heartRate === null) {
    return null;
  }
  return (
    <Card>
      <GraphReadoutBar text={readoutText} />
      <ChartScrubber
        label={t('rides.graphs.label')}
        xDomain={timeDomain}
        selectedX={cursorMs}
        valueText={joinLabelParts(Object.values(readoutText ?? {}))}
        onSelect={setSelectedMs}
        onStep={(step) => setSelectedMs(findAdjacentLapMs(record.laps, cursorMs, step) ?? cursorMs)}
      >
        {maxKmh !== null && (
          <RideGraph
            quantity="speed"
            title={t('rides.graphs.speed')}
            summary={t('rides.graphs.maxSpeed', { kmh: formatSpeed(maxKmh) })}
            polylines={graphs.speedPolylines}
            timeDomain={timeDomain}
            cursor={readout && { timeMs: readout.timeMs, value: readout.kmh }}
          />
        )}
        {heartRate && (
          <RideGraph
            quantity="heartRate"
            title={t('rides.graphs.heartRate')}
            summary={t('rides.graphs.heartRateSummary', { ...heartRate })}
            polylines={graphs.heartRatePolylines}
            timeDomain={timeDomain}
            cursor={readout && { timeMs: readout.timeMs, value: readout.bpm }}
          />
        )}
        <TimeAxis timeDomain={timeDomain} />
      </ChartScrubber>
      {maxKmh === null && (
        <MissingGraph title={t('rides.graphs.speed')} text={t('rides.graphs.noSpeed')} />
      )}
      {heartRate === null && (
        <MissingGraph title={t('rides.graphs.heartRate')} text={t('rides.graphs.noHeartRate')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  missingGraph: { gap: spacing.xs, marginTop: spacing.base },
});
