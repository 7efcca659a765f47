import { least } from 'd3-array';

import type { Clock } from '../../src/core/device/Clock';

export interface FakeClock extends Clock {
  /** Fires each timer that falls due, in order, and lets the work that it starts finish. */
  advance(durationMs: number): Promise<void>;
  /** Changes the device clock, as the user or the network can. */
  shiftWallTime(offsetMs: number): void;
}

/** `waitForIdle` resolves after all pending promise callbacks have run. */
export function createFakeClock(startMs: number, waitForIdle: () => Promise<void>): FakeClock {
  const timers = new Set<{ dueMs: number; onElapsed(): void }>();
  let wallOffsetMs = startMs;
  let monotonicMs = 0;

  function findDueTimer(limitMs: number) {
    const timer = least(timers, ({ dueMs }) => dueMs);
    return timer && timer.dueMs <= limitMs ? timer : undefined;
  }

  return {
    getWallTimeMs: () => monotonicMs + wallOffsetMs,
    getMonotonicTimeMs: () => monotonicMs,
    startTimer(delayMs, onElapsed) {
      const timer = { dueMs: monotonicMs + delayMs, onElapsed };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(durationMs) {
      const targetMs = monotonicMs + durationMs;
      await waitForIdle();
      for (let timer = findDueTimer(targetMs); timer; timer = findDueTimer(targetMs)) {
        timers.delete(timer);
        monotonicMs = timer.dueMs;
        timer.onElapsed();
        await waitForIdle();
      }
      monotonicMs = targetMs;
    },
    shiftWallTime(offsetMs) {
      wallOffsetMs += offsetMs;
    },
  };
}
