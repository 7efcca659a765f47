import type { DeviceServices } from '../device/DeviceServices';
import type { ScanListener } from '../device/StrapAdapter';
import type { Unsubscribe } from '../util/state';

/** Android rejects a sixth scan within 30 s. One fewer leaves a margin for timer drift. */
const MAX_SCANS_PER_WINDOW = 4;
const SCAN_WINDOW_MS = 30_000;

export interface StrapScanner {
  /** Starts the scan as soon as Android's limit allows, and then calls `onStart`. */
  scan(listener: ScanListener, onStart?: () => void): Unsubscribe;
}

export function createStrapScanner({ clock, strap }: DeviceServices): StrapScanner {
  let recentStartsMs: number[] = [];

  return {
    scan(listener, onStart) {
      const allowedAtMs = (recentStartsMs.at(-MAX_SCANS_PER_WINDOW) ?? -Infinity) + SCAN_WINDOW_MS;
      const delayMs = Math.max(0, allowedAtMs - clock.getMonotonicTimeMs());
      let cancel: Unsubscribe;

      function startScan(): void {
        recentStartsMs = [...recentStartsMs, clock.getMonotonicTimeMs()].slice(
          -MAX_SCANS_PER_WINDOW,
        );
        cancel = strap.scan(listener);
        onStart?.();
      }

      if (delayMs === 0) {
        startScan();
      } else {
        cancel = clock.startTimer(delayMs, startScan);
      }
      return () => cancel();
    },
  };
}
