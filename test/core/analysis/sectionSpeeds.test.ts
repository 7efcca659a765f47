import { computeAverageKmh, rankSectionSpeeds } from '../../../src/core/analysis/sectionSpeeds';
import { computeKmh } from '../../../src/core/timing/sections';
import { createRideRecord } from '../../support/rideRecords';

function rankSections(sections: Record<string, [distanceM: number, durationMs: number]>) {
  const times = Object.entries(sections).map(([sectionId, [distanceM, durationMs]]) => ({
    sectionId,
    distanceM,
    durationMs,
    kmh: computeKmh(distanceM, durationMs),
  }));
  return Object.fromEntries(rankSectionSpeeds(times));
}

describe('rankSectionSpeeds', () => {
  it('ranks by speed, not by time', () => {
    expect(rankSections({ short: [11, 1100], medium: [30, 2800], long: [55, 4500] })).toEqual({
      long: 'fastest',
      short: 'slowest',
    });
  });

  it('ranks the earlier of two equally fast sections', () => {
    expect(rankSections({ first: [100, 8000], second: [100, 8000], third: [100, 9000] })).toEqual({
      first: 'fastest',
      third: 'slowest',
    });
  });

  it('ranks nothing without a timed section', () => {
    expect(rankSections({})).toEqual({});
  });

  it('ranks nothing with one timed section', () => {
    expect(rankSections({ only: [100, 9000] })).toEqual({});
  });

  it('ranks nothing when equal speeds differ by a rounding error', () => {
    expect(computeKmh(11, 990)).not.toBe(computeKmh(26, 2340));
    expect(rankSections({ short: [11, 990], long: [26, 2340] })).toEqual({});
  });
});

describe('computeAverageKmh', () => {
  it.each([
    ['corner', 36],
    ['straight', 40],
  ] as const)('divides the total %s distance by its total time', (kind, expectedKmh) => {
    const { ride, laps } = createRideRecord([[8000, 9000, 12_000, 9000]]);

    expect(computeAverageKmh(laps, ride.layout, kind)).toBeCloseTo(expectedKmh);
  });

  it('ignores an invalid lap', () => {
    const { ride, laps } = createRideRecord([
      [9000, 9000, 9000, 9000],
      [400_000, 9000, 9000, 9000],
    ]);

    expect(computeAverageKmh(laps, ride.layout, 'corner')).toBeCloseTo(40);
  });

  it('is null when no section of the kind is timed', () => {
    const { ride, laps } = createRideRecord([35_000]);

    expect(computeAverageKmh(laps, ride.layout, 'corner')).toBeNull();
  });
});
