import type { Settings } from '../../models/Settings';

export interface Display {
  /** Themes what the system draws for the app, such as the navigation bar. */
  setColorScheme(scheme: Settings['theme']): void;
  setKeepScreenOn(isEnabled: boolean): void;
  /** Hides the system bars, and lets the screen follow the orientation sensor. */
  setFullscreen(isEnabled: boolean): void;
}
