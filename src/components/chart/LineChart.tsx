import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Point } from '../../models/Point';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { Figure } from '../Figure';
import { ChartLine, type Series } from './ChartLine';
import {
  AXIS_WIDTH,
  computeTicks,
  computeYDomain,
  createXScale,
  INITIAL_PLOT_SIZE,
  PLOT_INSET,
} from './chartScales';

const TICK_LABEL_HEIGHT = 20;
const MARKER_RADIUS = 5;

interface LineChartProps {
  /** Needs a stable identity. */
  seriesList: Series[];
  xDomain: [number, number];
  /** The least range of values that the chart shows. */
  minYSpan: number;
  height: number;
  /** Puts low values at the top, as suits lap times. */
  isInverted?: boolean;
  cursorX?: number;
  marker?: (Point & { color: ColorName }) | null;
}

/** Decorative: the caller states the chart's content in text, for screen readers. */
export function LineChart(props: LineChartProps) {
  const { seriesList, xDomain, minYSpan, height, isInverted, cursorX, marker } = props;
  const [minX, maxX] = xDomain;
  const { colors } = useAppTheme();
  const { width, onLayout } = useLayoutSize(INITIAL_PLOT_SIZE);
  const xScale = useMemo(() => createXScale([minX, maxX], width), [minX, maxX, width]);
  const yScale = useMemo(() => {
    const values = seriesList.flatMap(({ polylines }) => polylines.flat().map(({ y }) => y));
    const range = [height - PLOT_INSET, PLOT_INSET];
    return scaleLinear(computeYDomain(values, minYSpan), isInverted ? range.reverse() : range);
  }, [seriesList, minYSpan, height, isInverted]);
  const ticks = computeTicks(yScale);

  return (
    <View aria-hidden style={{ height }}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.tick, { top: yScale(tick) - TICK_LABEL_HEIGHT / 2 }]}>
          <Figure
            value={String(tick)}
            size={12}
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.3}
          />
        </View>
      ))}
      <View onLayout={onLayout} style={styles.plot}>
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x2={width}
              y1={yScale(tick)}
              y2={yScale(tick)}
              stroke={colors.outlineVariant}
            />
          ))}
          {seriesList.map((series) => (
            <ChartLine key={series.key} series={series} xScale={xScale} yScale={yScale} />
          ))}
          {cursorX !== undefined && (
            <Line x1={xScale(cursorX)} x2={xScale(cursorX)} y2={height} stroke={colors.onSurface} />
          )}
          {marker && (
            <Circle
              cx={xScale(marker.x)}
              cy={yScale(marker.y)}
              r={MARKER_RADIUS}
              fill={colors[marker.color]}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { height: TICK_LABEL_HEIGHT, justifyContent: 'center', position: 'absolute' },
  plot: { marginLeft: AXIS_WIDTH },
});
