import {
  computeDeltaMs,
  formatDelta,
  formatLapTime,
  roundToTenths,
} from '../../../src/core/timing/format';
import { ridePassingSchema } from '../../../src/models/Passing';
import { computeLapsFromArrivals } from '../../support/timingBuilders';
import vectors from '../../vectors/laps.json';

it.each(vectors.cases)('$name', ({ lane, finishLoopId, passings, expectedLaps }) => {
  const arrivals = passings.map(([loopId, timestampMs, passingId]) =>
    ridePassingSchema.parse({ loopId, timestampMs, passingId }),
  );

  const laps = computeLapsFromArrivals(arrivals, { lane, finishLoopId });

  expect(
    laps.map(({ durationMs, avgKmh, isBest, invalidReason, sections }) => ({
      durationMs,
      avgKmh: roundToTenths(avgKmh),
      isBest,
      invalidReason,
      sections: sections.map((section) => [section.sectionId, section.durationMs]),
    })),
  ).toEqual(expectedLaps.map((lap) => ({ ...lap, sections: Object.entries(lap.sections) })));
});

it.each(vectors.lapTimeFormats)(
  'formats $durationMs ms as $expected',
  ({ durationMs, expected }) => {
    expect(formatLapTime(durationMs)).toBe(expected);
  },
);

it.each(vectors.deltaFormats)(
  'formats $durationMs ms against $bestMs ms as $expected',
  (vector) => {
    expect(formatDelta(computeDeltaMs(vector.durationMs, vector.bestMs))).toBe(vector.expected);
  },
);
