import type { SqlExecutor } from '../device/Database';
import type { FileService, PickedFile } from '../device/FileService';
import { migrateDatabase } from '../storage/migrations';
import { BackupError } from './BackupError';
import { checkByteCount, HEADER_BYTE_COUNT, parseDeclaredByteCount } from './backupFormat';

/** Copies `file` to `path`, unless its size or its header shows that it cannot be restored. */
export async function copyBackupFile(
  files: FileService,
  file: PickedFile,
  path: string,
): Promise<void> {
  checkByteCount(file.byteCount);
  const declaredByteCount = parseDeclaredByteCount(await file.readPrefix(HEADER_BYTE_COUNT));
  await file.copyTo(path);
  const byteCount = await files.getByteCount(path);
  // A longer file is valid: some providers do not truncate a file that is overwritten.
  if (byteCount < declaredByteCount) {
    throw new BackupError('truncated', `The file has ${byteCount} of ${declaredByteCount} bytes`);
  }
}

/** Refuses a damaged database, and upgrades an intact one to the current schema. */
export async function checkAndMigrateBackup(backup: SqlExecutor): Promise<void> {
  await backup.execute('PRAGMA trusted_schema = OFF');
  // Views, triggers and virtual tables have no root page. Each could run a query that never ends.
  const [executable] = await backup.execute<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type NOT IN ('table', 'index') OR coalesce(rootpage, 0) = 0`,
  );
  if (executable) {
    throw new BackupError('damaged', `Schema object "${executable.name}" is not a table or index`);
  }
  const [row] = await backup.execute<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (row?.integrity_check !== 'ok') {
    throw new BackupError('damaged', `integrity_check reported: ${row?.integrity_check}`);
  }
  await migrateDatabase(backup);
}
