import type { Page } from 'playwright-core';

import type { Settings } from '../../src/models/Settings';

/** One state of one screen. It starts on a new device with the scripted feed and a stopped clock. */
export interface Scenario {
  name: string;
  query?: Record<string, string>;
  /** Defaults to a linked transponder; `{}` is a fresh install. */
  settings?: Partial<Settings>;
  isLandscape?: boolean;
  /** Shortens the window by this many dp, as the on-screen keyboard does. */
  keyboardHeight?: number;
  prepare?(page: Page): Promise<void>;
}
