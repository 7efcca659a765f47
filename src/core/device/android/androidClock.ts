import { subscribeToForeground } from '../../util/foreground';
import type { AppStateMonitor } from '../AppStateMonitor';
import type { Clock } from '../Clock';
import NativeClock from '../specs/NativeClock';

export function createAndroidClock(appState: AppStateMonitor): Clock {
  const pendingTimers = new Map<number, { deadlineMs: number; onElapsed: () => void }>();
  let latestTimerId = 0;

  NativeClock.onTimerElapsed((timerId) => {
    const timer = pendingTimers.get(timerId);
    pendingTimers.delete(timerId);
    timer?.onElapsed();
  });

  // Without a session there is no wake lock, and a native timer does not count deep sleep.
  subscribeToForeground(appState, () => {
    const nowMs = NativeClock.getElapsedRealtimeMs();
    pendingTimers.forEach(({ deadlineMs }, timerId) => {
      NativeClock.startTimer(timerId, Math.max(0, deadlineMs - nowMs));
    });
  });

  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => NativeClock.getElapsedRealtimeMs(),
    startTimer(delayMs, onElapsed) {
      latestTimerId += 1;
      const timerId = latestTimerId;
      pendingTimers.set(timerId, {
        deadlineMs: NativeClock.getElapsedRealtimeMs() + delayMs,
        onElapsed,
      });
      NativeClock.startTimer(timerId, Math.ceil(delayMs));
      return () => {
        pendingTimers.delete(timerId);
        NativeClock.cancelTimer(timerId);
      };
    },
  };
}
