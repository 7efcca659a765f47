import type { SqlExecutor } from '../device/Database';
import { runInTransaction } from './sql';

/** "LAPB" in ASCII: marks an SQLite file as Lapboard's. */
export const APPLICATION_ID = 0x4c415042;

/** Entry `n` upgrades version `n` to `n + 1`. A released entry is never edited. */
const MIGRATIONS: string[][] = [
  [
    `PRAGMA application_id = ${APPLICATION_ID}`,
    `CREATE TABLE rides (
      id TEXT PRIMARY KEY NOT NULL,
      transponderId TEXT,
      startedAt INTEGER NOT NULL,
      endedAt INTEGER,
      state TEXT NOT NULL CHECK (state IN ('active', 'finished')),
      lane TEXT NOT NULL,
      laneChanges TEXT NOT NULL,
      finishLoopId TEXT NOT NULL,
      layout TEXT NOT NULL,
      excludedLapEndsMs TEXT NOT NULL,
      note TEXT NOT NULL,
      iceQuality INTEGER CHECK (iceQuality BETWEEN 1 AND 5),
      isTest INTEGER NOT NULL,
      needsBackfill INTEGER NOT NULL,
      recordedBy TEXT NOT NULL,
      lapCount INTEGER NOT NULL,
      bestLapMs INTEGER,
      distanceM REAL NOT NULL
    )`,
    'CREATE INDEX ridesByStart ON rides (startedAt, id)',
    `CREATE UNIQUE INDEX singleActiveRide ON rides (state) WHERE state = 'active'`,
    `CREATE TABLE passings (
      rideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
      passingId TEXT NOT NULL,
      loopId TEXT NOT NULL,
      timestampMs INTEGER NOT NULL,
      PRIMARY KEY (rideId, passingId)
    ) WITHOUT ROWID`,
    `CREATE TABLE laps (
      rideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
      lapIndex INTEGER NOT NULL,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL,
      durationMs INTEGER NOT NULL,
      lane TEXT NOT NULL,
      distanceM REAL NOT NULL,
      avgKmh REAL NOT NULL,
      isBest INTEGER NOT NULL,
      invalidReason TEXT,
      PRIMARY KEY (rideId, lapIndex)
    ) WITHOUT ROWID`,
    'CREATE INDEX lapsByEnd ON laps (endMs)',
    `CREATE TABLE sectionTimes (
      rideId TEXT NOT NULL,
      lapIndex INTEGER NOT NULL,
      position INTEGER NOT NULL,
      sectionId TEXT NOT NULL,
      durationMs INTEGER NOT NULL,
      distanceM REAL NOT NULL,
      kmh REAL NOT NULL,
      PRIMARY KEY (rideId, lapIndex, position),
      FOREIGN KEY (rideId, lapIndex) REFERENCES laps (rideId, lapIndex) ON DELETE CASCADE
    ) WITHOUT ROWID`,
    `CREATE TABLE heartRateSamples (
      rideId TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
      timestampMs INTEGER NOT NULL,
      bpm INTEGER NOT NULL CHECK (bpm BETWEEN 30 AND 240),
      source TEXT NOT NULL,
      PRIMARY KEY (rideId, timestampMs)
    ) WITHOUT ROWID`,
    `CREATE TABLE deletedRides (
      id TEXT PRIMARY KEY NOT NULL,
      transponderId TEXT,
      startedAt INTEGER NOT NULL,
      endedAt INTEGER NOT NULL
    )`,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function readSchemaVersion(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.execute<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Configures the connection, and applies each missing migration in a transaction of its own. */
export async function migrateDatabase(sql: SqlExecutor): Promise<void> {
  await sql.execute('PRAGMA foreign_keys = ON');
  // Android has no default directory for SQLite's temporary files.
  await sql.execute('PRAGMA temp_store = MEMORY');
  const storedVersion = await readSchemaVersion(sql);
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`Database version ${storedVersion} is newer than version ${SCHEMA_VERSION}`);
  }
  for (const [offset, statements] of MIGRATIONS.slice(storedVersion).entries()) {
    await runInTransaction(sql, async () => {
      for (const statement of statements) {
        await sql.execute(statement);
      }
      await sql.execute(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
