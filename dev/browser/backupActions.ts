import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { openTab, pressButton } from './pageActions';

export async function openBackupScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /Backup and restore/);
  await page.getByRole('button', { name: 'Choose a backup' }).waitFor();
}

export async function downloadBackup(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save a backup');
  return readFile(await (await download).path());
}

export async function uploadBackup(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup');
  await (await chooser).setFiles({ name: 'picked', mimeType: 'application/octet-stream', buffer });
}
