import {
  computeLapDeltaMs,
  computeSectionResults,
  findLargestLoss,
  findMissedLoops,
} from '../../../src/core/analysis/lapComparison';
import { findBestLap } from '../../../src/core/timing/laps';
import { createRideRecord, type LapTiming } from '../../support/rideRecords';

function compareLaps(timing: LapTiming, referenceTiming: LapTiming) {
  const { ride, laps } = createRideRecord([timing, referenceTiming]);
  return computeSectionResults(ride.layout.sections, laps[0]!, laps[1]!);
}

function computeLapDeltas(lapTimesMs: number[]) {
  const { laps } = createRideRecord(lapTimesMs);
  return laps.map((lap) => computeLapDeltaMs(lap, findBestLap(laps)));
}

describe('computeLapDeltaMs', () => {
  it('subtracts the truncated times', () => {
    expect(computeLapDeltas([35_201, 34_109])[0]).toBe(1100);
  });

  it('is null for the best lap and for an invalid lap', () => {
    expect(computeLapDeltas([34_100, 19_000])).toEqual([null, null]);
  });

  it('is zero for a later lap that ties with the best', () => {
    expect(computeLapDeltas([34_109, 34_101])).toEqual([null, 0]);
  });
});

describe('computeSectionResults', () => {
  it('compares truncated times with the same section of the reference lap', () => {
    const results = compareLaps([8521, 8700, 8400, 9080], [8419, 8700, 8460, 8790]);

    expect(results.map((result) => result.deltaMs)).toEqual([110, 0, -60, 290]);
  });

  it('has no delta where the reference lap has no time', () => {
    const results = compareLaps([9000, 9000, 9000, 9000], 34_000);

    expect(results.map((result) => result.deltaMs)).toEqual([null, null, null, null]);
  });

  it('keeps a result for an untimed section', () => {
    const [firstResult] = compareLaps(35_000, [8500, 8500, 8500, 8500]);

    expect(firstResult).toMatchObject({ section: { id: 'corner1' }, time: null, deltaMs: null });
  });
});

describe('findLargestLoss', () => {
  it('finds the largest delta, which need not be the slowest section', () => {
    const results = compareLaps([8500, 8500, 8500, 9500], [8400, 8000, 8400, 9400]);

    expect(findLargestLoss(results)).toMatchObject({
      section: { id: 'backStraight' },
      deltaMs: 500,
    });
  });

  it('is null when only one section has a delta', () => {
    const results = compareLaps([9000, 9000, 9000, 9000], [8500, 8500, 8500, 8500]);

    expect(findLargestLoss(results.slice(0, 1))).toBeNull();
  });

  it('is null when no section is slower', () => {
    expect(
      findLargestLoss(compareLaps([8500, 8400, 8500, 8500], [8500, 8500, 8500, 8500])),
    ).toBeNull();
  });
});

describe('findMissedLoops', () => {
  it('finds none in a complete lap', () => {
    const record = createRideRecord([[9000, 9000, 9000, 9000]]);

    expect(findMissedLoops(record, record.laps[0]!)).toEqual([]);
  });

  it('lists the loops that only other laps read, in skating order from the finish loop', () => {
    const record = createRideRecord([[9000, 9000, 9000, 9000], 36_000], {
      finishLoopId: 'corner2Entry',
    });

    expect(findMissedLoops(record, record.laps[1]!).map((loop) => loop.id)).toEqual([
      'corner2Exit',
      'finish',
      'corner1Exit',
    ]);
  });
});
