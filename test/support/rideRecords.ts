import { cumsum } from 'd3-array';

import { SAMPLE_START_MS } from '../../dev/sampleData';
import { createSamplePassing } from '../../dev/scriptedSkater';
import { generateRide } from '../../dev/seed/generateRide';
import { computeLaps } from '../../src/core/timing/laps';
import { orderSections } from '../../src/core/timing/layout';
import type { HeartRateSample } from '../../src/models/HeartRateSample';
import type { Ride, RideRecord } from '../../src/models/Ride';

/** A lap's section times, or its one time when only the finish loop was read. */
export type LapTiming = number | number[];

/** Builds a finished ride whose first finish passing is at `SAMPLE_START_MS`. */
export function createRideRecord(timings: LapTiming[], rideFields: Partial<Ride> = {}): RideRecord {
  const { ride } = generateRide({ lapCount: 0, rideFields });
  const sections = orderSections(ride.layout, ride.finishLoopId);
  const crossings = timings.flatMap((lap) =>
    Array.isArray(lap)
      ? lap.map((durationMs, index) => ({ loopId: sections[index]!.toLoopId, durationMs }))
      : [{ loopId: ride.finishLoopId, durationMs: lap }],
  );
  const offsetsMs = cumsum(crossings, ({ durationMs }) => durationMs);
  const passings = [
    createSamplePassing(ride.finishLoopId, SAMPLE_START_MS),
    ...crossings.map(({ loopId }, index) =>
      createSamplePassing(loopId, SAMPLE_START_MS + offsetsMs[index]!),
    ),
  ];
  const endedAt = passings.at(-1)!.timestampMs;
  return { ride: { ...ride, endedAt }, passings, laps: computeLaps(passings, ride) };
}

/** The keys are seconds since the start of a ride from `createRideRecord`. */
export function createSamples(bpmBySecond: Record<number, number>): HeartRateSample[] {
  return Object.entries(bpmBySecond).map(([second, bpm]) => ({
    timestampMs: SAMPLE_START_MS + Number(second) * 1000,
    bpm,
    source: 'strap',
  }));
}

/** `localTime` has the form `2027-01-09T19:05`. */
export function parseLocalTimeMs(localTime: string): number {
  return new Date(localTime).getTime();
}
