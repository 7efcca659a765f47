import type { Ride, RideRecord } from '../../models/Ride';
import type { SqlExecutor } from '../device/Database';
import { computeLapTotals } from '../timing/laps';

type JsonColumn = 'laneChanges' | 'layout' | 'excludedLapEndsMs';
type BooleanColumn = 'isTest' | 'needsBackfill';
type RideRow = Omit<Ride, JsonColumn | BooleanColumn> &
  Record<JsonColumn, string> &
  Record<BooleanColumn, number>;

export async function selectRide(sql: SqlExecutor, rideId: string): Promise<Ride | null> {
  const [row] = await sql.execute<RideRow>(
    `SELECT id, transponderId, startedAt, endedAt, state, lane, laneChanges, finishLoopId, layout,
       excludedLapEndsMs, note, iceQuality, isTest, needsBackfill, recordedBy
     FROM rides WHERE id = ?`,
    [rideId],
  );
  if (!row) {
    return null;
  }
  return {
    ...row,
    laneChanges: JSON.parse(row.laneChanges),
    layout: JSON.parse(row.layout),
    excludedLapEndsMs: JSON.parse(row.excludedLapEndsMs),
    isTest: row.isTest === 1,
    needsBackfill: row.needsBackfill === 1,
  };
}

export async function selectActiveRideId(sql: SqlExecutor): Promise<string | null> {
  const [row] = await sql.execute<{ id: string }>(`SELECT id FROM rides WHERE state = 'active'`);
  return row?.id ?? null;
}

export async function selectIncompleteRideIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>('SELECT id FROM rides WHERE needsBackfill');
  return rows.map((row) => row.id);
}

/** Also stores the totals that the list of rides shows, so that the list reads no laps. */
export async function upsertRide(sql: SqlExecutor, { ride, laps }: RideRecord): Promise<void> {
  const { lapCount, bestLapMs, distanceM } = computeLapTotals(laps);
  const row = {
    ...ride,
    laneChanges: JSON.stringify(ride.laneChanges),
    layout: JSON.stringify(ride.layout),
    excludedLapEndsMs: JSON.stringify(ride.excludedLapEndsMs),
    isTest: Number(ride.isTest),
    needsBackfill: Number(ride.needsBackfill),
    lapCount,
    bestLapMs,
    distanceM,
  };
  const columns = Object.keys(row);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await sql.execute(
    `INSERT INTO rides (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    Object.values(row),
  );
}

/** The foreign keys cascade to the ride's passings, laps, section times and heart rate samples. */
export async function deleteRideRow(sql: SqlExecutor, rideId: string): Promise<void> {
  await sql.execute('DELETE FROM rides WHERE id = ?', [rideId]);
}
