import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import type { Page } from 'playwright-core';

import { downloadBackup, openBackupScreen, uploadBackup } from '../../dev/browser/backupActions';
import { openLinkedApp } from '../../dev/browser/openLinkedApp';
import { openTab, pressButton } from '../../dev/browser/pageActions';
import { type PreviewHost, startPreviewHost } from '../../dev/browser/previewHost';

let host: PreviewHost;

before(async () => {
  host = await startPreviewHost();
});

after(() => host.close());

/** Returns the text of each rendered row of Rides. */
async function readRideRows(page: Page): Promise<string[]> {
  await page.getByRole('button', { name: /8 January/ }).waitFor();
  return page.getByRole('button', { name: /January/ }).allInnerTexts();
}

it('shows the same rides on a new device after a downloaded backup is restored', async () => {
  const source = await openLinkedApp(host, { seed: 'season' });
  await openTab(source, 'Rides');
  const expectedRows = await readRideRows(source);
  await openBackupScreen(source);
  const bytes = await downloadBackup(source);
  const target = await openLinkedApp(host);
  await openBackupScreen(target);

  await uploadBackup(target, bytes);

  await target.getByText('13 rides restored').waitFor();
  await pressButton(target, 'See your rides');
  assert.deepEqual(await readRideRows(target), expectedRows);
});

it('names the cause when the chosen file is not a backup', async () => {
  const page = await openLinkedApp(host);
  await openBackupScreen(page);

  await uploadBackup(page, Buffer.from('Lap,Time\n1,35.20\n'));

  await page.getByRole('button', { name: 'Choose a file' }).waitFor();
  assert.ok(await page.getByText("This isn't a Lapboard backup").isVisible());
});
