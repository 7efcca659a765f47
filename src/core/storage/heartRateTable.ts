import type { HeartRateSample } from '../../models/HeartRateSample';
import type { SqlExecutor } from '../device/Database';
import { insertRows } from './sql';

/** Ignores a sample whose `timestampMs` the ride already holds. */
export function insertHeartRateSamples(
  sql: SqlExecutor,
  rideId: string,
  samples: HeartRateSample[],
): Promise<void> {
  return insertRows(
    sql,
    'INSERT OR IGNORE INTO heartRateSamples (rideId, timestampMs, bpm, source)',
    samples.map(({ timestampMs, bpm, source }) => [rideId, timestampMs, bpm, source]),
  );
}

export function selectHeartRateSamples(
  sql: SqlExecutor,
  rideId: string,
): Promise<HeartRateSample[]> {
  return sql.execute<HeartRateSample>(
    'SELECT timestampMs, bpm, source FROM heartRateSamples WHERE rideId = ? ORDER BY timestampMs',
    [rideId],
  );
}

/** Returns the rounded average bpm of each lap that has samples, keyed by the lap's index. */
export async function selectLapHeartRates(
  sql: SqlExecutor,
  rideId: string,
): Promise<Map<number, number>> {
  const rows = await sql.execute<{ lapIndex: number; bpm: number }>(
    `SELECT lapIndex, round(avg(bpm)) AS bpm
     FROM laps JOIN heartRateSamples AS samples
       ON samples.rideId = laps.rideId AND timestampMs > startMs AND timestampMs <= endMs
     WHERE laps.rideId = ? GROUP BY lapIndex`,
    [rideId],
  );
  return new Map(rows.map(({ lapIndex, bpm }) => [lapIndex, bpm]));
}

export async function deleteHeartRateSamplesAfter(
  sql: SqlExecutor,
  rideId: string,
  timestampMs: number,
): Promise<void> {
  await sql.execute('DELETE FROM heartRateSamples WHERE rideId = ? AND timestampMs > ?', [
    rideId,
    timestampMs,
  ]);
}
