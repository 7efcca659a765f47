import type { Ride } from '../../models/Ride';
import type { SqlExecutor } from '../device/Database';
import type { LapTotals } from '../timing/laps';

export interface RideListItem
  extends
    Pick<Ride, 'id' | 'startedAt' | 'iceQuality' | 'isTest' | 'needsBackfill' | 'recordedBy'>,
    Omit<LapTotals, 'avgKmh'> {
  endedAt: number;
}

type BooleanColumn = 'isTest' | 'needsBackfill';
type RideListRow = Omit<RideListItem, BooleanColumn> & Record<BooleanColumn, number>;

/** Returns the `limit` latest finished rides, newest first. */
export async function selectLatestRides(sql: SqlExecutor, limit: number): Promise<RideListItem[]> {
  const rows = await sql.execute<RideListRow>(
    `SELECT id, startedAt, endedAt, iceQuality, isTest, needsBackfill, recordedBy, lapCount,
       bestLapMs, distanceM
     FROM rides WHERE state = 'finished' ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({
    ...row,
    isTest: row.isTest === 1,
    needsBackfill: row.needsBackfill === 1,
  }));
}
