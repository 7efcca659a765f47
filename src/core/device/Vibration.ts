export interface Vibration {
  /** `patternMs` alternates pause and vibration durations, starting with a pause. */
  vibrate(patternMs: number[]): void;
}
