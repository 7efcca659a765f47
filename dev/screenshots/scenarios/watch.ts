import type { Page } from 'playwright-core';

import type { FakeWatchPresence } from '../../../test/fakes/FakeWatchTransport';
import {
  advanceClock,
  failDatabase,
  openTab,
  pressButton,
  skateSession,
} from '../../browser/pageActions';
import { SAMPLE_START_MS } from '../../sampleData';
import {
  createWatchRide,
  encodeRideMessage,
  encodeSettingsMessage,
} from '../../sampleWatchMessages';
import type { Scenario } from '../Scenario';

async function openWatchScreen(page: Page, presence: FakeWatchPresence): Promise<void> {
  await page.evaluate((value) => window.lapboard.fakes.watch.setPresence(value), presence);
  await openTab(page, 'Settings');
  await pressButton(page, /^Watch/);
}

async function receivePayload(page: Page, payload: string): Promise<void> {
  await page.evaluate((text) => window.lapboard.fakes.watch.receivePayload(text), payload);
  await advanceClock(page, 0);
}

/** Opens the screen two minutes after a sync. */
async function openSyncedWatch(page: Page, presence: FakeWatchPresence = 'nearby'): Promise<void> {
  await receivePayload(page, encodeSettingsMessage());
  await advanceClock(page, 120_000);
  await openWatchScreen(page, presence);
}

function createRejectionScenario(name: string, payload: string): Scenario {
  return {
    name,
    async prepare(page) {
      await openSyncedWatch(page);
      await receivePayload(page, payload);
    },
  };
}

export const watchScenarios: Scenario[] = [
  { name: 'watch-none', prepare: (page) => openWatchScreen(page, 'unavailable') },
  { name: 'watch-app-missing', prepare: (page) => openWatchScreen(page, 'appMissing') },
  { name: 'watch-paired', prepare: openSyncedWatch },
  { name: 'watch-out-of-range', prepare: (page) => openSyncedWatch(page, 'outOfRange') },
  {
    name: 'watch-syncing',
    async prepare(page) {
      await openWatchScreen(page, 'nearby');
      await pressButton(page, 'Sync now');
    },
  },
  {
    name: 'watch-no-answer',
    async prepare(page) {
      await openSyncedWatch(page);
      await pressButton(page, 'Sync now');
      await advanceClock(page, 15_000);
    },
  },
  createRejectionScenario('watch-corrupt', '{"version":1,"type":"ri'),
  createRejectionScenario('watch-newer-version', '{"version":2}'),
  createRejectionScenario('watch-too-large', ' '.repeat(8_000_001)),
  {
    name: 'watch-save-failed',
    async prepare(page) {
      await openSyncedWatch(page);
      await failDatabase(page);
      await receivePayload(page, encodeRideMessage(createWatchRide(SAMPLE_START_MS, 2)));
    },
  },
  {
    name: 'watch-pending-edit',
    async prepare(page) {
      await skateSession(page, [35_200]);
      const lane = { value: 'outer', editedAt: SAMPLE_START_MS + 30_000 } as const;
      await receivePayload(page, encodeSettingsMessage({ lane }));
      await openWatchScreen(page, 'nearby');
    },
  },
];
