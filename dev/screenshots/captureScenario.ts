import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { updateSettings } from '../browser/pageActions';
import type { PreviewHost } from '../browser/previewHost';
import { LINKED_SETTINGS } from '../sampleData';
import { findAxeViolations, findLayoutProblems } from './audit';
import { applyFontScale } from './fontScale';
import type { Scenario } from './Scenario';

const ANIMATION_MS = 400;
const SYSTEM_BAR_INSETS = { top: 24, bottom: 16 };

/** The large-text variant is last, because `applyFontScale` cannot be undone. */
const VARIANTS = [
  { name: 'dark-412', colorScheme: 'dark', width: 412, height: 915, fontScale: 1 },
  { name: 'light-412', colorScheme: 'light', width: 412, height: 915, fontScale: 1 },
  { name: 'light-360', colorScheme: 'light', width: 360, height: 640, fontScale: 1 },
  { name: 'dark-360', colorScheme: 'dark', width: 360, height: 640, fontScale: 1 },
  { name: 'large-text-360', colorScheme: 'dark', width: 360, height: 640, fontScale: 2 },
] as const;

type Variant = (typeof VARIANTS)[number];

async function applyVariant(page: Page, scenario: Scenario, variant: Variant): Promise<void> {
  const { width, height, colorScheme, fontScale } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(
    scenario.isLandscape
      ? { width: height, height: width }
      : { width, height: height - (scenario.keyboardHeight ?? 0) },
  );
  if (fontScale !== 1) {
    await applyFontScale(page, fontScale);
  }
  await page.waitForTimeout(ANIMATION_MS);
}

async function writeContactSheet(host: PreviewHost, images: Buffer[], path: string): Promise<void> {
  const page = await host.browser.newPage({ viewport: { width: 2000, height: 400 } });
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<body style="margin: 0; padding: 8px; background: #5a6470; display: flex; flex-wrap: wrap;
       gap: 16px; align-items: start">${imageTags.join('')}</body>`,
  );
  await page.screenshot({ path, fullPage: true });
  await page.close();
}

/** Writes each variant, and a sheet of all of them. Returns the accessibility and layout problems. */
export async function captureScenario(
  host: PreviewHost,
  scenario: Scenario,
  outputDirectory: string,
): Promise<string[]> {
  const page = await host.openApp({ feed: 'scripted', ...scenario.query }, { colorScheme: 'dark' });
  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
    await updateSettings(page, scenario.settings ?? LINKED_SETTINGS);
    await scenario.prepare?.(page);

    const images: Buffer[] = [];
    const problems: string[] = [];
    for (const variant of VARIANTS) {
      await applyVariant(page, scenario, variant);
      const path = join(outputDirectory, variant.name, `${scenario.name}.png`);
      images.push(await page.screenshot({ path }));
      const found = await findLayoutProblems(page);
      if (variant.width === 412) {
        found.push(...(await findAxeViolations(page)));
      }
      problems.push(...found.map((problem) => `${variant.name}: ${problem}`));
    }
    await writeContactSheet(host, images, join(outputDirectory, `${scenario.name}.png`));
    return [...new Set(problems)];
  } finally {
    await page.close();
  }
}
