import { open } from '@op-engineering/op-sqlite';
import initSqlJs from 'sql.js';

import { createAndroidDatabases } from '../../../src/core/device/android/androidDatabases';
import {
  migrateDatabase,
  readSchemaVersion,
  SCHEMA_VERSION,
} from '../../../src/core/storage/migrations';
import { createFakeDatabases } from '../../fakes/FakeDatabases';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

/** As in op-sqlite, `open` is synchronous and `execute` resolves to an object with `rows`. */
beforeEach(async () => {
  const sqlite = await createFakeDatabases(await initSqlJs(), new Map()).openRideDatabase();
  (open as jest.Mock).mockReturnValue({
    execute: async (statement: string, parameters?: []) => ({
      rows: await sqlite.execute(statement, parameters),
    }),
    close: sqlite.close,
  });
});

it('opens the ride database under its released file name', async () => {
  await createAndroidDatabases().openRideDatabase();

  expect(open).toHaveBeenLastCalledWith({ name: 'rides.sqlite' });
});

it('splits an absolute path into a location and a name', async () => {
  await createAndroidDatabases().openFile('/data/user/0/app.lapboard/cache/my backup.db');

  expect(open).toHaveBeenLastCalledWith({
    location: '/data/user/0/app.lapboard/cache/',
    name: 'my backup.db',
  });
});

it('binds parameters and returns rows by column name', async () => {
  const database = await createAndroidDatabases().openRideDatabase();

  const rows = await database.execute('SELECT ? AS note, ? AS endedAt', ["'; --", null]);

  expect(rows).toEqual([{ note: "'; --", endedAt: null }]);
});

it('runs the migrations', async () => {
  const database = await createAndroidDatabases().openRideDatabase();

  await migrateDatabase(database);

  expect(await readSchemaVersion(database)).toBe(SCHEMA_VERSION);
});

it('closes the connection', async () => {
  const database = await createAndroidDatabases().openRideDatabase();

  database.close();

  await expect(database.execute('SELECT 1')).rejects.toBeDefined();
});

it('rejects when the file cannot be opened', async () => {
  jest.mocked(open).mockImplementationOnce(() => {
    throw new Error('could not open database');
  });

  await expect(createAndroidDatabases().openRideDatabase()).rejects.toThrow('could not open');
});
