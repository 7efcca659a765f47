import type { Page } from 'playwright-core';

import type { BluetoothState } from '../../../src/core/device/StrapAdapter';
import { PAIRED_STRAP_SETTINGS } from '../../../test/fakes/FakeStrapAdapter';
import {
  advanceClock,
  openTab,
  pressButton,
  skateSession,
  updateSettings,
} from '../../browser/pageActions';
import { LINKED_SETTINGS } from '../../sampleData';
import type { Scenario } from '../Scenario';

type StrapState = Window['lapboard']['fakes']['strap']['state'];

const STRAP_IN_RANGE = { strapBpm: '150' };
const PAIRED_SETTINGS = { ...LINKED_SETTINGS, ...PAIRED_STRAP_SETTINGS };
const WATCH_SETTINGS = { ...LINKED_SETTINGS, hrSource: 'watch' } as const;
const LAP_DURATIONS_MS = [35_200, 34_100, 34_940];
const NO_CONTACT_PAYLOAD = [0x04, 0];
const OTHER_STRAPS = [
  {
    deviceId: 'D1:07:3C:5A:10:9F',
    name: 'Armband optical heart rate sensor 0038271',
    rssiDbm: -74,
  },
  { deviceId: 'E8:42:77:01:B3:6D', name: null, rssiDbm: -91 },
];

async function updateStrap(page: Page, changes: Partial<StrapState>): Promise<void> {
  await page.evaluate(
    (values) => Object.assign(window.lapboard.fakes.strap.state, values),
    changes,
  );
}

async function setBluetoothState(page: Page, state: BluetoothState): Promise<void> {
  await page.evaluate((value) => window.lapboard.fakes.strap.setBluetoothState(value), state);
}

async function denyBluetoothOnce(page: Page): Promise<void> {
  await page.evaluate(() => window.lapboard.fakes.permissions.answers.set('bluetooth', 'denied'));
}

async function connectStrap(page: Page): Promise<void> {
  await page.evaluate(() => window.lapboard.runtime.heartRate.bluetooth.requestPermission());
  await updateSettings(page, PAIRED_STRAP_SETTINGS);
  await advanceClock(page, 1000);
}

async function openStrapScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /Pair strap|Chest strap/);
  await page.getByRole('button', { name: 'Back' }).first().waitFor();
  await advanceClock(page, 1000);
}

async function findStraps(page: Page): Promise<void> {
  await updateStrap(page, { otherStraps: OTHER_STRAPS });
  await openStrapScreen(page);
}

/** Runs `steps` in order, as a scenario's `prepare`. */
function chainSteps(...steps: ((page: Page) => Promise<unknown>)[]) {
  return async (page: Page) => {
    for (const step of steps) {
      await step(page);
    }
  };
}

const openSettings = (page: Page) => openTab(page, 'Settings');
const skateLaps = (page: Page) => skateSession(page, LAP_DURATIONS_MS);
const waitForTimeouts = (page: Page) => advanceClock(page, 20_000);
const turnBluetoothOff = (page: Page) => setBluetoothState(page, 'off');
const loseStrap = (page: Page) => updateStrap(page, { bpm: null });
const loseContact = (page: Page) => updateStrap(page, { payload: NO_CONTACT_PAYLOAD });
const pressOtherStrap = (page: Page) => pressButton(page, /Armband/);

const pairingScenarios: Scenario[] = [
  { name: 'strap-scanning', prepare: openStrapScreen },
  { name: 'strap-results', query: STRAP_IN_RANGE, prepare: findStraps },
  { name: 'strap-none-found', prepare: chainSteps(openStrapScreen, waitForTimeouts) },
  {
    name: 'strap-location-off',
    prepare: chainSteps((page) => updateStrap(page, { scanError: 'locationOff' }), openStrapScreen),
  },
  {
    name: 'strap-scan-failed',
    prepare: chainSteps((page) => updateStrap(page, { scanError: 'scanFailed' }), openStrapScreen),
  },
  {
    name: 'strap-unsupported',
    prepare: chainSteps((page) => setBluetoothState(page, 'unsupported'), openStrapScreen),
  },
  { name: 'strap-denied-once', prepare: chainSteps(denyBluetoothOnce, openStrapScreen) },
  { name: 'strap-bluetooth-off', prepare: chainSteps(turnBluetoothOff, openStrapScreen) },
  {
    name: 'strap-denied',
    query: { deny: 'bluetooth' },
    settings: PAIRED_SETTINGS,
    prepare: openStrapScreen,
  },
  {
    name: 'strap-connecting',
    query: STRAP_IN_RANGE,
    prepare: chainSteps(findStraps, pressOtherStrap),
  },
  {
    name: 'strap-failed',
    query: STRAP_IN_RANGE,
    prepare: chainSteps(findStraps, pressOtherStrap, waitForTimeouts),
  },
  {
    name: 'strap-paired',
    query: STRAP_IN_RANGE,
    prepare: chainSteps(connectStrap, openStrapScreen),
  },
  { name: 'strap-paired-lost', prepare: chainSteps(connectStrap, openStrapScreen) },
  {
    name: 'strap-remove-dialog',
    query: STRAP_IN_RANGE,
    prepare: chainSteps(connectStrap, openStrapScreen, (page) => pressButton(page, 'Remove strap')),
  },
];

const liveScenarios: Scenario[] = [
  { name: 'heart-rate-live', query: STRAP_IN_RANGE, prepare: chainSteps(connectStrap, skateLaps) },
  {
    name: 'heart-rate-live-strap-lost',
    query: STRAP_IN_RANGE,
    prepare: chainSteps(connectStrap, loseStrap, skateLaps),
  },
  {
    name: 'heart-rate-live-no-pulse',
    query: STRAP_IN_RANGE,
    prepare: chainSteps(connectStrap, loseContact, skateLaps),
  },
  {
    name: 'heart-rate-live-bluetooth-off',
    prepare: chainSteps(turnBluetoothOff, connectStrap, skateLaps),
  },
  {
    name: 'heart-rate-live-denied',
    query: { deny: 'bluetooth' },
    settings: PAIRED_SETTINGS,
    prepare: skateLaps,
  },
  { name: 'heart-rate-live-watch', settings: WATCH_SETTINGS, prepare: skateLaps },
];

const settingsScenarios: Scenario[] = [
  {
    name: 'heart-rate-settings-strap',
    query: STRAP_IN_RANGE,
    settings: { ...LINKED_SETTINGS, isSpeechEnabled: true },
    prepare: chainSteps(connectStrap, openSettings),
  },
  { name: 'heart-rate-settings-watch', settings: WATCH_SETTINGS, prepare: openSettings },
  {
    name: 'speech-no-voice',
    async prepare(page) {
      await page.evaluate(() => (window.lapboard.fakes.speech.state.hasOfflineVoice = false));
      await pressButton(page, 'Speak lap times');
    },
  },
];

export const heartRateScenarios = [...pairingScenarios, ...liveScenarios, ...settingsScenarios];
