import { extent, range } from 'd3-array';
import fc from 'fast-check';

import { createEvenLayout } from '../../../dev/sampleLayouts';
import { generateTestPassings, simulateHeartRateBpm } from '../../../src/core/feed/testSession';
import { computeLapsFromArrivals } from '../../support/timingBuilders';

it('keeps every lap within 32 to 38 s on any layout', () => {
  const starts = fc.integer({ min: 1.7e12, max: 2e12 });

  fc.assert(
    fc.property(starts, fc.integer({ min: 1, max: 16 }), (startedAt, loopCount) => {
      const layout = createEvenLayout(loopCount);
      const passings = generateTestPassings({ startedAt, layout, finishLoopId: 'finish' });
      const laps = computeLapsFromArrivals(passings, { layout });
      const [shortestMs, longestMs] = extent(laps, (lap) => lap.durationMs);

      expect(shortestMs).toBeGreaterThanOrEqual(32_000);
      expect(longestMs).toBeLessThanOrEqual(38_000);
    }),
    { numRuns: 30 },
  );
});

it('simulates a heart rate from 120 to 175 bpm', () => {
  expect(extent(range(0, 1_800_000, 1000).map(simulateHeartRateBpm))).toEqual([120, 175]);
});
