import { Mutex } from 'async-mutex';

import type { RideRecord } from '../../models/Ride';
import type { Database, DatabaseProvider, SqlExecutor } from '../device/Database';
import { createState, type State, type Store } from '../util/state';
import { migrateDatabase } from './migrations';
import { selectRideRecord } from './rideRecords';
import { selectActiveRideId } from './rideTable';
import { createRideTransaction, type RideTransaction } from './rideTransaction';
import { runInTransaction } from './sql';

/** Serialises all access to the ride database, and publishes each change after its commit. */
export interface RideStore {
  /** The active ride; after it is finished, that ride until it is removed or another starts. */
  sessionRecord: State<RideRecord | null>;
  /** Rises with each commit that changes a finished ride. */
  savedRidesRevision: State<number>;
  /** Opens and migrates the database. On failure the file is left as it is. */
  open(): Promise<void>;
  read<Result>(query: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. `operation` must not call `read` or `write`. */
  write<Result>(operation: (transaction: RideTransaction) => Promise<Result>): Promise<Result>;
}

export function createRideStore(store: Store, databases: DatabaseProvider): RideStore {
  const mutex = new Mutex();
  const sessionRecord = createState<RideRecord | null>(store, null);
  const savedRidesRevision = createState(store, 0);
  let openDatabase: Database | null = null;

  function read<Result>(query: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (!openDatabase) {
        throw new Error('The ride database is not open');
      }
      return query(openDatabase);
    });
  }

  return {
    sessionRecord,
    savedRidesRevision,
    read,

    async open() {
      const database = await databases.openRideDatabase();
      try {
        await migrateDatabase(database);
        const activeRideId = await selectActiveRideId(database);
        sessionRecord.set(activeRideId ? await selectRideRecord(database, activeRideId) : null);
        openDatabase = database;
      } catch (error) {
        database.close();
        throw error;
      }
    },

    write: (operation) =>
      read(async (sql) => {
        const effects = { sessionRecord: sessionRecord.get(), hasChangedSavedRides: false };
        const transaction = createRideTransaction(sql, effects);
        const result = await runInTransaction(sql, () => operation(transaction));
        sessionRecord.set(effects.sessionRecord);
        if (effects.hasChangedSavedRides) {
          savedRidesRevision.set(savedRidesRevision.get() + 1);
        }
        return result;
      }),
  };
}
