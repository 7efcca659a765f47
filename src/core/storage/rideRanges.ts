import type { SqlExecutor } from '../device/Database';

export interface RideRange {
  id: string;
  startedAt: number;
  endedAt: number;
}

/** Remembers the ride's time range, so that neither the feed nor the watch restores it. */
export async function insertDeletedRange(
  sql: SqlExecutor,
  rideId: string,
  latestEndMs: number,
): Promise<void> {
  await sql.execute(
    `INSERT OR REPLACE INTO deletedRides (id, transponderId, startedAt, endedAt)
     SELECT id, transponderId, startedAt, min(endedAt, ?) FROM rides
     WHERE id = ? AND state = 'finished'`,
    [latestEndMs, rideId],
  );
}

/** Returns the ranges of the transponder's finished and deleted rides that end at or after `sinceMs`. */
export function selectClosedRanges(
  sql: SqlExecutor,
  transponderId: string,
  sinceMs: number,
): Promise<RideRange[]> {
  return sql.execute<RideRange>(
    `SELECT id, startedAt, endedAt FROM rides WHERE transponderId = ? AND endedAt >= ?
     UNION ALL
     SELECT id, startedAt, endedAt FROM deletedRides WHERE transponderId = ? AND endedAt >= ?`,
    [transponderId, sinceMs, transponderId, sinceMs],
  );
}

export function areRangesOverlapping(first: RideRange, second: RideRange): boolean {
  return first.startedAt <= second.endedAt && second.startedAt <= first.endedAt;
}

export function isInRange({ startedAt, endedAt }: RideRange, timestampMs: number): boolean {
  return timestampMs >= startedAt && timestampMs <= endedAt;
}
