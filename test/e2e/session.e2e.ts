import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import type { Page } from 'playwright-core';

import { openTab, pressButton, typeTransponderId } from '../../dev/browser/pageActions';
import { type PreviewHost, startPreviewHost, waitForLaunch } from '../../dev/browser/previewHost';
import { postPassings, setRinkOffline } from '../../dev/browser/rinkClient';
import { createSamplePassing } from '../../dev/scriptedSkater';

/** The preview copies its database to the browser's storage shortly after a commit. */
const PREVIEW_SAVE_MS = 2000;

let host: PreviewHost;
let skaterCount = 0;

before(async () => {
  host = await startPreviewHost();
});

after(() => host.close());

/** Links a transponder that no other test uses, since the tests share one rink. */
async function linkNewSkater(page: Page) {
  const transponderId = `EE${10_000 + (skaterCount += 1)}`;
  await typeTransponderId(page, transponderId);
  await pressButton(page, 'Save');
  await page.waitForFunction(
    () => window.lapboard.runtime.recorder.feedStatus.get() === 'connected',
  );
  const startMs = Date.now() - 120_000;
  return (...offsetsMs: number[]) =>
    postPassings(
      host,
      offsetsMs.map((offsetMs) => ({
        ...createSamplePassing('finish', startMs + offsetMs),
        transponderId,
      })),
    );
}

function waitForLastLap(page: Page, time: string) {
  return page.getByTestId('last-lap').getByText(time).waitFor();
}

function readLapTimes(page: Page) {
  return page.evaluate(() =>
    window.lapboard.runtime.rides.sessionRecord.get()?.laps.map((lap) => lap.durationMs),
  );
}

it('shows laps that arrive over HTTP', async () => {
  const page = await host.openApp();
  const crossFinish = await linkNewSkater(page);

  await crossFinish(0, 35_200, 69_300);
  await openTab(page, 'Laps');

  await page.getByText('+1.10').waitFor();
  assert.deepEqual(await readLapTimes(page), [35_200, 34_100]);
});

it('fills in the laps of an outage', async () => {
  const page = await host.openApp();
  const crossFinish = await linkNewSkater(page);
  await crossFinish(0, 35_200);
  await waitForLastLap(page, '35.20');

  await setRinkOffline(host, true);
  await page.getByText('Timing offline — reconnecting').waitFor();
  await crossFinish(69_300, 105_300);
  await setRinkOffline(host, false);

  await waitForLastLap(page, '36.00');
  assert.deepEqual(await readLapTimes(page), [35_200, 34_100, 36_000]);
});

it('resumes the same ride with every lap after a reload', async () => {
  const page = await host.openApp();
  const crossFinish = await linkNewSkater(page);
  const readRideId = () =>
    page.evaluate(() => window.lapboard.runtime.rides.sessionRecord.get()?.ride.id);
  await crossFinish(0, 35_200);
  await waitForLastLap(page, '35.20');
  const rideId = await readRideId();
  await page.waitForTimeout(PREVIEW_SAVE_MS);

  await page.goto('about:blank');
  await crossFinish(69_300);
  await page.goto(host.url);
  await waitForLaunch(page);

  await waitForLastLap(page, '34.10');
  assert.equal(await readRideId(), rideId);
  assert.deepEqual(await readLapTimes(page), [35_200, 34_100]);
});

it('sends no request but feed requests, from the first run to a saved ride', async () => {
  const page = await host.browser.newPage();
  const requests: string[] = [];
  page.context().on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(`WEBSOCKET ${socket.url()}`));
  await page.goto(host.url);

  const crossFinish = await linkNewSkater(page);
  await crossFinish(0, 35_200);
  await waitForLastLap(page, '35.20');
  await pressButton(page, 'Stop session');
  await pressButton(page, 'Stop and save');
  await pressButton(page, 'Back');
  for (const tabName of ['Laps', 'Rides', 'Settings']) {
    await openTab(page, tabName);
  }
  await pressButton(page, /About/);

  const feedRequest = /^GET \/rink\/passings\?transponderId=\w{7}(&(cursor|sinceMs)=\d+)?$/;
  const appFileRequest = /^GET \/(assets\/[^?]+)?$/;
  const paths = requests.map((request) => request.replace(host.url, '/'));
  assert.ok(paths.some((path) => feedRequest.test(path)));
  assert.deepEqual(
    paths.filter((path) => !feedRequest.test(path) && !appFileRequest.test(path)),
    [],
  );
});
