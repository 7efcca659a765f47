import type { Page } from 'playwright-core';

import type { RinkLayout } from '../../../src/models/RinkLayout';
import {
  openTab,
  pressButton,
  selectRadio,
  skateSession,
  updateSettings,
} from '../../browser/pageActions';
import { LINKED_SETTINGS } from '../../sampleData';
import { createEvenLayout, createLayout, TWELVE_LOOP_LAYOUT } from '../../sampleLayouts';
import type { RideParameters } from '../../seed/generateRide';
import type { Scenario } from '../Scenario';

const LONG_NAME_LAYOUT = createLayout([
  { name: 'Corner by the ice resurfacer garage', kind: 'corner', distanceM: 110 },
  { name: 'Crossing straight', kind: 'straight', distanceM: 190 },
  { name: 'Grandstandside', kind: 'straight', distanceM: 100 },
]);

function createLayoutQuery(layout: RinkLayout): Record<string, string> {
  return { layout: JSON.stringify(layout) };
}

async function skateLaps(page: Page, lapDurationsMs: number[]): Promise<void> {
  await page.evaluate(
    (durationsMs) => window.lapboard.skater.skateLaps(durationsMs),
    lapDurationsMs,
  );
}

async function crossLoops(page: Page, crossings: [loopId: string, afterMs: number][]) {
  for (const crossing of crossings) {
    await page.evaluate((values) => window.lapboard.skater.crossLoop(...values), crossing);
  }
}

/** Two sets around a rest lap, with a heart rate. Lap 10 is the best. */
async function skateTwoSets(page: Page): Promise<void> {
  await skateSession(page, [36_420, 35_870, 35_610, 35_940, 36_380, 84_300, 35_720, 35_200]);
  await page.evaluate(async () => {
    const { runtime, skater } = window.lapboard;
    const timestampMs = skater.getRinkTimeMs() + 1;
    runtime.recorder.addHeartRateSample({ timestampMs, bpm: 166, source: 'strap' });
    await skater.skateSections([8520, 8710, 8630, 9080]);
    await skater.skateSections([8410, 8440, 8460, 8790]);
  });
}

/** Lap 3 has a missed finish, lap 4 is a break, and lap 6 is too short. */
async function skateInvalidLaps(page: Page): Promise<void> {
  await updateSettings(page, { lane: 'warmup' });
  await skateSession(page, [44_120, 42_870]);
  await page.evaluate(() => window.lapboard.skater.skateSections([10_000, 10_000, 10_000]));
  await crossLoops(page, [
    ['corner1Exit', 20_000],
    ['corner2Entry', 10_000],
    ['corner2Exit', 10_000],
    ['finish', 11_340],
  ]);
  await page.evaluate(() =>
    window.lapboard.skater.skateSections([11_200, 12_450, 14_900, 773_900]),
  );
  await page.evaluate(() => window.lapboard.clock.advance(1000));
  await updateSettings(page, { lane: 'inner' });
  await skateLaps(page, [152_300, 18_400, 35_940, 35_310]);
}

async function openLap(page: Page, index: number): Promise<void> {
  await pressButton(page, new RegExp(`^Lap ${index},`));
}

async function openSessionLap(page: Page, index: number): Promise<void> {
  await openTab(page, 'Laps');
  await openLap(page, index);
}

async function openRidePage(page: Page, name: string, parameters: RideParameters): Promise<void> {
  await page.evaluate(async (values) => {
    await window.lapboard.seed.seedRide(window.lapboard.runtime, values);
  }, parameters);
  await openTab(page, 'Rides');
  await pressButton(page, new RegExp(`${parameters.lapCount} laps`));
  await selectRadio(page, name);
}

function createLayoutScenario(name: string, layout: RinkLayout, finishLoopId = 'finish'): Scenario {
  return {
    name,
    query: createLayoutQuery(layout),
    settings: { ...LINKED_SETTINGS, finishLoopId },
    async prepare(page) {
      await openRidePage(page, 'Laps', { lapCount: 4, rideFields: { finishLoopId } });
      await openLap(page, 4);
    },
  };
}

const listScenarios: Scenario[] = [
  { name: 'laps-no-session', prepare: (page) => openTab(page, 'Laps') },
  {
    name: 'laps-no-lap-yet',
    async prepare(page) {
      await skateSession(page, []);
      await openTab(page, 'Laps');
    },
  },
  {
    name: 'laps-sets',
    async prepare(page) {
      await skateTwoSets(page);
      await openTab(page, 'Laps');
    },
  },
  {
    name: 'laps-invalid',
    async prepare(page) {
      await skateInvalidLaps(page);
      await openTab(page, 'Laps');
    },
  },
  { name: 'laps-ride-200', prepare: (page) => openRidePage(page, 'Laps', { lapCount: 200 }) },
];

const detailScenarios: Scenario[] = [
  {
    name: 'lap-detail-complete',
    async prepare(page) {
      await skateTwoSets(page);
      await openSessionLap(page, 9);
    },
  },
  {
    name: 'lap-detail-table',
    query: createLayoutQuery(TWELVE_LOOP_LAYOUT),
    async prepare(page) {
      await openRidePage(page, 'Laps', { lapCount: 4 });
      await openLap(page, 4);
      await page.getByRole('list').evaluate((list) => list.parentElement?.scrollIntoView());
    },
  },
  {
    name: 'lap-detail-best',
    async prepare(page) {
      await skateTwoSets(page);
      await openSessionLap(page, 10);
    },
  },
  {
    name: 'lap-detail-missed-loop',
    async prepare(page) {
      await skateSession(page, [34_400]);
      await crossLoops(page, [
        ['corner1Exit', 8520],
        ['corner2Exit', 17_340],
        ['finish', 9080],
      ]);
      await openSessionLap(page, 2);
    },
  },
  {
    name: 'lap-detail-no-sections',
    async prepare(page) {
      await skateSession(page, [34_100]);
      await crossLoops(page, [['finish', 35_200]]);
      await openSessionLap(page, 2);
    },
  },
  {
    name: 'lap-detail-break',
    async prepare(page) {
      await skateInvalidLaps(page);
      await openSessionLap(page, 4);
    },
  },
  {
    name: 'lap-detail-menu',
    async prepare(page) {
      await skateTwoSets(page);
      await openSessionLap(page, 9);
      await pressButton(page, 'Lap options');
    },
  },
  {
    name: 'lap-detail-excluded',
    async prepare(page) {
      await skateTwoSets(page);
      await openSessionLap(page, 9);
      await pressButton(page, 'Lap options');
      await pressButton(page, /^Exclude this lap/);
    },
  },
  createLayoutScenario('lap-detail-loops-1', createEvenLayout(1)),
  createLayoutScenario('lap-detail-loops-3', LONG_NAME_LAYOUT),
  createLayoutScenario('lap-detail-loops-12', TWELVE_LOOP_LAYOUT),
  createLayoutScenario('lap-detail-loops-16', createEvenLayout(16), 'loop7'),
];

const tableScenarios: Scenario[] = [
  { name: 'sections-time', prepare: (page) => openRidePage(page, 'Sections', { lapCount: 52 }) },
  {
    name: 'sections-12-by-200',
    query: createLayoutQuery(TWELVE_LOOP_LAYOUT),
    prepare: (page) => openRidePage(page, 'Sections', { lapCount: 200 }),
  },
  {
    name: 'sections-12-by-200-speed-scrolled',
    query: createLayoutQuery(TWELVE_LOOP_LAYOUT),
    async prepare(page) {
      await openRidePage(page, 'Sections', { lapCount: 200 });
      await selectRadio(page, 'Speed');
      await page.getByRole('button', { name: /^Lap 198,/ }).hover();
      await page.mouse.wheel(60, 0);
      await page.mouse.wheel(0, 400);
    },
  },
  {
    name: 'sections-long-names',
    query: createLayoutQuery(LONG_NAME_LAYOUT),
    prepare: (page) => openRidePage(page, 'Sections', { lapCount: 4 }),
  },
  {
    name: 'sections-empty',
    prepare: (page) => openRidePage(page, 'Sections', { lapCount: 4, hasSections: false }),
  },
];

export const lapsScenarios = [...listScenarios, ...detailScenarios, ...tableScenarios];
