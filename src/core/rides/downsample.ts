import { greatest, groups, least } from 'd3-array';

import type { Point } from '../../models/Point';

/** Points in ascending `x` that are drawn as one unbroken line. */
export type Polyline = Point[];

/** About one bucket for each dp of a phone's chart. */
export const BUCKET_COUNT = 300;

/**
 * Keeps the first and last point of each polyline, and the lowest and highest of each bucket of
 * `xDomain`. Every peak and every gap therefore survives.
 */
export function downsamplePolylines(polylines: Polyline[], xDomain: [number, number]): Polyline[] {
  const [minX, maxX] = xDomain;
  const getBucketIndex = ({ x }: Point) => Math.floor(((x - minX) / (maxX - minX)) * BUCKET_COUNT);
  const getY = ({ y }: Point) => y;

  return polylines.map((points) => {
    const extremes = groups(points, getBucketIndex).flatMap(([, bucket]) => [
      least(bucket, getY),
      greatest(bucket, getY),
    ]);
    const keptPoints = new Set([points[0], ...extremes, points.at(-1)]);
    return points.filter((point) => keptPoints.has(point));
  });
}
