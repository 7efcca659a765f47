import { z } from 'zod';

import { heartRateSampleSchema } from '../../models/HeartRateSample';
import { ridePassingSchema, timestampSchema } from '../../models/Passing';
import { rideSchema } from '../../models/Ride';
import type { SqlExecutor } from '../device/Database';
import { selectHeartRateSamples } from '../storage/heartRateTable';
import { selectPassings } from '../storage/passingTable';
import { selectRide } from '../storage/rideTable';
import { insertRows } from '../storage/sql';

/** Called after each ride. It aborts the operation by throwing. */
export type ProgressListener = (completedCount: number, totalCount: number) => void;

const finishedRideSchema = rideSchema.extend({ endedAt: timestampSchema });

/** Everything of a ride that is not derived. A ride is written and restored only if it conforms. */
export const rideDataSchema = z.object({
  ride: finishedRideSchema,
  passings: z.array(ridePassingSchema),
  samples: z.array(heartRateSampleSchema),
});

export const transponderRangeSchema = finishedRideSchema.pick({
  id: true,
  transponderId: true,
  startedAt: true,
  endedAt: true,
});
export type TransponderRange = z.infer<typeof transponderRangeSchema>;

/** The result is not validated. Its `ride` is null when `rideId` does not exist. */
export async function selectRideData(sql: SqlExecutor, rideId: string) {
  return {
    ride: await selectRide(sql, rideId),
    passings: await selectPassings(sql, rideId),
    samples: await selectHeartRateSamples(sql, rideId),
  };
}

/** In primary key order, in which SQLite appends to the tables and so fills their pages. */
export function selectFinishedRanges(sql: SqlExecutor): Promise<TransponderRange[]> {
  return sql.execute(
    `SELECT id, transponderId, startedAt, endedAt FROM rides WHERE state <> 'active' ORDER BY id`,
  );
}

export function selectDeletedRanges(sql: SqlExecutor): Promise<TransponderRange[]> {
  return sql.execute('SELECT id, transponderId, startedAt, endedAt FROM deletedRides');
}

/** Ignores a range whose ID is already stored. */
export function insertDeletedRanges(sql: SqlExecutor, ranges: TransponderRange[]): Promise<void> {
  return insertRows(
    sql,
    'INSERT OR IGNORE INTO deletedRides (id, transponderId, startedAt, endedAt)',
    ranges.map(({ id, transponderId, startedAt, endedAt }) => [
      id,
      transponderId,
      startedAt,
      endedAt,
    ]),
  );
}

export async function removeDeletedRange(sql: SqlExecutor, rideId: string): Promise<void> {
  await sql.execute('DELETE FROM deletedRides WHERE id = ?', [rideId]);
}
