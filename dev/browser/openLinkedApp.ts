import type { Page } from 'playwright-core';

import { LINKED_SETTINGS } from '../sampleData';
import { updateSettings } from './pageActions';
import type { PreviewHost } from './previewHost';

/** Opens the app on the scripted feed, with a linked transponder. */
export async function openLinkedApp(
  host: PreviewHost,
  query: Record<string, string> = {},
): Promise<Page> {
  const page = await host.openApp({ feed: 'scripted', ...query });
  await updateSettings(page, LINKED_SETTINGS);
  return page;
}
