import { fireEvent, screen } from '@testing-library/react-native';

import type { HeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import {
  createBackup,
  launchWithRides,
  listIds,
  runAtProgress,
  seedShortRide,
} from '../../support/backupSupport';
import {
  actAndSettle,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';

async function openBackupScreen(): Promise<void> {
  await openTab('Settings');
  await pressButton(/Backup and restore/);
}

async function renderBackupScreen(rideCount: number): Promise<HeadlessApp> {
  const app = await renderApp((await launchWithRides(rideCount)).terminate());
  await openBackupScreen();
  return app;
}

async function chooseFile(app: HeadlessApp, bytes: Uint8Array): Promise<void> {
  app.services.files.setPickedFile(bytes);
  await pressButton('Choose a backup');
}

/** Starts a backup that pauses after its first ride. Returns the function that resumes it. */
async function startPausedBackup(app: HeadlessApp): Promise<() => Promise<void>> {
  let resume = () => {};
  runAtProgress(app, 1, () =>
    app.runtime.rides.read(() => new Promise<void>((resolve) => (resume = resolve))),
  );
  // Unlike pressButton, this does not wait for the promise that the button's handler returns.
  await actAndSettle(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Save a backup' }));
  });
  return () => actAndSettle(resume);
}

describe('before an operation', () => {
  it('offers only restoring when there are no rides', async () => {
    await renderBackupScreen(0);

    expect(screen.getByText('Nothing to back up yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save a backup' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeEnabled();
  });

  it('states the size limit', async () => {
    await renderBackupScreen(1);

    expect(screen.getByText(/up to 2 GB/)).toBeVisible();
  });

  it('counts the rides since the last backup', async () => {
    const app = await renderBackupScreen(3);

    await actAndSettle(() =>
      app.runtime.settings.update({ lastBackupAt: SAMPLE_START_MS - 60 * 3_600_000 }),
    );

    expect(screen.getByText('2 rides skated since')).toBeVisible();
  });

  it('allows a backup but no restore during a session', async () => {
    const app = await renderBackupScreen(1);

    await actAndSettle(() => app.skater.crossLoop('finish'));

    expect(screen.getByRole('button', { name: 'Save a backup' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeDisabled();
    expect(screen.getByText(/Stop your session first/)).toBeVisible();
  });
});

describe('a backup', () => {
  it('ends with the name and the contents of the file', async () => {
    await renderBackupScreen(2);

    await pressButton('Save a backup');

    expect(screen.getByText('Lapboard-backup-2027-01-09.sqlite')).toBeVisible();
    expect(screen.getByText(/^2 rides · \d+ kB$/)).toBeVisible();
  });

  it('is shown as the last backup after a relaunch', async () => {
    const app = await renderBackupScreen(1);
    await pressButton('Save a backup');

    await relaunchApp(app);
    await openBackupScreen();

    expect(screen.getByText('Last backup Sat 9 Jan, 19:05')).toBeVisible();
  });

  it('says that an invalid ride was left out', async () => {
    const app = await renderBackupScreen(1);
    await actAndSettle(() => seedShortRide(app, 2, { rideFields: { transponderId: 'invalid' } }));

    await pressButton('Save a backup');

    expect(screen.getByText(/1 ride is damaged on this phone/)).toBeVisible();
  });

  it('can be tried again after a failure', async () => {
    const app = await renderBackupScreen(1);
    jest.spyOn(app.services.files, 'saveFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Save a backup');

    await pressButton('Try again');

    expect(screen.getByText('Backup saved')).toBeVisible();
  });

  it('does not show its result on the next visit', async () => {
    await renderBackupScreen(1);
    await pressButton('Save a backup');

    await pressButton('Back');
    await pressButton(/Backup and restore/);

    expect(screen.getByRole('button', { name: 'Save a backup' })).toBeVisible();
  });
});

describe('a running operation', () => {
  it('shows its progress', async () => {
    await startPausedBackup(await renderBackupScreen(4));

    expect(screen.getByText('1 of 4 rides')).toBeVisible();
    expect(screen.getByRole('progressbar', { value: { now: 25 } })).toBeVisible();
  });

  it('keeps the display on until it ends', async () => {
    const app = await renderBackupScreen(2);

    const resume = await startPausedBackup(app);
    expect(app.services.display.state.isKeptOn).toBe(true);

    await resume();
    expect(app.services.display.state.isKeptOn).toBe(false);
  });

  it('can be cancelled', async () => {
    const app = await renderBackupScreen(2);
    const resume = await startPausedBackup(app);

    await pressButton('Cancel');
    await resume();

    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  it('continues when the skater decides not to leave', async () => {
    const resume = await startPausedBackup(await renderBackupScreen(2));

    await pressButton('Back');
    await pressButton('Keep going');
    await resume();

    expect(screen.getByText('Backup saved')).toBeVisible();
  });

  it('is cancelled when the skater confirms leaving', async () => {
    const app = await renderBackupScreen(2);
    const resume = await startPausedBackup(app);

    await pressButton('Back');
    await pressButton('Stop');
    await resume();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    expect(app.services.files.savedFiles).toEqual([]);
  });

  it('continues when the activity is destroyed', async () => {
    const app = await renderBackupScreen(2);
    const resume = await startPausedBackup(app);

    screen.unmount();
    await resume();

    expect(app.services.files.savedFiles).toHaveLength(1);
  });
});

describe('a restore', () => {
  it('counts the added and the existing rides', async () => {
    await chooseFile(await renderBackupScreen(1), await createBackup(3));

    expect(screen.getByText('2 rides restored')).toBeVisible();
    expect(screen.getByText('1 ride in the backup was already on this phone.')).toBeVisible();
  });

  it('says that there is nothing to add', async () => {
    await chooseFile(await renderBackupScreen(2), await createBackup(2));

    expect(screen.getByText('Nothing to add')).toBeVisible();
  });

  it('leads to the list of rides', async () => {
    await chooseFile(await renderBackupScreen(0), await createBackup(1));

    await pressButton('See your rides');

    expect(screen.getByRole('button', { name: /8 January/ })).toBeVisible();
  });

  it('survives a reopening of the database', async () => {
    const app = await renderBackupScreen(0);
    await chooseFile(app, await createBackup(2));

    expect(await listIds(await relaunchApp(app))).toEqual(['day-1', 'day-2']);
  });

  it('names the cause of a refusal', async () => {
    await chooseFile(await renderBackupScreen(0), (await createBackup(1)).slice(0, 5000));

    expect(screen.getByText('This backup is incomplete')).toBeVisible();
  });

  it('accepts another file after a refusal', async () => {
    const app = await renderBackupScreen(0);
    await chooseFile(app, Buffer.from('Lap,Time'));
    app.services.files.setPickedFile(await createBackup(1));

    await pressButton('Choose a file');

    expect(screen.getByText('1 ride restored')).toBeVisible();
  });
});
