import type { Page } from 'playwright-core';

import type { Settings } from '../../src/models/Settings';

export async function updateSettings(page: Page, changes: Partial<Settings>): Promise<void> {
  await page.evaluate((values) => window.lapboard.runtime.settings.update(values), changes);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

/** With `?feed=scripted`: crosses the finish loop, then skates the laps. */
export async function skateSession(page: Page, lapDurationsMs: number[]): Promise<void> {
  await page.evaluate(async (durationsMs) => {
    await window.lapboard.skater.crossLoop('finish');
    await window.lapboard.skater.skateLaps(durationsMs);
  }, lapDurationsMs);
}

/** With `?feed=scripted`. */
export async function advanceClock(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((delayMs) => window.lapboard.clock.advance(delayMs), durationMs);
}

export async function selectRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

export async function typeTransponderId(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Transponder ID' }).fill(text);
}

/** Makes every later SQL statement fail. */
export async function failDatabase(page: Page): Promise<void> {
  await page.evaluate(() => window.lapboard.fakes.databases.setFailure(() => true));
}
