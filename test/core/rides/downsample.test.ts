import { extent, range } from 'd3-array';
import fc from 'fast-check';

import { BUCKET_COUNT, downsamplePolylines } from '../../../src/core/rides/downsample';
import type { Point } from '../../../src/models/Point';

const createPoints = (values: number[]): Point[] => values.map((y, x) => ({ x, y }));

const downsamplePoints = (points: Point[]) => downsamplePolylines([points], [0, points.length])[0]!;

const valuesArbitrary = fc.array(fc.integer({ min: 30, max: 240 }), {
  minLength: 1,
  maxLength: 2000,
  size: 'max',
});

it('keeps the lowest and the highest value', () => {
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      expect(extent(downsamplePoints(createPoints(values)), ({ y }) => y)).toEqual(extent(values));
    }),
  );
});

it('keeps at most two points a bucket, and both ends', () => {
  fc.assert(
    fc.property(valuesArbitrary, (values) => {
      expect(downsamplePoints(createPoints(values)).length).toBeLessThanOrEqual(
        2 * BUCKET_COUNT + 2,
      );
    }),
  );
});

it('keeps every one-sample peak of a long ride', () => {
  const peakIndexes = [7, 18_001, 40_404, 71_998];
  const points = createPoints(range(72_000).map((x) => (peakIndexes.includes(x) ? 190 : 140)));

  const peaks = downsamplePoints(points).filter(({ y }) => y === 190);

  expect(peaks.map(({ x }) => x)).toEqual(peakIndexes);
});

it('leaves a short polyline as it is', () => {
  const points = createPoints([3, 1, 4, 1, 5]);

  expect(downsamplePoints(points)).toEqual(points);
});

it('keeps both ends of a gap', () => {
  const points = createPoints(range(6000).map(() => 140));

  const polylines = downsamplePolylines([points.slice(0, 3005), points.slice(3012)], [0, 6000]);

  expect(polylines.map((polyline) => extent(polyline, ({ x }) => x))).toEqual([
    [0, 3004],
    [3012, 5999],
  ]);
});
