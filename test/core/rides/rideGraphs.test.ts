import { SAMPLE_START_MS } from '../../../dev/sampleData';
import type { Polyline } from '../../../src/core/rides/downsample';
import { computeRideGraphs, findAdjacentLapMs } from '../../../src/core/rides/rideGraphs';
import { createRideRecord, createSamples } from '../../support/rideRecords';

const toEpochMs = (seconds: number) => SAMPLE_START_MS + seconds * 1000;

function getSpansInSeconds(polylines: Polyline[]) {
  return polylines.map((points) =>
    [points[0]!, points.at(-1)!].map(({ x }) => (x - SAMPLE_START_MS) / 1000),
  );
}

describe('the speed graph', () => {
  it('has the speed of each section', () => {
    const { getReadout } = computeRideGraphs(createRideRecord([[9000, 10_000, 12_000, 8000]]), []);

    expect([4, 14, 25, 35].map((second) => getReadout(toEpochMs(second)).kmh)).toEqual(
      [40, 36, 30, 45].map((kmh) => expect.closeTo(kmh)),
    );
  });

  it('has the average speed of a lap without sections', () => {
    const { speedPolylines } = computeRideGraphs(createRideRecord([40_000]), []);

    expect(speedPolylines.flat().map(({ y }) => y)).toEqual([36, 36]);
  });

  it('has a gap for a break', () => {
    const { speedPolylines } = computeRideGraphs(createRideRecord([40_000, 600_000, 40_000]), []);

    expect(getSpansInSeconds(speedPolylines)).toEqual([
      [0, 40],
      [640, 680],
    ]);
  });

  it('leaves an invalid lap out of the top speed', () => {
    expect(computeRideGraphs(createRideRecord([40_000, 19_000]), []).maxKmh).toBe(36);
  });
});

describe('the heart rate graph', () => {
  const samples = createSamples({ 0: 149, 1: 150, 61: 155, 62: 156 });
  const graphs = computeRideGraphs(createRideRecord([40_000, 40_000]), samples);

  it('has a gap where the strap was gone for 60 s', () => {
    expect(getSpansInSeconds(graphs.heartRatePolylines)).toEqual([
      [0, 1],
      [61, 62],
    ]);
  });

  it('reads out the nearest sample', () => {
    expect(graphs.getReadout(toEpochMs(61.4)).bpm).toBe(155);
  });

  it('reads out no value in a gap', () => {
    expect(graphs.getReadout(toEpochMs(30)).bpm).toBeNull();
  });
});

it('reads out the lap but no speed in a break', () => {
  const graphs = computeRideGraphs(createRideRecord([40_000, 600_000, 40_000]), []);

  expect(graphs.getReadout(toEpochMs(300))).toMatchObject({ lap: { index: 2 }, kmh: null });
});

it('extends the time axis to a sample after the end of the ride', () => {
  const graphs = computeRideGraphs(createRideRecord([40_000]), createSamples({ 55: 120 }));

  expect(graphs.timeDomain).toEqual([toEpochMs(0), toEpochMs(55)]);
});

it.each([
  { fromSecond: 0, step: 1, expectedMs: toEpochMs(20) },
  { fromSecond: 20, step: 1, expectedMs: toEpochMs(55) },
  { fromSecond: 55, step: -1, expectedMs: toEpochMs(20) },
  { fromSecond: 55, step: 1, expectedMs: undefined },
] as const)('steps $step lap from $fromSecond s', ({ fromSecond, step, expectedMs }) => {
  const { laps } = createRideRecord([40_000, 30_000]);

  expect(findAdjacentLapMs(laps, toEpochMs(fromSecond), step)).toBe(expectedMs);
});
