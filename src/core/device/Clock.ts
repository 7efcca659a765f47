/** Has no effect on a timer that has elapsed or is already cancelled. */
export type CancelTimer = () => void;

export interface Clock {
  /** Epoch ms. Jumps when the device clock is changed. */
  getWallTimeMs(): number;
  /** Ms since an arbitrary origin. Never jumps, and advances while the device sleeps. */
  getMonotonicTimeMs(): number;
  /** Calls `onElapsed` once, also while the app is in the background. */
  startTimer(delayMs: number, onElapsed: () => void): CancelTimer;
}
