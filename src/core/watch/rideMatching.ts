import type { RideRecord } from '../../models/Ride';
import type { SqlExecutor } from '../device/Database';
import { getExpiryMs } from '../session/rideLifecycle';
import { areRangesOverlapping, type RideRange } from '../storage/rideRanges';
import type { RideTransaction } from '../storage/rideTransaction';
import type { WatchRide } from './protocol';

const MAX_START_DIFFERENCE_MS = 2 * 60_000;

/** A ride on the phone that a watch ride is merged into. */
export interface MatchingRide extends RideRange {
  record: RideRecord;
}

/**
 * An active ride has no end yet, and an incomplete ride's end can be days late: the time at which
 * the app was next opened. Either extends no further than its expiry.
 */
function getEffectiveEndMs(record: RideRecord): number {
  const { endedAt, needsBackfill } = record.ride;
  return endedAt !== null && !needsBackfill
    ? endedAt
    : Math.min(endedAt ?? Infinity, getExpiryMs(record));
}

function isSameRide(first: RideRange, second: RideRange): boolean {
  return (
    first.id === second.id ||
    Math.abs(first.startedAt - second.startedAt) <= MAX_START_DIFFERENCE_MS ||
    areRangesOverlapping(first, second)
  );
}

/** Oldest first. A test ride has no transponder, so it matches only an earlier import of itself. */
export async function findMatchingRides(
  transaction: RideTransaction,
  watchRide: WatchRide,
): Promise<MatchingRide[]> {
  const { id, transponderId, startedAt, endedAt } = watchRide;
  const candidates = await transaction.sql.execute<{ id: string }>(
    `SELECT id FROM rides
     WHERE id = ? OR (transponderId = ? AND startedAt <= ? AND (endedAt IS NULL OR endedAt >= ?))
     ORDER BY startedAt`,
    [id, transponderId, endedAt + MAX_START_DIFFERENCE_MS, startedAt - MAX_START_DIFFERENCE_MS],
  );
  const rides: MatchingRide[] = [];
  for (const candidate of candidates) {
    const record = await transaction.loadRide(candidate.id);
    if (record) {
      const range = { startedAt: record.ride.startedAt, endedAt: getEffectiveEndMs(record) };
      rides.push({ id: candidate.id, ...range, record });
    }
  }
  return rides.filter((ride) => isSameRide(ride, watchRide));
}

/** Returns the deleted rides that overlap the watch ride, and a deleted earlier import of it. */
export function findDeletedRanges(sql: SqlExecutor, watchRide: WatchRide): Promise<RideRange[]> {
  const { id, transponderId, startedAt, endedAt } = watchRide;
  return sql.execute<RideRange>(
    `SELECT id, startedAt, endedAt FROM deletedRides
     WHERE id = ? OR (transponderId = ? AND startedAt <= ? AND endedAt >= ?)`,
    [id, transponderId, endedAt, startedAt],
  );
}
