import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { createEvenLayout } from '../../../dev/sampleLayouts';
import { MAX_BACKUP_BYTE_COUNT } from '../../../src/core/backup/backupFormat';
import { writeBackup } from '../../../src/core/backup/writeBackup';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import {
  launchWithRides,
  listIds,
  listTemporaryFiles,
  restoreBytes,
  runAtProgress,
  saveBackup,
  seedShortRide,
} from '../../support/backupSupport';
import { skateSession } from '../../support/skateSession';

async function listRestoredIds(bytes: Uint8Array) {
  const app = await launchHeadlessApp();
  await restoreBytes(app, bytes);
  return listIds(app);
}

it('names the file after the local date', async () => {
  const app = await launchWithRides(1);

  await saveBackup(app);

  expect(app.services.files.savedFiles[0]?.name).toBe('Lapboard-backup-2027-01-09.sqlite');
});

it('stores the time of a saved backup', async () => {
  const app = await launchWithRides(1);

  await saveBackup(app);

  expect(app.runtime.settings.get().lastBackupAt).toBe(SAMPLE_START_MS);
});

it('leaves out the active ride', async () => {
  const app = await launchWithRides(1);
  await skateSession(app, [35_000]);

  expect(await listRestoredIds(await saveBackup(app))).toEqual(['day-1']);
});

it('leaves out a ride that is deleted during the backup', async () => {
  const app = await launchWithRides(3);
  runAtProgress(app, 1, () => deleteRide(app.runtime.rides, 'day-3'));

  expect(await listRestoredIds(await saveBackup(app))).toEqual(['day-1', 'day-2']);
});

it('leaves out and counts a stored ride that a restore would refuse', async () => {
  const app = await launchWithRides(1);
  await seedShortRide(app, 2, { rideFields: { transponderId: 'invalid' } });

  const bytes = await saveBackup(app);

  expect(app.runtime.backup.get()).toMatchObject({ rideCount: 1, invalidRideCount: 1 });
  expect(await listRestoredIds(bytes)).toEqual(['day-1']);
});

it('stops at the ride that takes the file above maxByteCount', async () => {
  const app = await launchWithRides(1);
  const maxByteCount = (await saveBackup(app)).length;
  await seedShortRide(app, 2, { sampleCount: 2000 });
  const backup = await app.services.databases.openFile('/backup');
  const onProgress = jest.fn();

  const result = writeBackup(app.runtime.rides, backup, maxByteCount, onProgress);

  await expect(result).rejects.toMatchObject({ code: 'tooManyRides' });
  expect(onProgress.mock.calls).toEqual([[1, 2]]);
});

it('has a size limit above ten seasons of three two-hour rides a week on 16 loops', async () => {
  const app = await launchHeadlessApp();
  const layout = createEvenLayout(16);
  const rideFields = { id: 'V1StGXR8_Z5j' };
  await seedShortRide(app, 1, { layout, lapCount: 200, sampleCount: 7200, rideFields });

  const rideByteCount = (await saveBackup(app)).length;

  expect(rideByteCount * 3 * 52 * 10).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
});

it('opens the save dialog only in the foreground', async () => {
  const { runtime, services } = await launchWithRides(1);
  services.appState.setForeground(false);

  const operation = runtime.backup.start('backup');
  await services.clock.advance(0);
  expect(services.files.savedFiles).toHaveLength(0);

  services.appState.setForeground(true);
  await operation;
  expect(services.files.savedFiles).toHaveLength(1);
});

it('ignores a second start while it runs', async () => {
  const { runtime, services } = await launchWithRides(2);

  await Promise.all([runtime.backup.start('backup'), runtime.backup.start('backup')]);

  expect(services.files.savedFiles).toHaveLength(1);
});

it('does not count a dismissed save dialog as a backup', async () => {
  const { runtime, services } = await launchWithRides(1);
  jest.spyOn(services.files, 'saveFile').mockResolvedValue(null);

  await runtime.backup.start('backup');

  expect(runtime.backup.get().status).toBe('idle');
  expect(runtime.settings.get().lastBackupAt).toBeNull();
});

it('reports a destination that cannot be written', async () => {
  const { runtime, services } = await launchWithRides(1);
  jest.spyOn(services.files, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await runtime.backup.start('backup');

  expect(runtime.backup.get()).toMatchObject({ status: 'failed', code: 'saveFailed' });
});

it('saves no file after it is cancelled', async () => {
  const app = await launchWithRides(3);
  runAtProgress(app, 3, app.runtime.backup.cancel);

  await app.runtime.backup.start('backup');

  expect(app.runtime.backup.get().status).toBe('idle');
  expect(app.services.files.savedFiles).toHaveLength(0);
});

describe('the temporary file', () => {
  it('is deleted after a saved backup', async () => {
    const app = await launchWithRides(1);

    await saveBackup(app);

    expect(listTemporaryFiles(app)).toEqual([]);
  });

  it('is deleted after a failed write', async () => {
    const app = await launchWithRides(1);
    app.services.databases.setFailure((statement) => statement.includes('INTO laps'));

    await app.runtime.backup.start('backup');

    expect(app.runtime.backup.get()).toMatchObject({ status: 'failed', code: 'writeFailed' });
    expect(listTemporaryFiles(app)).toEqual([]);
  });

  it('is deleted with its journal at the launch after process death', async () => {
    const app = await launchHeadlessApp();
    app.persistentState.fileSystem.set('/cache/backup.sqlite', Uint8Array.of(1));
    app.persistentState.fileSystem.set('/cache/backup.sqlite-journal', Uint8Array.of(1));

    const relaunched = await launchHeadlessApp(app.terminate());

    expect(listTemporaryFiles(relaunched)).toEqual([]);
  });
});
