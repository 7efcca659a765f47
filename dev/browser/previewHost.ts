import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';

import { createViteConfig } from '../preview/viteConfig';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (path === undefined) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

export interface PreviewHost {
  url: string;
  browser: Browser;
  /** Opens the app on a device with empty storage, and waits until it has launched. */
  openApp(query?: Record<string, string>, options?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
}

export async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(() => 'lapboard' in window);
}

/** Builds the preview for production, and serves it with a rink that sends only what is posted. */
export async function startPreviewHost(): Promise<PreviewHost> {
  const browser = await launchChromium();
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'lapboard-preview-'));
  const config = { ...(await createViteConfig('production', 'manual')), build: { outDir } };
  await build({ ...config, logLevel: 'error' });
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  const url = server.resolvedUrls!.local[0]!;

  return {
    url,
    browser,
    async openApp(query = {}, options = {}) {
      const page = await browser.newPage({ viewport: { width: 412, height: 915 }, ...options });
      page.on('pageerror', (error) => console.error(`Uncaught in the preview: ${error.stack}`));
      // tsx wraps named functions in a call of __name, also those that are sent to the page.
      await page.addInitScript('window.__name = (target) => target');
      await page.goto(`${url}?${new URLSearchParams(query)}`);
      await waitForLaunch(page);
      return page;
    },
    async close() {
      await browser.close();
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
