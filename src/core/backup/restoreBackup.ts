import { z } from 'zod';

import type { SqlExecutor } from '../device/Database';
import { insertHeartRateSamples } from '../storage/heartRateTable';
import type { RideStore } from '../storage/rideStore';
import type { RideTransaction } from '../storage/rideTransaction';
import { mergePassings } from '../timing/passings';
import { rethrowAs } from './BackupError';
import {
  insertDeletedRanges,
  type ProgressListener,
  removeDeletedRange,
  rideDataSchema,
  selectDeletedRanges,
  selectFinishedRanges,
  selectRideData,
  type TransponderRange,
  transponderRangeSchema,
} from './backupRows';

export interface RestoreResult {
  addedCount: number;
  /** Rides of the backup that were already stored, under the same or another ID. */
  existingCount: number;
}

const rangesSchema = z.array(transponderRangeSchema);

/** Overlapping rides of one transponder hold the same passings. Test rides match by ID only. */
function isSameRide(first: TransponderRange, second: TransponderRange): boolean {
  const hasSameTransponder =
    first.transponderId !== null && first.transponderId === second.transponderId;
  const isOverlapping = first.startedAt < second.endedAt && second.startedAt < first.endedAt;
  return first.id === second.id || (hasSameTransponder && isOverlapping);
}

function findMissingRides(backedUp: TransponderRange[], stored: TransponderRange[]) {
  const backedUpIds = new Set(backedUp.map(({ id }) => id));
  const storedIds = new Set(stored.map(({ id }) => id));
  // Two rides of one backup are distinct even if they overlap, so only other rides can match.
  const otherRides = stored.filter(({ id }) => !backedUpIds.has(id));
  return backedUp.filter(
    (range) => !storedIds.has(range.id) && !otherRides.some((other) => isSameRide(range, other)),
  );
}

function readRanges(
  backup: SqlExecutor,
  selectRanges: (sql: SqlExecutor) => Promise<unknown>,
): Promise<TransponderRange[]> {
  return selectRanges(backup).then(rangesSchema.parse).catch(rethrowAs('damaged'));
}

/** The laps are derived again, not copied. A ride that the skater had deleted is restored too. */
async function addRide(
  transaction: RideTransaction,
  backup: SqlExecutor,
  rideId: string,
): Promise<void> {
  const { ride, passings, samples } = await selectRideData(backup, rideId)
    .then(rideDataSchema.parse)
    .catch(rethrowAs('damaged'));
  await transaction.saveRide(ride, mergePassings([], passings, ride.layout));
  await insertHeartRateSamples(transaction.sql, ride.id, samples);
  await removeDeletedRange(transaction.sql, ride.id);
}

/** Keeps the watch from bringing back a ride that was deleted before the backup. Deletes no ride. */
async function addDeletedRanges(sql: SqlExecutor, deleted: TransponderRange[]): Promise<void> {
  const stored = await selectFinishedRanges(sql);
  const unmatched = deleted.filter((range) => !stored.some((ride) => isSameRide(range, ride)));
  await insertDeletedRanges(sql, unmatched);
}

/** Adds the missing rides of `backup`, one at a time, in one transaction. Changes no stored ride. */
export async function restoreBackup(
  rides: RideStore,
  backup: SqlExecutor,
  onProgress: ProgressListener,
): Promise<RestoreResult> {
  const backedUp = await readRanges(backup, selectFinishedRanges);
  const deleted = await readRanges(backup, selectDeletedRanges);

  return rides.write(async (transaction) => {
    const missing = findMissingRides(backedUp, await selectFinishedRanges(transaction.sql));
    for (const [index, { id }] of missing.entries()) {
      onProgress(index, missing.length);
      await addRide(transaction, backup, id);
    }
    await addDeletedRanges(transaction.sql, deleted);
    onProgress(missing.length, missing.length);
    return { addedCount: missing.length, existingCount: backedUp.length - missing.length };
  });
}
