import type { SqlExecutor } from '../device/Database';

/** The totals of the rides that a backup would hold. */
export interface BackupSummary {
  rideCount: number;
  lapCount: number;
  distanceM: number;
  /** The rides that ended after `lastBackupAt`. */
  newerRideCount: number;
}

export async function selectBackupSummary(
  sql: SqlExecutor,
  lastBackupAt: number | null,
): Promise<BackupSummary> {
  const [summary] = await sql.execute<BackupSummary>(
    `SELECT count(*) AS rideCount, total(lapCount) AS lapCount, total(distanceM) AS distanceM,
       total(endedAt > ?) AS newerRideCount
     FROM rides WHERE state = 'finished'`,
    [lastBackupAt],
  );
  // An aggregate without GROUP BY always returns one row.
  return summary!;
}
