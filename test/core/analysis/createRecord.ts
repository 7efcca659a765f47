import { generateRide } from '../../../dev/seed/generateRide';
import { computeLaps } from '../../../src/core/timing/laps';
import { orderSections } from '../../../src/core/timing/layout';
import type { RidePassing } from '../../../src/models/Passing';
import type { Ride, RideRecord } from '../../../src/models/Ride';

/** A lap time with no other loop read, or each section's time. */
export type LapTiming = number | number[];

/** Builds a ride whose first finish passing is at timestamp 0, by default on the bundled layout. */
export function createRecord(timings: LapTiming[], rideFields: Partial<Ride> = {}): RideRecord {
  const { ride } = generateRide({ lapCount: 1, sampleCount: 0, startMs: 0, rideFields });
  const sections = orderSections(ride.layout, ride.finishLoopId);
  const passings: RidePassing[] = [];

  function addPassing(loopId: string, afterMs: number): void {
    const timestampMs = (passings.at(-1)?.timestampMs ?? 0) + afterMs;
    passings.push({ loopId, timestampMs, passingId: String(passings.length) });
  }

  addPassing(ride.finishLoopId, 0);
  for (const timing of timings) {
    if (typeof timing === 'number') {
      addPassing(ride.finishLoopId, timing);
    } else {
      sections.forEach(({ toLoopId }, index) => addPassing(toLoopId, timing[index]!));
    }
  }
  return { ride, passings, laps: computeLaps(passings, ride) };
}
