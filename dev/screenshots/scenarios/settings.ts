import type { Page } from 'playwright-core';

import { openTab, pressButton, skateSession } from '../../browser/pageActions';
import { LINKED_SETTINGS } from '../../sampleData';
import type { Scenario } from '../Scenario';

function createSettingsPath(...buttonNames: RegExp[]) {
  return async (page: Page) => {
    await openTab(page, 'Settings');
    for (const name of buttonNames) {
      await pressButton(page, name);
    }
  };
}

export const settingsScenarios: Scenario[] = [
  { name: 'settings-linked', prepare: createSettingsPath() },
  {
    name: 'settings-unlinked',
    settings: { isFirstRunComplete: true },
    prepare: createSettingsPath(),
  },
  {
    name: 'settings-end',
    async prepare(page) {
      await openTab(page, 'Settings');
      await page.getByRole('button', { name: /About/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-finish-loop', prepare: createSettingsPath(/Finish loop/) },
  {
    name: 'settings-finish-loop-missing',
    settings: { ...LINKED_SETTINGS, finishLoopId: 'removedLoop' },
    prepare: createSettingsPath(),
  },
  {
    name: 'settings-end-session',
    async prepare(page) {
      await skateSession(page, [35_200]);
      await openTab(page, 'Settings');
      await page.getByRole('switch', { name: /Test mode/ }).click();
    },
  },
  { name: 'settings-about', prepare: createSettingsPath(/About/) },
  { name: 'settings-privacy', prepare: createSettingsPath(/About/, /Privacy/) },
  { name: 'settings-licences', prepare: createSettingsPath(/About/, /licences/) },
  { name: 'settings-licence-text', prepare: createSettingsPath(/About/, /licences/, /^Barlow/) },
];
