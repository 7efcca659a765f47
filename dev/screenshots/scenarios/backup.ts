import { millisecondsInWeek } from 'date-fns/constants';
import type { Page } from 'playwright-core';

import { downloadBackup, openBackupScreen, uploadBackup } from '../../browser/backupActions';
import { pressButton, skateSession } from '../../browser/pageActions';
import { LINKED_SETTINGS, SAMPLE_START_MS } from '../../sampleData';
import type { Scenario } from '../Scenario';

const SEASON = { seed: 'season' };
const USER_VERSION_OFFSET = 60;
const PAGE_COUNT_OFFSET = 28;

/** Starts a backup whose read of ride `rideNumber`, counted from 1, never resolves. */
async function startStalledBackup(page: Page, rideNumber: number): Promise<void> {
  await openBackupScreen(page);
  await page.evaluate((stalledNumber) => {
    const { rides } = window.lapboard.runtime;
    const { read } = rides;
    // The first two reads are of the lists of rides and of deleted ranges.
    let remainingCount = stalledNumber + 2;
    rides.read = (query) => (--remainingCount > 0 ? read(query) : new Promise(() => {}));
  }, rideNumber);
  await pressButton(page, 'Save a backup');
  await page.getByText(`${rideNumber - 1} of 13 rides`).waitFor();
}

async function createSeasonBackup(page: Page): Promise<Buffer> {
  await openBackupScreen(page);
  const bytes = await downloadBackup(page);
  await pressButton(page, 'Done');
  return bytes;
}

function deleteRides(page: Page, rideCount: number): Promise<void> {
  return page.evaluate(
    (count) =>
      window.lapboard.runtime.rides.write(async (transaction) => {
        for (let index = 0; index < count; index += 1) {
          await transaction.removeRide(`season-${index}`);
        }
      }),
    rideCount,
  );
}

function createRestoreScenario(name: string, deletedRideCount: number): Scenario {
  return {
    name,
    query: SEASON,
    async prepare(page) {
      const bytes = await createSeasonBackup(page);
      await deleteRides(page, deletedRideCount);
      await uploadBackup(page, bytes);
      await page.getByRole('button', { name: 'See your rides' }).waitFor();
    },
  };
}

function createRefusalScenario(name: string, alterBytes: (bytes: Buffer) => Buffer): Scenario {
  return {
    name: `backup-error-${name}`,
    query: SEASON,
    async prepare(page) {
      await uploadBackup(page, alterBytes(await createSeasonBackup(page)));
      await page.getByRole('button', { name: 'Close' }).waitFor();
    },
  };
}

export const backupScenarios: Scenario[] = [
  { name: 'backup-empty', prepare: openBackupScreen },
  { name: 'backup-ready', query: SEASON, prepare: openBackupScreen },
  {
    name: 'backup-outdated',
    query: SEASON,
    settings: { ...LINKED_SETTINGS, lastBackupAt: SAMPLE_START_MS - 2 * millisecondsInWeek },
    prepare: openBackupScreen,
  },
  {
    name: 'backup-session',
    query: SEASON,
    settings: { ...LINKED_SETTINGS, lastBackupAt: SAMPLE_START_MS },
    async prepare(page) {
      await skateSession(page, [35_200]);
      await openBackupScreen(page);
    },
  },
  { name: 'backup-progress', query: SEASON, prepare: (page) => startStalledBackup(page, 9) },
  {
    name: 'backup-leave',
    query: SEASON,
    async prepare(page) {
      await startStalledBackup(page, 5);
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'backup-picking',
    async prepare(page) {
      await openBackupScreen(page);
      const chooser = page.waitForEvent('filechooser');
      await pressButton(page, 'Choose a backup');
      await chooser;
    },
  },
  {
    name: 'backup-saved',
    query: SEASON,
    async prepare(page) {
      await openBackupScreen(page);
      await downloadBackup(page);
    },
  },
  createRestoreScenario('backup-restored', 9),
  createRestoreScenario('backup-restored-nothing', 0),
  createRefusalScenario('empty', () => Buffer.alloc(0)),
  createRefusalScenario('foreign', () => Buffer.from('Lap,Time\n1,35.20\n')),
  createRefusalScenario('truncated', (bytes) => bytes.subarray(0, bytes.length / 2)),
  createRefusalScenario('damaged', (bytes) => bytes.fill(0, bytes.length / 2)),
  createRefusalScenario('newer', (bytes) =>
    bytes.fill(1, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 1),
  ),
  createRefusalScenario('too-large', (bytes) =>
    bytes.fill(1, PAGE_COUNT_OFFSET, PAGE_COUNT_OFFSET + 1),
  ),
  {
    name: 'backup-error-storage',
    query: SEASON,
    async prepare(page) {
      await openBackupScreen(page);
      await page.evaluate(() =>
        window.lapboard.fakes.databases.setFailure((statement) => statement.startsWith('INSERT')),
      );
      await pressButton(page, 'Save a backup');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
];
