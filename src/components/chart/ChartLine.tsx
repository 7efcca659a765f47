import { line } from 'd3-shape';
import { memo } from 'react';
import { Path } from 'react-native-svg';

import type { Polyline } from '../../core/rides/downsample';
import type { Point } from '../../models/Point';
import type { ColorName } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import type { Scale } from './chartScales';

export interface LineStyle {
  color: ColorName;
  strokeWidth: number;
  isDashed?: boolean;
}

export interface Series extends LineStyle {
  key: string;
  polylines: Polyline[];
}

interface ChartLineProps {
  series: Series;
  xScale: Scale;
  yScale: Scale;
}

export function useStrokeProps({ color, strokeWidth, isDashed }: LineStyle) {
  const { colors } = useAppTheme();
  return {
    fill: 'none',
    stroke: colors[color],
    strokeDasharray: isDashed ? [4, 6] : undefined,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeWidth,
  } as const;
}

/** Memoised, so that moving the cursor does not rebuild the path. */
export const ChartLine = memo(({ series, xScale, yScale }: ChartLineProps) => {
  const strokeProps = useStrokeProps(series);
  const createPath = line<Point>(
    ({ x }) => xScale(x),
    ({ y }) => yScale(y),
  );
  const path = series.polylines.map((points) => createPath(points)).join('');
  return <Path testID={`chart-line-${series.key}`} d={path} {...strokeProps} />;
});
