import type { LineStyle } from '../../../../components/chart/ChartLine';
import type { Pair } from '../../../../core/rides/rideComparison';

/** The later ride, then the earlier one. */
export const RIDE_LINE_STYLES: Pair<LineStyle> = [
  { color: 'primary', strokeWidth: 2.5 },
  { color: 'onSurfaceVariant', strokeWidth: 2.5, isDashed: true },
];
