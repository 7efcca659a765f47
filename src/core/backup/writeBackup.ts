import type { SqlExecutor } from '../device/Database';
import { insertHeartRateSamples } from '../storage/heartRateTable';
import { migrateDatabase } from '../storage/migrations';
import { writeRideRecord } from '../storage/rideRecords';
import type { RideStore } from '../storage/rideStore';
import { runInTransaction } from '../storage/sql';
import { BackupError } from './BackupError';
import {
  insertDeletedRanges,
  type ProgressListener,
  rideDataSchema,
  selectDeletedRanges,
  selectFinishedRanges,
  selectRideData,
} from './backupRows';

export interface WriteResult {
  rideCount: number;
  /** Rides that were left out, because a restore would refuse a file that holds them. */
  invalidRideCount: number;
}

async function checkDatabaseSize(sql: SqlExecutor, maxByteCount: number): Promise<void> {
  const [row] = await sql.execute<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  if (row && row.byteCount > maxByteCount) {
    throw new BackupError('tooManyRides', `${row.byteCount} bytes exceed ${maxByteCount}`);
  }
}

/**
 * Copies the finished rides and the deleted ranges into the empty database `backup`. The ride
 * store is locked for one ride at a time, so a running session keeps recording.
 */
export async function writeBackup(
  rides: RideStore,
  backup: SqlExecutor,
  maxByteCount: number,
  onProgress: ProgressListener,
): Promise<WriteResult> {
  await migrateDatabase(backup);
  const ranges = await rides.read(selectFinishedRanges);
  const result = { rideCount: 0, invalidRideCount: 0 };

  await runInTransaction(backup, async () => {
    await insertDeletedRanges(backup, await rides.read(selectDeletedRanges));
    for (const [index, { id }] of ranges.entries()) {
      const stored = await rides.read((sql) => selectRideData(sql, id));
      const { data } = rideDataSchema.safeParse(stored);
      if (data) {
        await writeRideRecord(backup, null, data.ride, data.passings);
        await insertHeartRateSamples(backup, id, data.samples);
        await checkDatabaseSize(backup, maxByteCount);
        result.rideCount += 1;
      } else if (stored.ride) {
        result.invalidRideCount += 1;
      }
      onProgress(index + 1, ranges.length);
    }
  });
  return result;
}
