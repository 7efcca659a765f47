import type { RidePassing } from '../../models/Passing';
import type { Ride, RideRecord } from '../../models/Ride';
import type { SqlExecutor } from '../device/Database';
import { selectRideRecord, writeRideRecord } from './rideRecords';
import { deleteRideRow } from './rideTable';

export interface RideTransaction {
  /** For queries, and for tables other than rides, passings, laps and sectionTimes. */
  sql: SqlExecutor;
  getActiveRide(): RideRecord | null;
  loadRide(rideId: string): Promise<RideRecord | null>;
  /** Creates or replaces the ride, and derives its laps. `sortedPassings` comes from `mergePassings`. */
  saveRide(ride: Ride, sortedPassings: RidePassing[]): Promise<RideRecord>;
  /** Removes the ride and everything that belongs to it, without remembering its time range. */
  removeRide(rideId: string): Promise<void>;
}

/** What the ride store publishes once the transaction is committed. */
export interface TransactionEffects {
  sessionRecord: RideRecord | null;
  hasChangedSavedRides: boolean;
}

export function createRideTransaction(
  sql: SqlExecutor,
  effects: TransactionEffects,
): RideTransaction {
  async function loadRide(rideId: string): Promise<RideRecord | null> {
    const { sessionRecord } = effects;
    return sessionRecord?.ride.id === rideId ? sessionRecord : selectRideRecord(sql, rideId);
  }

  return {
    sql,
    loadRide,

    getActiveRide() {
      return effects.sessionRecord?.ride.state === 'active' ? effects.sessionRecord : null;
    },

    async saveRide(ride, sortedPassings) {
      const record = await writeRideRecord(sql, await loadRide(ride.id), ride, sortedPassings);
      if (ride.state === 'active' || ride.id === effects.sessionRecord?.ride.id) {
        effects.sessionRecord = record;
      }
      effects.hasChangedSavedRides ||= ride.state === 'finished';
      return record;
    },

    async removeRide(rideId) {
      await deleteRideRow(sql, rideId);
      if (rideId === effects.sessionRecord?.ride.id) {
        effects.sessionRecord = null;
      }
      effects.hasChangedSavedRides = true;
    },
  };
}
