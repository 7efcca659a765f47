import type { Clock } from '../device/Clock';

/** Estimates the feed's time from the monotonic clock, so a changed device clock has no effect. */
export interface FeedClock {
  getTimeMs(): number;
  /** True once a live passing has been observed. Until then the clocks are taken to agree. */
  isSynchronised(): boolean;
  /** `receivedAtMs` is monotonic time. */
  observePassing(timestampMs: number, receivedAtMs: number): void;
}

export function createFeedClock(clock: Clock): FeedClock {
  const assumedOffsetMs = clock.getMonotonicTimeMs() - clock.getWallTimeMs();
  let observedOffsetMs: number | null = null;
  return {
    getTimeMs: () => Math.round(clock.getMonotonicTimeMs() - (observedOffsetMs ?? assumedOffsetMs)),
    isSynchronised: () => observedOffsetMs !== null,
    observePassing(timestampMs, receivedAtMs) {
      // The smallest offset belongs to the passing that was delayed least.
      observedOffsetMs = Math.min(observedOffsetMs ?? Infinity, receivedAtMs - timestampMs);
    },
  };
}
