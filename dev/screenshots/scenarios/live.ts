import type { Page } from 'playwright-core';

import { advanceClock, pressButton, skateSession, updateSettings } from '../../browser/pageActions';
import { TWELVE_LOOP_LAYOUT } from '../../sampleLayouts';
import type { Scenario } from '../Scenario';

const LAPS_MS = [36_420, 35_870, 35_610, 35_940, 36_380, 84_300, 35_720, 35_200, 34_940];

async function skateLapsAndWait(page: Page, lapsMs: number[], waitMs: number): Promise<void> {
  await skateSession(page, lapsMs);
  await advanceClock(page, waitMs);
}

async function skateIntoLap(page: Page): Promise<void> {
  await skateSession(page, [...LAPS_MS, 35_310]);
  await page.evaluate(() => window.lapboard.skater.skateSections([8610, 8720]));
  await advanceClock(page, 4300);
}

const skateBestLap = (page: Page) => skateLapsAndWait(page, [...LAPS_MS, 34_100], 3400);

async function skateOffline(page: Page): Promise<void> {
  await skateSession(page, LAPS_MS);
  await page.evaluate(() => window.lapboard.fakes.timingFeed.setOffline(true));
  await advanceClock(page, 41_700);
}

function createFullscreenScenarios(
  name: string,
  prepare?: (page: Page) => Promise<void>,
): Scenario[] {
  return [false, true].map((isLandscape) => ({
    name: `barrier-${name}-${isLandscape ? 'landscape' : 'portrait'}`,
    isLandscape,
    async prepare(page) {
      await pressButton(page, 'Barrier view');
      await prepare?.(page);
    },
  }));
}

export const liveScenarios: Scenario[] = [
  { name: 'live-no-transponder', settings: { isFirstRunComplete: true } },
  { name: 'live-feed-not-configured', query: { feed: 'none' } },
  { name: 'live-waiting' },
  { name: 'live-running', prepare: skateIntoLap },
  { name: 'live-best-lap', prepare: skateBestLap },
  { name: 'live-invalid-lap', prepare: (page) => skateLapsAndWait(page, [35_200, 742_100], 2100) },
  { name: 'live-over-a-minute', prepare: (page) => skateLapsAndWait(page, [84_300], 72_500) },
  { name: 'live-offline', prepare: skateOffline },
  {
    name: 'live-twelve-loops',
    query: { layout: JSON.stringify(TWELVE_LOOP_LAYOUT) },
    async prepare(page) {
      await skateSession(page, [29_400, 30_100]);
      await page.evaluate(() => window.lapboard.skater.skateSections([3100, 2400, 2300]));
    },
  },
  {
    name: 'live-test-mode',
    async prepare(page) {
      await updateSettings(page, { testMode: true });
      await advanceClock(page, 195_000);
    },
  },
  {
    name: 'live-test-mode-stopped',
    async prepare(page) {
      await updateSettings(page, { testMode: true });
      await page.evaluate(() => window.lapboard.runtime.recorder.stop());
    },
  },
  {
    name: 'live-stopped',
    async prepare(page) {
      await skateIntoLap(page);
      await page.evaluate(() => window.lapboard.runtime.recorder.stop());
    },
  },
  {
    name: 'live-save-failed',
    async prepare(page) {
      await skateIntoLap(page);
      await page.evaluate(async () => {
        window.lapboard.fakes.databases.setFailure(() => true);
        await window.lapboard.skater.crossLoop('corner2Exit', 4000);
      });
    },
  },
  {
    name: 'live-check-transponder',
    async prepare(page) {
      await pressButton(page, 'Start session');
      await advanceClock(page, 120_000);
    },
  },
  { name: 'live-idle', prepare: (page) => skateLapsAndWait(page, LAPS_MS, 612_300) },
  {
    name: 'live-dialog-stop',
    async prepare(page) {
      await skateIntoLap(page);
      await pressButton(page, 'Stop session');
    },
  },
  {
    name: 'live-dialog-zero-laps',
    async prepare(page) {
      await pressButton(page, 'Start session');
      await pressButton(page, 'Stop session');
    },
  },
  { name: 'live-dialog-lane', prepare: (page) => pressButton(page, /Change lane/) },
  ...createFullscreenScenarios('waiting'),
  ...createFullscreenScenarios('running', skateIntoLap),
  ...createFullscreenScenarios('best-lap', skateBestLap),
  ...createFullscreenScenarios('offline', skateOffline),
];
