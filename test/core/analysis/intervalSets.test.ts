import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { groupIntervalSets, isRestLap } from '../../../src/core/analysis/intervalSets';
import { createRideRecord } from '../../support/rideRecords';

function getSetLapIndexes(lapTimesMs: number[], excludedLapEndsMs: number[] = []) {
  const { laps } = createRideRecord(lapTimesMs, { excludedLapEndsMs });
  return groupIntervalSets(laps).map((set) => set.laps.map((lap) => lap.index));
}

describe('groupIntervalSets', () => {
  it('ends a set at a rest lap', () => {
    expect(getSetLapIndexes([35_000, 36_000, 80_000, 34_000, 35_000])).toEqual([
      [1, 2],
      [4, 5],
    ]);
  });

  it('ends a set at a break', () => {
    expect(getSetLapIndexes([35_000, 36_000, 400_000, 34_000, 35_000])).toEqual([
      [1, 2],
      [4, 5],
    ]);
  });

  it('ends a set at an excluded lap', () => {
    expect(getSetLapIndexes([35_000, 35_000, 35_000, 35_000], [SAMPLE_START_MS + 105_000])).toEqual(
      [[1, 2]],
    );
  });

  it('makes no set of a single fast lap', () => {
    expect(getSetLapIndexes([80_000, 34_000, 80_000])).toEqual([]);
  });

  it('makes no set without a valid lap', () => {
    expect(getSetLapIndexes([10_000, 10_000])).toEqual([]);
  });

  it('numbers the sets without counting single fast laps', () => {
    const { laps } = createRideRecord([34_000, 80_000, 35_000, 35_000]);

    expect(groupIntervalSets(laps).map((set) => set.index)).toEqual([1]);
  });

  it('sums a set in milliseconds, before any truncation', () => {
    const { laps } = createRideRecord([35_009, 36_009]);

    expect(groupIntervalSets(laps)).toMatchObject([{ totalMs: 71_018, averageMs: 35_509 }]);
  });
});

describe('isRestLap', () => {
  it.each([
    [51_000, false],
    [51_009, false],
    [51_010, true],
    [300_001, false],
  ])('against a best of 34.00, a lap of %i ms gives %s', (durationMs, expected) => {
    const [bestLap, lap] = createRideRecord([34_000, durationMs]).laps;

    expect(isRestLap(lap!, bestLap!)).toBe(expected);
  });
});
