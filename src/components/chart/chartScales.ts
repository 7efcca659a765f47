import { extent } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';

/** Leaves room for a marker at the edge of the plot. */
export const PLOT_INSET = 6;

/** The width of the value axis to the left of the plot. */
export const AXIS_WIDTH = 32;

/** A plot's size on a common phone, which is used until the first layout. */
export const INITIAL_PLOT_SIZE = { width: 300, height: 100 };
const TICK_COUNT_HINT = 3;
const MAX_TICK_COUNT = 4;

/** Brings a tick just outside the values, such as 40 above 39.9, into view. */
const DOMAIN_PADDING_RATIO = 0.04;

export type Scale = ScaleLinear<number, number>;

export function createXScale(xDomain: [number, number], width: number): Scale {
  return scaleLinear(xDomain, [PLOT_INSET, width - PLOT_INSET]).clamp(true);
}

/** d3 takes the count as a hint, and can return more ticks than a low chart has room for. */
export function computeTicks(scale: Scale): number[] {
  const ticks = scale.ticks(TICK_COUNT_HINT);
  return ticks.length > MAX_TICK_COUNT ? ticks.filter((_, index) => index % 2 === 0) : ticks;
}

/** Covers `values`, and at least `minSpan`, so that noise in a steady series stays small. */
export function computeYDomain(values: number[], minSpan: number): [number, number] {
  const [minValue = 0, maxValue = 0] = extent(values);
  const span = maxValue - minValue;
  const padding = Math.max(span * DOMAIN_PADDING_RATIO, (minSpan - span) / 2);
  return [minValue - padding, maxValue + padding];
}
