import type { CancelTimer, Clock } from '../device/Clock';

export interface Timer {
  /** Replaces the pending timeout, if there is one. */
  start(delayMs: number, onElapsed: () => void): void;
  cancel(): void;
}

export function createTimer(clock: Clock): Timer {
  let cancelPending: CancelTimer | undefined;
  return {
    start(delayMs, onElapsed) {
      cancelPending?.();
      cancelPending = clock.startTimer(Math.max(0, delayMs), onElapsed);
    },
    cancel: () => cancelPending?.(),
  };
}
