import { disjoint } from 'd3-array';
import { z } from 'zod';

import type { SqlExecutor } from '../device/Database';
import { insertHeartRateSamples } from '../storage/heartRateTable';
import { selectPassings } from '../storage/passingTable';
import { areRangesOverlapping } from '../storage/rideRanges';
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

/** A test ride has no transponder, and so overlaps no other ride. */
function isOverlapping(first: TransponderRange, second: TransponderRange): boolean {
  return (
    first.transponderId !== null &&
    first.transponderId === second.transponderId &&
    areRangesOverlapping(first, second)
  );
}

async function selectPassingTimes(sql: SqlExecutor, rides: TransponderRange[]): Promise<number[]> {
  const passings = await Promise.all(rides.map(({ id }) => selectPassings(sql, id)));
  return passings.flat().map(({ timestampMs }) => timestampMs);
}

/**
 * A ride is already stored when its ID is, or when another ride holds one of its passings.
 * Overlap alone is no proof, since an incomplete ride can end days after its last passing.
 */
async function findMissingRideIds(
  sql: SqlExecutor,
  backup: SqlExecutor,
  backedUp: TransponderRange[],
): Promise<string[]> {
  const stored = await selectFinishedRanges(sql);
  const storedIds = new Set(stored.map(({ id }) => id));
  const backedUpIds = new Set(backedUp.map(({ id }) => id));
  const otherRides = stored.filter(({ id }) => !backedUpIds.has(id));
  const missingIds: string[] = [];
  for (const range of backedUp.filter(({ id }) => !storedIds.has(id))) {
    const overlapping = otherRides.filter((other) => isOverlapping(range, other));
    const isMissing =
      overlapping.length === 0 ||
      disjoint(
        await selectPassingTimes(sql, overlapping),
        await selectPassingTimes(backup, [range]).catch(rethrowAs('damaged')),
      );
    if (isMissing) {
      missingIds.push(range.id);
    }
  }
  return missingIds;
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
  const unmatched = deleted.filter(
    (range) => !stored.some((ride) => ride.id === range.id || isOverlapping(range, ride)),
  );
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
    const missingIds = await findMissingRideIds(transaction.sql, backup, backedUp);
    for (const [index, id] of missingIds.entries()) {
      await addRide(transaction, backup, id);
      onProgress(index + 1, missingIds.length);
    }
    await addDeletedRanges(transaction.sql, deleted);
    return { addedCount: missingIds.length, existingCount: backedUp.length - missingIds.length };
  });
}
