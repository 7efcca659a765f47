import { range } from 'd3-array';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import type { CoreContext } from '../../src/core/runtime';
import { insertHeartRateSamples } from '../../src/core/storage/heartRateTable';
import type { RideTransaction } from '../../src/core/storage/rideTransaction';
import type { RideRecord } from '../../src/models/Ride';
import { type GeneratedRide, generateRide, type RideParameters } from './generateRide';

const RIDE_INTERVAL_MS = millisecondsInWeek / 3;

export async function saveGeneratedRide(
  transaction: RideTransaction,
  { ride, passings, samples }: GeneratedRide,
): Promise<RideRecord> {
  const record = await transaction.saveRide(ride, passings);
  await insertHeartRateSamples(transaction.sql, ride.id, samples);
  return record;
}

/** Stores one ride, by default on the runtime's layout and one day before now. */
export function seedRide(
  { rides, rink, services }: CoreContext,
  parameters: RideParameters = {},
): Promise<RideRecord> {
  const startMs = services.clock.getWallTimeMs() - millisecondsInDay;
  const generated = generateRide({ layout: rink.layout, startMs, ...parameters });
  return rides.write((transaction) => saveGeneratedRide(transaction, generated));
}

interface SeriesParameters extends Omit<RideParameters, 'startMs' | 'randomSeed'> {
  rideCount: number;
}

/** Stores three rides a week, back from now, in one transaction. Returns their IDs, newest first. */
export function seedRides(
  { rides, rink, services }: CoreContext,
  { rideCount, ...parameters }: SeriesParameters,
): Promise<string[]> {
  const nowMs = services.clock.getWallTimeMs();
  return rides.write(async (transaction) => {
    const rideIds: string[] = [];
    for (const ordinal of range(1, rideCount + 1)) {
      const generated = generateRide({
        layout: rink.layout,
        ...parameters,
        startMs: nowMs - ordinal * RIDE_INTERVAL_MS,
        randomSeed: ordinal,
      });
      await saveGeneratedRide(transaction, generated);
      rideIds.push(generated.ride.id);
    }
    return rideIds;
  });
}
