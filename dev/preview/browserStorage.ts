import type { KeyValueStore } from '../../src/core/device/KeyValueStore';
import type { RideStore } from '../../src/core/storage/rideStore';
import {
  type FakeDatabases,
  type FakeFileSystem,
  RIDE_DATABASE_PATH,
} from '../../test/fakes/FakeDatabases';

/** Long enough for the committed change to be painted before the database is copied. */
const SAVE_DELAY_MS = 100;

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

async function getDatabaseFile(): Promise<FileSystemFileHandle> {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle('lapboard.db', { create: true });
}

export async function loadRideDatabase(fileSystem: FakeFileSystem): Promise<void> {
  const file = await (await getDatabaseFile()).getFile();
  fileSystem.set(RIDE_DATABASE_PATH, new Uint8Array(await file.arrayBuffer()));
}

/** Copies the ride database to the browser's private file system after each burst of commits. */
export function saveRideDatabaseOnCommit(
  databases: FakeDatabases,
  fileSystem: FakeFileSystem,
  rides: RideStore,
): void {
  let timeout: number | undefined;

  async function saveRideDatabase(): Promise<void> {
    // Inside `read`, no transaction is open.
    await rides.read(async () => databases.flushRideDatabase());
    const stream = await (await getDatabaseFile()).createWritable();
    await stream.write(fileSystem.get(RIDE_DATABASE_PATH) as Uint8Array<ArrayBuffer>);
    await stream.close();
  }

  databases.subscribeToStatements((statement) => {
    if (statement === 'COMMIT') {
      clearTimeout(timeout);
      timeout = window.setTimeout(
        () => navigator.locks.request('save', saveRideDatabase),
        SAVE_DELAY_MS,
      );
    }
  });
}
