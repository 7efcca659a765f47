import type { DeviceServices } from '../device/DeviceServices';
import type { ConnectionListener } from '../device/StrapAdapter';
import type { Unsubscribe } from '../util/state';
import { createTimer } from '../util/timer';
import type { StrapScanner } from './strapScanner';

const RETRY_DELAY_MS = 5000;
const SCAN_INTERVAL_MS = 30_000;
/** A connection that carries no packet for this long is replaced. */
const SILENCE_TIMEOUT_MS = 15_000;

/** Connects to `deviceId`, and again after each `onDisconnect`, until the result is called. */
export function openStrapConnection(
  { clock, strap }: DeviceServices,
  scanner: StrapScanner,
  deviceId: string,
  listener: ConnectionListener,
): Unsubscribe {
  const timer = createTimer(clock);
  /** Cancels the connection or the scan; the two never overlap. */
  let cancelOperation: Unsubscribe | undefined;
  let lastScanMs = -Infinity;

  function cancelPending(): void {
    timer.cancel();
    cancelOperation?.();
    cancelOperation = undefined;
  }

  function connectStrap(): void {
    cancelPending();
    timer.start(SILENCE_TIMEOUT_MS, scheduleRetry);
    cancelOperation = strap.connect(deviceId, {
      onMeasurement(payload) {
        timer.start(SILENCE_TIMEOUT_MS, scheduleRetry);
        listener.onMeasurement(payload);
      },
      onDisconnect: scheduleRetry,
    });
  }

  /** After a reboot or a Bluetooth toggle, Android connects only to an address that a scan has seen. */
  function scanForStrap(): void {
    lastScanMs = clock.getMonotonicTimeMs();
    cancelOperation = scanner.scan({
      onAdvertisement: (found) => found.deviceId === deviceId && connectStrap(),
      // The retry goes ahead without the scan.
      onError: () => undefined,
    });
  }

  function scheduleRetry(): void {
    cancelPending();
    timer.start(RETRY_DELAY_MS, connectStrap);
    if (clock.getMonotonicTimeMs() - lastScanMs >= SCAN_INTERVAL_MS) {
      scanForStrap();
    }
    listener.onDisconnect();
  }

  connectStrap();
  return cancelPending;
}
