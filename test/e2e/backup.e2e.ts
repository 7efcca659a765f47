import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import type { Page } from 'playwright-core';

import { downloadBackup, openBackupScreen, uploadBackup } from '../../dev/browser/backupActions';
import { openTab, pressButton, updateSettings } from '../../dev/browser/pageActions';
import { type PreviewHost, startPreviewHost } from '../../dev/browser/previewHost';
import { LINKED_SETTINGS } from '../../dev/sampleData';

let host: PreviewHost;

before(async () => {
  host = await startPreviewHost();
});

after(() => host.close());

async function openLinkedApp(query: Record<string, string> = {}): Promise<Page> {
  const page = await host.openApp({ feed: 'scripted', ...query });
  await updateSettings(page, LINKED_SETTINGS);
  return page;
}

/** Returns the text of each rendered row of Rides. */
async function readRideRows(page: Page): Promise<string[]> {
  await page.getByRole('button', { name: /9 January/ }).waitFor();
  return page.getByRole('button', { name: /January/ }).allInnerTexts();
}

it('shows the same rides on a new device after a downloaded backup is restored', async () => {
  const source = await openLinkedApp({ seed: 'season' });
  await openTab(source, 'Rides');
  const expectedRows = await readRideRows(source);
  await openBackupScreen(source);
  const bytes = await downloadBackup(source);
  const target = await openLinkedApp();
  await openBackupScreen(target);

  await uploadBackup(target, bytes);

  await target.getByText('13 rides restored').waitFor();
  await pressButton(target, 'See your rides');
  assert.deepEqual(await readRideRows(target), expectedRows);
});

it('names the cause when the chosen file is not a backup', async () => {
  const page = await openLinkedApp();
  await openBackupScreen(page);

  await uploadBackup(page, Buffer.from('Lap,Time\n1,35.20\n'));

  await page.getByRole('button', { name: 'Choose a file' }).waitFor();
  assert.ok(await page.getByText("This isn't a Lapboard backup").isVisible());
});
