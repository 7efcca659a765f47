import { open } from '@op-engineering/op-sqlite';

import type { Database, DatabaseProvider, SqlValue } from '../Database';

const RIDE_DATABASE_NAME = 'rides.sqlite';

/** Without a `location`, op-sqlite uses the app's private database directory. */
async function openDatabase(options: { name: string; location?: string }): Promise<Database> {
  const connection = open(options);
  return {
    async execute<Row>(statement: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(statement, parameters);
      return rows as Row[];
    },
    close: () => connection.close(),
  };
}

export function createAndroidDatabases(): DatabaseProvider {
  return {
    openRideDatabase: () => openDatabase({ name: RIDE_DATABASE_NAME }),
    openFile(path) {
      const nameIndex = path.lastIndexOf('/') + 1;
      return openDatabase({ location: path.slice(0, nameIndex), name: path.slice(nameIndex) });
    },
  };
}
