import type { Ride } from '../../models/Ride';
import { getExpiryMs } from '../session/rideLifecycle';
import { insertDeletedRange } from './rideRanges';
import type { RideStore } from './rideStore';

/** Applies `getChanges` to the ride as stored now. Has no effect when the ride does not exist. */
export function updateRide(
  rides: RideStore,
  rideId: string,
  getChanges: (ride: Ride) => Partial<Ride>,
): Promise<void> {
  return rides.write(async (transaction) => {
    const record = await transaction.loadRide(rideId);
    if (record) {
      await transaction.saveRide({ ...record.ride, ...getChanges(record.ride) }, record.passings);
    }
  });
}

export function deleteRide(rides: RideStore, rideId: string): Promise<void> {
  return rides.write(async (transaction) => {
    const record = await transaction.loadRide(rideId);
    if (record) {
      // An incomplete ride can end days after its last passing, and must not claim those days.
      await insertDeletedRange(transaction.sql, rideId, getExpiryMs(record));
      await transaction.removeRide(rideId);
    }
  });
}
