import type { Database, SqlExecutor } from '../device/Database';
import type { DeviceServices } from '../device/DeviceServices';

const FILE_NAME = 'backup.sqlite';

/** SQLite would apply a journal that an interrupted operation left behind to the next file. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

function closeQuietly(database: Database): void {
  try {
    database.close();
  } catch {
    // The operation has already committed or failed, and this error must not replace that outcome.
  }
}

/** The file in the cache directory that a backup is written to or restored from. */
export function createTemporaryDatabase({ databases, files }: DeviceServices) {
  const path = files.getTemporaryPath(FILE_NAME);
  return {
    path,

    async withConnection<Result>(operation: (sql: SqlExecutor) => Promise<Result>) {
      const database = await databases.openFile(path);
      try {
        return await operation(database);
      } finally {
        closeQuietly(database);
      }
    },

    async deleteFiles(): Promise<void> {
      for (const suffix of FILE_SUFFIXES) {
        await files.deleteFile(path + suffix);
      }
    },
  };
}
