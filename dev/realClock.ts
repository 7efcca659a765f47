import type { Clock } from '../src/core/device/Clock';

/** The clock of a browser or of Node, neither of which suspends timers as Android does. */
export const realClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(delayMs, onElapsed) {
    const timeout = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timeout);
  },
};
