import { range } from 'd3-array';

import { createEvenLayout } from '../../../dev/sampleLayouts';
import {
  compareSections,
  computeRideStatistics,
  findFasterTime,
} from '../../../src/core/rides/rideComparison';
import { createRideRecord, createSamples } from '../../support/rideRecords';

function computeStatistics(...parameters: Parameters<typeof createRideRecord>) {
  return computeRideStatistics({ record: createRideRecord(...parameters), samples: [] });
}

const createTime = (durationMs: number, distanceM = 400) => ({ durationMs, distanceM });

describe('the best five in a row', () => {
  it('is the fastest run, not the five fastest laps', () => {
    const lapsMs = [30_000, 60_000, 35_000, 35_000, 35_000, 35_000, 35_000, 36_000];

    expect(computeStatistics(lapsMs).bestConsecutiveLaps?.durationMs).toBe(175_000);
  });

  it('does not run across an invalid lap', () => {
    const lapsMs = [35_000, 35_000, 35_000, 19_000, 35_000, 35_000];

    expect(computeStatistics(lapsMs).bestConsecutiveLaps).toBeNull();
  });
});

describe('the fastest laps', () => {
  it('are ascending, without rest and invalid laps', () => {
    const { fastestLapsMs } = computeStatistics([36_000, 80_000, 19_000, 34_000]);

    expect(fastestLapsMs).toEqual([34_000, 36_000]);
  });

  it('are at most 20', () => {
    expect(computeStatistics(range(30).map(() => 35_000)).fastestLapsMs).toHaveLength(20);
  });
});

it('has the average and the maximum heart rate', () => {
  const samples = createSamples({ 0: 140, 1: 151, 2: 170 });

  const { heartRate } = computeRideStatistics({ record: createRideRecord([35_000]), samples });

  expect(heartRate).toEqual({ avgBpm: 154, maxBpm: 170 });
});

describe('compareSections', () => {
  it('lists the sections of both rides when their layouts differ', () => {
    const rows = compareSections([
      computeStatistics([[9000, 9000, 9000, 9000]]),
      computeStatistics([[18_000, 17_000]], { layout: createEvenLayout(2) }),
    ]);

    expect(rows.map(({ times }) => times.map((time) => time?.durationMs ?? null))).toEqual([
      ...range(4).map(() => [9000, null]),
      [null, 18_000],
      [null, 17_000],
    ]);
  });

  it('lists no section that neither ride timed', () => {
    expect(compareSections([computeStatistics([35_000]), computeStatistics([36_000])])).toEqual([]);
  });
});

describe('findFasterTime', () => {
  it('gives the lead between the times as displayed', () => {
    expect(findFasterTime([createTime(35_311), createTime(34_109)])).toEqual({
      index: 1,
      leadMs: 1210,
    });
  });

  it('finds none when both times display alike', () => {
    expect(findFasterTime([createTime(34_101), createTime(34_109)])).toBeNull();
  });

  it('finds none over different distances', () => {
    expect(findFasterTime([createTime(31_000, 333), createTime(34_100)])).toBeNull();
  });

  it('finds none when a ride has no time', () => {
    expect(findFasterTime([createTime(34_100), null])).toBeNull();
  });
});
