import assert from 'node:assert/strict';
import { it } from 'node:test';

import { pressButton, typeTransponderId } from '../../dev/browser/pageActions';
import { launchChromium } from '../../dev/browser/previewHost';
import { createViteConfig } from '../../dev/preview/viteConfig';

it('times a section of the simulated skater on the development server', async (context) => {
  const { createServer } = await import('vite');
  const config = await createViteConfig('development', 'automatic');
  const server = await createServer({ ...config, server: { host: '127.0.0.1', port: 0 } });
  context.after(() => server.close());
  await server.listen();
  const browser = await launchChromium();
  context.after(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(120_000);
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));

  await page.goto(server.resolvedUrls!.local[0]!);
  await typeTransponderId(page, 'ab-12345');
  await pressButton(page, 'Save');

  await page
    .getByTestId('live-speed')
    .getByText(/\d\d\.\d/)
    .waitFor();
  assert.deepEqual(errors, []);
});
