export interface Display {
  setKeepScreenOn(isEnabled: boolean): void;
  /** Hides the system bars, and lets the screen follow the orientation sensor. */
  setFullscreen(isEnabled: boolean): void;
}
