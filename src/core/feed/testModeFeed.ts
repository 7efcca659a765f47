import type { RidePassing } from '../../models/Passing';
import type { Clock } from '../device/Clock';
import { createEmitter } from '../util/emitter';
import { createTimer } from '../util/timer';
import type { FeedStatus, TimingFeed } from './TimingFeed';

/** Delivers each of `passings`, which are in time order, when `getTimeMs` reaches its timestamp. */
export function createTestModeFeed(
  passings: RidePassing[],
  clock: Clock,
  getTimeMs: () => number,
): TimingFeed {
  const statusChanges = createEmitter<FeedStatus>();
  return {
    subscribeToStatus: statusChanges.subscribe,

    subscribe(transponderId, onPassing) {
      const timer = createTimer(clock);

      function schedulePassing(index: number): void {
        const passing = passings[index];
        if (passing) {
          timer.start(passing.timestampMs - getTimeMs(), () => {
            schedulePassing(index + 1);
            onPassing({ ...passing, transponderId });
          });
        }
      }

      schedulePassing(passings.findIndex(({ timestampMs }) => timestampMs > getTimeMs()));
      statusChanges.emit('connected');
      return timer.cancel;
    },

    async fetchSince(transponderId, sinceMs) {
      return passings
        .filter(({ timestampMs }) => timestampMs >= sinceMs && timestampMs <= getTimeMs())
        .map((passing) => ({ ...passing, transponderId }));
    },
  };
}
