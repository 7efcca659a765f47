import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CapsLabel } from '../../../components/CapsLabel';
import { LineChart } from '../../../components/chart/LineChart';
import { HeadingRow } from '../../../components/HeadingRow';
import type { Polyline } from '../../../core/rides/downsample';
import { spacing } from '../../../theme/spacing';

const CHART_HEIGHT = 104;

const QUANTITIES = {
  speed: { color: 'primary', minYSpan: 8 },
  heartRate: { color: 'heartRate', minYSpan: 30 },
} as const;

interface RideGraphProps {
  quantity: keyof typeof QUANTITIES;
  title: string;
  summary: string;
  polylines: Polyline[];
  timeDomain: [number, number];
  /** `value` is null in a gap. */
  cursor: { timeMs: number; value: number | null } | null;
}

export function RideGraph(props: RideGraphProps) {
  const { quantity, title, summary, polylines, timeDomain, cursor } = props;
  const { color, minYSpan } = QUANTITIES[quantity];
  const seriesList = useMemo(
    () => [{ key: quantity, polylines, color, strokeWidth: 1.75 }],
    [quantity, polylines, color],
  );
  return (
    <View style={styles.graph}>
      <HeadingRow accessible>
        <CapsLabel>{title}</CapsLabel>
        <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
          {summary}
        </AppText>
      </HeadingRow>
      <LineChart
        seriesList={seriesList}
        xDomain={timeDomain}
        minYSpan={minYSpan}
        height={CHART_HEIGHT}
        cursorX={cursor?.timeMs}
        marker={
          cursor && cursor.value !== null ? { x: cursor.timeMs, y: cursor.value, color } : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: spacing.xs, marginTop: spacing.md },
});
