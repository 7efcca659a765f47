import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, DatabaseProvider, SqlValue } from '../../src/core/device/Database';
import { createEmitter } from '../../src/core/util/emitter';

export const RIDE_DATABASE_PATH = '/data/lapboard.db';

/** File contents by absolute path. An open database reaches it when it is closed or flushed. */
export type FakeFileSystem = Map<string, Uint8Array>;

export interface FakeDatabases extends DatabaseProvider {
  /** Makes each statement that `shouldFail` accepts throw, as on a full disk. Null ends that. */
  setFailure(shouldFail: ((statement: string) => boolean) | null): void;
  subscribeToStatements(listener: (statement: string) => void): () => void;
  /** Writes the committed content of the ride database to its file; an open transaction is lost. */
  flushRideDatabase(): void;
  /** As at process death: keeps what is committed, and fails every later statement. */
  terminate(): void;
}

function queryRows<Row>(connection: SqlJsDatabase, text: string, parameters?: SqlValue[]): Row[] {
  const statement = connection.prepare(text, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function exportCommitted(connection: SqlJsDatabase): Uint8Array {
  // export() refuses an open transaction. SAVEPOINT lets ROLLBACK succeed also without one.
  return connection.run('SAVEPOINT export; ROLLBACK').export();
}

/** Real SQLite, compiled to WebAssembly, on an in-memory file system. */
export function createFakeDatabases(sqlJs: SqlJsStatic, fileSystem: FakeFileSystem): FakeDatabases {
  const statements = createEmitter<string>();
  const connections = new Map<string, SqlJsDatabase>();
  let shouldFail: ((statement: string) => boolean) | null = null;

  async function openFile(path: string): Promise<Database> {
    const connection = new sqlJs.Database(fileSystem.get(path)?.slice());
    connections.set(path, connection);
    return {
      async execute<Row>(statement: string, parameters?: SqlValue[]) {
        if (shouldFail?.(statement)) {
          throw new Error('database or disk is full');
        }
        const rows = queryRows<Row>(connection, statement, parameters);
        statements.emit(statement);
        return rows;
      },
      close() {
        fileSystem.set(path, exportCommitted(connection));
        connections.delete(path);
        connection.close();
      },
    };
  }

  return {
    openFile,
    openRideDatabase: () => openFile(RIDE_DATABASE_PATH),
    subscribeToStatements: statements.subscribe,
    setFailure(predicate) {
      shouldFail = predicate;
    },
    terminate() {
      shouldFail = () => true;
      for (const [path, connection] of connections) {
        fileSystem.set(path, exportCommitted(connection));
        connection.close();
      }
    },
    flushRideDatabase() {
      const connection = connections.get(RIDE_DATABASE_PATH);
      if (connection) {
        fileSystem.set(RIDE_DATABASE_PATH, exportCommitted(connection));
        // export() reopens the connection, which resets its pragmas.
        connection.run('PRAGMA foreign_keys = ON');
      }
    },
  };
}
