import type { RidePassing } from '../../models/Passing';
import type { SqlExecutor } from '../device/Database';
import { insertRows } from './sql';

export function selectPassings(sql: SqlExecutor, rideId: string): Promise<RidePassing[]> {
  return sql.execute<RidePassing>(
    `SELECT loopId, timestampMs, passingId FROM passings WHERE rideId = ?
     ORDER BY timestampMs, passingId`,
    [rideId],
  );
}

function subtractPassings(passings: RidePassing[], others: RidePassing[]): RidePassing[] {
  const otherIds = new Set(others.map((passing) => passing.passingId));
  return passings.filter((passing) => !otherIds.has(passing.passingId));
}

/** Writes only the difference between `storedPassings` and `passings`. */
export async function writePassings(
  sql: SqlExecutor,
  rideId: string,
  storedPassings: RidePassing[],
  passings: RidePassing[],
): Promise<void> {
  for (const { passingId } of subtractPassings(storedPassings, passings)) {
    await sql.execute('DELETE FROM passings WHERE rideId = ? AND passingId = ?', [
      rideId,
      passingId,
    ]);
  }
  await insertRows(
    sql,
    'INSERT INTO passings (rideId, passingId, loopId, timestampMs)',
    subtractPassings(passings, storedPassings).map((passing) => [
      rideId,
      passing.passingId,
      passing.loopId,
      passing.timestampMs,
    ]),
  );
}
