import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import { range } from 'd3-array';
import type { Page } from 'playwright-core';

import { openTab, pressButton } from '../../dev/browser/pageActions';
import { type PreviewHost, startPreviewHost } from '../../dev/browser/previewHost';

const DRAG_STEP_COUNT = 10;

let host: PreviewHost;

before(async () => {
  host = await startPreviewHost();
});

after(() => host.close());

async function openRideOnTouchScreen(): Promise<Page> {
  const page = await host.openApp({ feed: 'scripted', seed: 'season' }, { hasTouch: true });
  await page.setViewportSize({ width: 360, height: 640 });
  await openTab(page, 'Rides');
  await pressButton(page, /Friday 8 January/);
  return page;
}

/** Returns how far the graphs scrolled, and what they read out afterwards. */
async function dragOnGraph(page: Page, distanceX: number, distanceY: number) {
  const slider = page.getByRole('slider');
  const startBox = (await slider.boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  for (const step of range(DRAG_STEP_COUNT + 1)) {
    const x = startBox.x + 40 + (distanceX * step) / DRAG_STEP_COUNT;
    const y = startBox.y + 100 + (distanceY * step) / DRAG_STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return {
    scrollDistance: startBox.y - (await slider.boundingBox())!.y,
    readout: (await slider.getAttribute('aria-valuetext')) ?? '',
  };
}

it('a horizontal drag on a graph reads it out without scrolling', async () => {
  const { scrollDistance, readout } = await dragOnGraph(await openRideOnTouchScreen(), 160, -10);

  assert.match(readout, /Lap 3\d/);
  assert.equal(scrollDistance, 0);
});

it('a vertical drag on a graph scrolls without a readout', async () => {
  const { scrollDistance, readout } = await dragOnGraph(await openRideOnTouchScreen(), 10, -160);

  assert.ok(scrollDistance > 0);
  assert.equal(readout, '');
});
