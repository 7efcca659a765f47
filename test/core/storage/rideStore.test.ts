import { readFileSync } from 'node:fs';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { selectHeartRateSamples } from '../../../src/core/storage/heartRateTable';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import { selectClosedRanges } from '../../../src/core/storage/rideRanges';
import { createPersistentState } from '../../fakes/createFakeServices';
import { RIDE_DATABASE_PATH } from '../../fakes/FakeDatabases';
import expectedContent from '../../fixtures/rides-v1.expected.json';
import { skateSession } from '../../support/skateSession';
import { readStoredLapDurations, readStoredRides } from '../../support/storedRides';

function launchWithDatabaseFile(bytes) {
  const persistentState = createPersistentState();
  persistentState.fileSystem.set(RIDE_DATABASE_PATH, new Uint8Array(bytes));
  const prepare = (services) => services.timingFeed.setOffline(true);
  return launchHeadlessApp({
    persistentState,
    settings: {},
    startMs: expectedContent.savedAt,
    prepare,
  });
}

const launchWithFixture = () => launchWithDatabaseFile(readFileSync('test/fixtures/rides-v1.db'));

describe('a version 1 database', () => {
  it('opens with every ride, passing, lap and section time', async () => {
    expect(await readStoredRides(await launchWithFixture())).toEqual(expectedContent.records);
  });

  it('opens with its heart rate samples', async () => {
    const { rides } = (await launchWithFixture()).runtime;

    const samples = await rides.read((sql) =>
      selectHeartRateSamples(sql, expectedContent.records[0].ride.id),
    );

    expect(samples).toEqual(expectedContent.heartRateSamples);
  });

  it('opens with the range of its deleted ride', async () => {
    const { rides } = (await launchWithFixture()).runtime;

    const ranges = await rides.read((sql) => selectClosedRanges(sql, 'AB12345', 0));

    expect(ranges).toContainEqual(expectedContent.deletedRange);
  });
});

it('leaves a file that is not a database as it is', async () => {
  const bytes = new Uint8Array(4096).fill(7);

  const { runtime, persistentState } = await launchWithDatabaseFile(bytes);

  expect(runtime.launchState.get().status).toBe('failed');
  expect(persistentState.fileSystem.get(RIDE_DATABASE_PATH)).toEqual(bytes);
});

it('refuses a database from a newer version', async () => {
  const newerApp = await launchHeadlessApp();
  await newerApp.runtime.rides.read((sql) => sql.execute('PRAGMA user_version = 99'));

  const { runtime } = await launchHeadlessApp(newerApp.terminate());

  expect(runtime.launchState.get().errorMessage).toContain('version 99 is newer');
});

it('deletes every row that belongs to a ride', async () => {
  const { rides } = (await launchWithFixture()).runtime;
  const rideId = expectedContent.records[0].ride.id;

  await deleteRide(rides, rideId);

  for (const table of ['passings', 'laps', 'sectionTimes', 'heartRateSamples']) {
    const rows = await rides.read((sql) =>
      sql.execute(`SELECT 1 FROM ${table} WHERE rideId = ?`, [rideId]),
    );
    expect(rows).toEqual([]);
  }
});

it('remembers a deleted incomplete ride for at most an hour after its last passing', async () => {
  const firstApp = await launchHeadlessApp();
  const { timestampMs } = await firstApp.skater.crossLoop('finish');
  const prepare = (services) => services.timingFeed.setOffline(true);
  const app = await launchHeadlessApp({ ...firstApp.terminate(72 * 3_600_000), prepare });

  await deleteRide(app.runtime.rides, (await readStoredRides(app))[0].ride.id);

  const [range] = await app.runtime.rides.read((sql) => selectClosedRanges(sql, 'AB12345', 0));
  expect(range.endedAt).toBe(timestampMs + 3_600_000);
});

it('rolls back every change of a failed transaction', async () => {
  const app = await launchWithFixture();

  const write = app.runtime.rides.write(async (transaction) => {
    await transaction.removeRide(expectedContent.records[0].ride.id);
    throw new Error('interrupted');
  });

  await expect(write).rejects.toThrow('interrupted');
  expect(await readStoredRides(app)).toEqual(expectedContent.records);
});

it('writes no lap for a passing in mid-lap', async () => {
  const app = await launchHeadlessApp();
  await skateSession(app, [35_200, 34_100]);
  const statements = [];
  app.services.databases.subscribeToStatements((statement) => statements.push(statement));

  await app.skater.crossLoop('corner1Exit', 9000);

  expect(statements.filter((statement) => /(INTO|DELETE FROM) laps/.test(statement))).toEqual([]);
});

it('saves later laps after a failed ROLLBACK', async () => {
  const app = await launchHeadlessApp();
  await skateSession(app, [35_200]);
  app.services.databases.setFailure((statement) => ['COMMIT', 'ROLLBACK'].includes(statement));
  await app.skater.crossLoop('finish', 34_100);

  app.services.databases.setFailure(null);
  await app.skater.crossLoop('finish', 36_000);

  expect(await readStoredLapDurations(app)).toEqual([[35_200, 34_100, 36_000]]);
});
