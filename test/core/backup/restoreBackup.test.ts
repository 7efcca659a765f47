import { millisecondsInDay } from 'date-fns/constants';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { deleteRide, updateRide } from '../../../src/core/storage/rideEdits';
import {
  createBackup,
  dumpTables,
  editDatabase,
  launchWithRides,
  listIds,
  listTemporaryFiles,
  restoreBytes,
  runAtProgress,
  saveBackup,
  seedShortRide,
} from '../../support/backupSupport';

describe('with rides on the phone', () => {
  it('adds the missing rides and keeps the others', async () => {
    const app = await launchWithRides(1);
    await seedShortRide(app, 9);

    const state = await restoreBytes(app, await createBackup(3));

    expect(state).toEqual({ status: 'restored', addedCount: 2, existingCount: 1 });
    expect(await listIds(app)).toEqual(['day-1', 'day-2', 'day-3', 'day-9']);
  });

  it('keeps a note that was edited after the backup', async () => {
    const app = await launchWithRides(1);
    const bytes = await saveBackup(app);
    await updateRide(app.runtime.rides, 'day-1', () => ({ note: 'Edited' }));

    await restoreBytes(app, bytes);

    expect((await dumpTables(app)).rides).toMatchObject([{ note: 'Edited' }]);
  });

  it('does not add a ride whose passings are stored under another ID', async () => {
    const app = await launchHeadlessApp();
    await seedShortRide(app, 1, { lapCount: 2, rideFields: { id: 'from-watch' } });

    const state = await restoreBytes(app, await createBackup(1));

    expect(state).toEqual({ status: 'restored', addedCount: 0, existingCount: 1 });
  });

  it('adds a simultaneous ride of another transponder', async () => {
    const app = await launchHeadlessApp();
    await seedShortRide(app, 1, { rideFields: { id: 'other', transponderId: 'ZZ99999' } });

    await restoreBytes(app, await createBackup(1));

    expect(await listIds(app)).toEqual(['day-1', 'other']);
  });

  it('adds a ride that lies within the late end of an incomplete ride', async () => {
    const app = await launchHeadlessApp();
    await seedShortRide(app, 5);
    await updateRide(app.runtime.rides, 'day-5', () => ({
      endedAt: SAMPLE_START_MS,
      needsBackfill: true,
    }));

    await restoreBytes(app, await createBackup(1));

    expect(await listIds(app)).toEqual(['day-1', 'day-5']);
  });
});

describe('with deleted rides', () => {
  async function createBackupAfterDeletion(): Promise<Uint8Array> {
    const source = await launchWithRides(2);
    await deleteRide(source.runtime.rides, 'day-2');
    return saveBackup(source);
  }

  it('restores a ride that was deleted after the backup, and forgets the deletion', async () => {
    const app = await launchWithRides(1);
    const expected = await dumpTables(app);
    const bytes = await saveBackup(app);
    await deleteRide(app.runtime.rides, 'day-1');

    await restoreBytes(app, bytes);

    expect(await dumpTables(app)).toEqual(expected);
  });

  it('carries over the range of a ride that was deleted before the backup', async () => {
    const app = await launchHeadlessApp();

    await restoreBytes(app, await createBackupAfterDeletion());

    expect(await listIds(app, 'deletedRides')).toEqual(['day-2']);
  });

  it('keeps a stored ride that the backup lists as deleted', async () => {
    const app = await launchWithRides(2);
    const expected = await dumpTables(app);

    await restoreBytes(app, await createBackupAfterDeletion());

    expect(await dumpTables(app)).toEqual(expected);
  });
});

describe('is all or nothing', () => {
  it.each(['INTO heartRateSamples', 'DELETE FROM deletedRides', 'COMMIT'])(
    'when storage fails at "%s"',
    async (failingText) => {
      const app = await launchHeadlessApp();
      runAtProgress(app, 2, () =>
        app.services.databases.setFailure((statement) => statement.includes(failingText)),
      );

      const state = await restoreBytes(app, await createBackup(3));

      expect(state).toMatchObject({ status: 'failed', code: 'restoreFailed' });
      expect(await listIds(app)).toEqual([]);
    },
  );

  it('when it is cancelled', async () => {
    const app = await launchHeadlessApp();
    runAtProgress(app, 2, app.runtime.backup.cancel);

    const state = await restoreBytes(app, await createBackup(3));

    expect(state.status).toBe('idle');
    expect(await listIds(app)).toEqual([]);
  });

  it('when the process dies', async () => {
    const app = await launchHeadlessApp();
    runAtProgress(app, 2, app.terminate);
    await restoreBytes(app, await createBackup(3));

    const relaunched = await launchHeadlessApp({ persistentState: app.persistentState });

    expect(await listIds(relaunched)).toEqual([]);
  });
});

describe('and a session', () => {
  it('is undone when a session starts', async () => {
    const app = await launchHeadlessApp();
    runAtProgress(app, 1, app.runtime.recorder.start);

    const state = await restoreBytes(app, await createBackup(3));

    expect(state).toMatchObject({ status: 'failed', code: 'sessionRunning' });
    expect((await dumpTables(app)).rides).toMatchObject([{ state: 'active' }]);
  });

  it('loses no passing that arrives meanwhile', async () => {
    const app = await launchHeadlessApp();
    runAtProgress(app, 1, () => app.skater.crossLoop('finish'));

    await restoreBytes(app, await createBackup(3));
    await app.services.clock.advance(0);

    expect(app.runtime.rides.sessionRecord.get()?.passings).toHaveLength(1);
  });

  it('does not restore a ride that is active in the file', async () => {
    const app = await launchHeadlessApp();
    const statement = `UPDATE rides SET state = 'active', endedAt = NULL WHERE id = 'day-1'`;

    await restoreBytes(app, await editDatabase(await createBackup(2), statement));

    expect(await listIds(app)).toEqual(['day-2']);
  });
});

it('derives the laps again instead of trusting those in the file', async () => {
  const source = await launchWithRides(1);
  const app = await launchHeadlessApp();
  const statements = 'UPDATE laps SET durationMs = 1; UPDATE rides SET bestLapMs = 1';

  await restoreBytes(app, await editDatabase(await saveBackup(source), statements));

  expect(await dumpTables(app)).toEqual(await dumpTables(source));
});

it('refreshes the best lap of the day', async () => {
  const source = await launchHeadlessApp();
  await seedShortRide(source, 1, { startMs: SAMPLE_START_MS - millisecondsInDay / 4 });
  const app = await launchHeadlessApp();

  await restoreBytes(app, await saveBackup(source));
  await app.services.clock.advance(0);

  expect(app.runtime.dayBest.get().storedLap?.rideId).toBe('day-1');
});

it('deletes its copy of the file', async () => {
  const app = await launchHeadlessApp();

  await restoreBytes(app, await createBackup(1));

  expect(listTemporaryFiles(app)).toEqual([]);
});

it('succeeds also when its copy cannot be deleted afterwards', async () => {
  const app = await launchHeadlessApp();
  runAtProgress(app, 1, () =>
    jest.spyOn(app.services.files, 'deleteFile').mockRejectedValue(new Error('EBUSY')),
  );

  expect(await restoreBytes(app, await createBackup(1))).toMatchObject({ status: 'restored' });
});

it('returns to idle when the dialog is dismissed', async () => {
  const { runtime } = await launchHeadlessApp();

  await runtime.backup.start('restore');

  expect(runtime.backup.get().status).toBe('idle');
});
