import { extent } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';

/** Leaves room for a marker at the edge of the plot. */
export const PLOT_INSET = 6;

/** The width of the value axis to the left of the plot. */
export const AXIS_WIDTH = 32;

export const TICK_COUNT = 3;

export type Scale = ScaleLinear<number, number>;

export function createXScale(xDomain: [number, number], width: number): Scale {
  return scaleLinear(xDomain, [PLOT_INSET, width - PLOT_INSET]).clamp(true);
}

/** Covers `values`, and at least `minSpan`, so that noise in a steady series stays small. */
export function computeYDomain(values: number[], minSpan: number): [number, number] {
  const [minValue = 0, maxValue = 0] = extent(values);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  return [minValue - padding, maxValue + padding];
}
