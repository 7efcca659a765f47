import { dequal } from 'dequal';

import type { RidePassing } from '../../models/Passing';
import type { Ride, RideRecord } from '../../models/Ride';
import type { SqlExecutor } from '../device/Database';
import { computeLaps } from '../timing/laps';
import { selectLaps, writeLaps } from './lapTable';
import { selectPassings, writePassings } from './passingTable';
import { selectRide, upsertRide } from './rideTable';

export async function selectRideRecord(
  sql: SqlExecutor,
  rideId: string,
): Promise<RideRecord | null> {
  const ride = await selectRide(sql, rideId);
  if (!ride) {
    return null;
  }
  return { ride, passings: await selectPassings(sql, rideId), laps: await selectLaps(sql, rideId) };
}

/**
 * Recomputes the laps and writes the rows that differ from `stored`. An unchanged lap keeps its
 * object identity, so a memoised list row does not render again.
 */
export async function writeRideRecord(
  sql: SqlExecutor,
  stored: RideRecord | null,
  ride: Ride,
  sortedPassings: RidePassing[],
): Promise<RideRecord> {
  const storedLaps = stored?.laps ?? [];
  const laps = computeLaps(sortedPassings, ride).map((lap) => {
    const storedLap = storedLaps[lap.index - 1];
    return storedLap && dequal(lap, storedLap) ? storedLap : lap;
  });
  const areLapsUnchanged =
    laps.length === storedLaps.length && laps.every((lap, index) => lap === storedLaps[index]);
  const record = { ride, passings: sortedPassings, laps: areLapsUnchanged ? storedLaps : laps };
  await upsertRide(sql, record);
  await writePassings(sql, ride.id, stored?.passings ?? [], sortedPassings);
  await writeLaps(sql, ride.id, storedLaps, laps);
  return record;
}
