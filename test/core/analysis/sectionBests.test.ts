import fc from 'fast-check';

import { SAMPLE_START_MS } from '../../../dev/sampleData';
import {
  computeBestSectionTimes,
  computeTheoreticalBestMs,
} from '../../../src/core/analysis/sectionBests';
import { findBestLap } from '../../../src/core/timing/laps';
import { createRideRecord } from '../../support/rideRecords';

const FIRST_LAP = [8000, 9000, 8500, 9500];
const SECOND_LAP = [8400, 8800, 8900, 9100];

describe('computeBestSectionTimes', () => {
  it("takes each section's shortest time from any lap", () => {
    const bestTimes = computeBestSectionTimes(createRideRecord([FIRST_LAP, SECOND_LAP]));

    expect([...bestTimes].map(([id, time]) => [id, time.durationMs])).toEqual([
      ['corner1', 8000],
      ['backStraight', 8800],
      ['corner2', 8500],
      ['homeStraight', 9100],
    ]);
  });

  it('ignores an excluded lap', () => {
    const record = createRideRecord([FIRST_LAP, SECOND_LAP], {
      excludedLapEndsMs: [SAMPLE_START_MS + 35_000],
    });

    expect(computeBestSectionTimes(record).get('corner1')?.durationMs).toBe(8400);
  });

  it("ignores a lap outside the best lap's lane", () => {
    const record = createRideRecord([[7000, 12_000, 12_000, 12_000], SECOND_LAP], {
      lane: 'warmup',
      laneChanges: [{ timestampMs: SAMPLE_START_MS + 50_000, lane: 'inner' }],
    });

    expect(computeBestSectionTimes(record).get('corner1')?.durationMs).toBe(8400);
  });
});

describe('computeTheoreticalBestMs', () => {
  it('sums the best section times', () => {
    expect(computeTheoreticalBestMs(createRideRecord([FIRST_LAP, SECOND_LAP]))).toBe(34_400);
  });

  it('is null when one section was never timed', () => {
    const misreadLap = [3000, 12_000, 10_000, 10_000];

    expect(computeTheoreticalBestMs(createRideRecord([misreadLap]))).toBeNull();
  });

  it('is null without laps', () => {
    expect(computeTheoreticalBestMs(createRideRecord([]))).toBeNull();
  });

  it('never exceeds the best of fully timed laps', () => {
    const sectionTimes = fc.array(fc.integer({ min: 8000, max: 8030 }), {
      minLength: 4,
      maxLength: 4,
    });

    fc.assert(
      fc.property(fc.array(sectionTimes, { minLength: 1 }), (timings) => {
        const record = createRideRecord(timings);

        expect(computeTheoreticalBestMs(record)).toBeLessThanOrEqual(
          findBestLap(record.laps)!.durationMs,
        );
      }),
    );
  });
});
