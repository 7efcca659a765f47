import { range } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import initSqlJs from 'sql.js';

import { type HeadlessApp, launchHeadlessApp } from '../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../dev/sampleData';
import type { RideParameters } from '../../dev/seed/generateRide';
import { seedRide } from '../../dev/seed/seedRides';
import type { BackupState } from '../../src/core/backup/backupController';
import type { PickedFile } from '../../src/core/device/FileService';

const TABLES = ['rides', 'passings', 'laps', 'sectionTimes', 'heartRateSamples', 'deletedRides'];

/** Stores a ride of three laps, `dayCount` days ago. Its ID defaults to `day-<dayCount>`. */
export function seedShortRide(app: HeadlessApp, dayCount: number, parameters: RideParameters = {}) {
  return seedRide(app.runtime, {
    startMs: SAMPLE_START_MS - dayCount * millisecondsInDay,
    lapCount: 3,
    sampleCount: 20,
    ...parameters,
    rideFields: { id: `day-${dayCount}`, ...parameters.rideFields },
  });
}

/** The rides are `day-1` to `day-<rideCount>`. */
export async function launchWithRides(rideCount: number): Promise<HeadlessApp> {
  const app = await launchHeadlessApp();
  for (const dayCount of range(1, rideCount + 1)) {
    await seedShortRide(app, dayCount);
  }
  return app;
}

export async function saveBackup({ runtime, services }: HeadlessApp): Promise<Uint8Array> {
  await runtime.backup.start('backup');
  expect(runtime.backup.get().status).toBe('saved');
  return services.files.savedFiles.at(-1)!.bytes;
}

export async function createBackup(rideCount: number): Promise<Uint8Array> {
  return saveBackup(await launchWithRides(rideCount));
}

export async function restoreBytes(
  { runtime, services }: HeadlessApp,
  bytes: Uint8Array,
  overrides?: Partial<PickedFile>,
): Promise<BackupState> {
  services.files.setPickedFile(bytes, overrides);
  await runtime.backup.start('restore');
  return runtime.backup.get();
}

/** Returns a copy of the SQLite file `bytes` after `statements` have run on it. */
export async function editDatabase(bytes: Uint8Array, statements: string): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database(bytes.slice());
  const edited = database.run(statements).export();
  database.close();
  return edited;
}

/** The order of the keys in a stored layout has no meaning. */
function parseLayout(row: Record<string, unknown>): Record<string, unknown> {
  return { ...row, layout: JSON.parse(String(row.layout)) };
}

/** Returns every row of the ride database, by table. */
export async function dumpTables({ runtime }: HeadlessApp) {
  const entries = TABLES.map(async (table) => {
    const rows = await runtime.rides.read((sql) =>
      sql.execute(`SELECT * FROM ${table} ORDER BY 1, 2, 3`),
    );
    return [table, table === 'rides' ? rows.map(parseLayout) : rows] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}

export async function listIds(app: HeadlessApp, table: 'rides' | 'deletedRides' = 'rides') {
  return (await dumpTables(app))[table]!.map(({ id }) => id);
}

export function listTemporaryFiles({ persistentState }: HeadlessApp): string[] {
  return [...persistentState.fileSystem.keys()].filter((path) => path.startsWith('/cache/'));
}

/** Calls `action` once, when the running operation has completed `rideCount` rides. */
export function runAtProgress({ runtime }: HeadlessApp, rideCount: number, action: () => void) {
  const unsubscribe = runtime.backup.subscribe((state) => {
    if (state.status === 'running' && state.progress?.completedCount === rideCount) {
      unsubscribe();
      action();
    }
  });
}
