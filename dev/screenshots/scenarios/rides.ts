import type { Page } from 'playwright-core';

import {
  advanceClock,
  failDatabase,
  openTab,
  pressButton,
  selectRadio,
} from '../../browser/pageActions';
import type { Scenario } from '../Scenario';

const SEASON = { seed: 'season' };
const LATEST_RIDE = /Friday 8 January/;
const TEST_RIDE = /Thursday 7 January/;
const WATCH_RIDE = /Tuesday 5 January/;
const INCOMPLETE_RIDE = /Saturday 26 December/;
const RIDE_WITHOUT_SECTIONS = /Tuesday 15 December/;
const KEYBOARD_HEIGHT = 280;

async function openRide(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Rides');
  await pressButton(page, name);
  await page.getByRole('textbox', { name: 'Note' }).waitFor();
}

async function selectRides(page: Page, names: RegExp[]): Promise<void> {
  await openTab(page, 'Rides');
  await pressButton(page, 'Compare');
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
}

async function compareRides(page: Page, names: RegExp[]): Promise<void> {
  await selectRides(page, names);
  await pressButton(page, 'Compare rides');
}

/** Keeps the scroll view around `text` at its end, in every window size. */
async function scrollToEnd(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => {
      const scrollAncestors = () => {
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowY === 'auto') {
            parent.scrollTop = parent.scrollHeight;
          }
        }
        requestAnimationFrame(scrollAncestors);
      };
      scrollAncestors();
    });
}

async function typeNote(page: Page, note: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await scrollToEnd(page, 'Note');
}

/** Each prepares one state on the seeded season. */
const SEASON_STATES: Record<string, (page: Page) => Promise<void>> = {
  'rides-season': (page) => openTab(page, 'Rides'),
  async 'rides-loading'(page) {
    await page.evaluate(() => {
      window.lapboard.runtime.rides.read(() => new Promise(() => undefined));
    });
    await openTab(page, 'Rides');
  },
  async 'rides-load-failed'(page) {
    await failDatabase(page);
    await openTab(page, 'Rides');
  },
  'rides-selecting-one': (page) => selectRides(page, [LATEST_RIDE]),
  'rides-selecting-two': (page) => selectRides(page, [LATEST_RIDE, WATCH_RIDE]),
  'ride-summary': (page) => openRide(page, LATEST_RIDE),
  async 'ride-graph-readout'(page) {
    await openRide(page, LATEST_RIDE);
    await page.getByRole('slider').click({ position: { x: 100, y: 80 } });
  },
  async 'ride-laps'(page) {
    await openRide(page, LATEST_RIDE);
    await selectRadio(page, 'Laps');
  },
  async 'ride-sections'(page) {
    await openRide(page, LATEST_RIDE);
    await selectRadio(page, 'Sections');
  },
  'ride-test': (page) => openRide(page, TEST_RIDE),
  'ride-incomplete': (page) => openRide(page, INCOMPLETE_RIDE),
  'ride-no-heart-rate': (page) => openRide(page, RIDE_WITHOUT_SECTIONS),
  async 'ride-save-failed'(page) {
    await openRide(page, LATEST_RIDE);
    await failDatabase(page);
    await typeNote(page, 'Heavy legs in the last set.');
    await advanceClock(page, 1000);
  },
  async 'ride-delete'(page) {
    await openRide(page, LATEST_RIDE);
    await pressButton(page, 'Delete ride');
  },
  compare: (page) => compareRides(page, [LATEST_RIDE, WATCH_RIDE]),
  async 'compare-end'(page) {
    await compareRides(page, [LATEST_RIDE, WATCH_RIDE]);
    await scrollToEnd(page, 'Whole ride');
  },
  'compare-missing-data': (page) => compareRides(page, [TEST_RIDE, RIDE_WITHOUT_SECTIONS]),
};

function createNoteScenario(name: string, note: string): Scenario {
  return {
    name,
    query: SEASON,
    keyboardHeight: KEYBOARD_HEIGHT,
    async prepare(page) {
      await openRide(page, LATEST_RIDE);
      await typeNote(page, note);
    },
  };
}

export const ridesScenarios: Scenario[] = [
  { name: 'rides-empty', prepare: (page) => openTab(page, 'Rides') },
  ...Object.entries(SEASON_STATES).map(([name, prepare]) => ({ name, query: SEASON, prepare })),
  {
    name: 'ride-no-laps',
    async prepare(page) {
      await page.evaluate(() => {
        const { runtime, seed } = window.lapboard;
        const rideFields = { needsBackfill: true };
        return seed.seedRide(runtime, { lapCount: 0, sampleCount: 0, rideFields });
      });
      await openRide(page, LATEST_RIDE);
    },
  },
  createNoteScenario('ride-note-editing', 'Heavy legs in the last set. Sharpen before Tuesday.'),
  createNoteScenario('ride-note-too-long', 'Long push. '.repeat(50)),
];
