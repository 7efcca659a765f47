import type { Clock } from '../../src/core/device/Clock';
import type {
  BluetoothState,
  ScanError,
  StrapAdapter,
  StrapAdvertisement,
} from '../../src/core/device/StrapAdapter';
import { createEmitter } from '../../src/core/util/emitter';
import type { Unsubscribe } from '../../src/core/util/state';
import { createTimer } from '../../src/core/util/timer';

const STRAP = { deviceId: 'C4:5E:0B:91:7A:21', name: 'Chest strap 7A21', rssiDbm: -52 };
const PACKET_INTERVAL_MS = 1000;
const SCAN_LIMIT = { startCount: 5, windowMs: 30_000 };
const CONTACT_AND_RR_INTERVAL_FLAGS = 0x16;

/** The settings of a skater who has paired the fake strap. */
export const PAIRED_STRAP_SETTINGS = {
  hrSource: 'strap',
  strapDeviceId: STRAP.deviceId,
  strapName: STRAP.name,
} as const;

/** A Heart Rate Measurement with an 8-bit bpm and one RR interval, in units of 1/1024 s. */
function encodeMeasurement(bpm: number): number[] {
  const rrInterval = Math.round((60 * 1024) / bpm);
  return [CONTACT_AND_RR_INTERVAL_FLAGS, bpm, rrInterval % 256, Math.floor(rrInterval / 256)];
}

/** Android's Bluetooth stack with one strap, which advertises or notifies once a second. */
export function createFakeStrapAdapter({ clock, bpm }: { clock: Clock; bpm: number | null }) {
  const bluetoothChanges = createEmitter();
  let bluetoothState: BluetoothState = 'on';
  const state = {
    /** Null while the strap is out of range. */
    bpm,
    /** Sent in place of the encoded `bpm`. */
    payload: null as number[] | null,
    /** The connection stays open and carries no packets. */
    isSilent: false,
    /** A connection by address fails while this is false. A scan that sees the strap sets it. */
    isAddressCached: true,
    /** Other skaters' straps, which advertise and refuse a connection. */
    otherStraps: [] as StrapAdvertisement[],
    scanError: null as ScanError | null,
    scanStartsMs: [] as number[],
    throttledScanCount: 0,
    connectionAttemptsMs: [] as number[],
    openScanCount: 0,
    openConnectionCount: 0,
  };

  /** Calls `onTick` at once and every second, until it returns false or the result is called. */
  function startOperation(
    counterName: 'openScanCount' | 'openConnectionCount',
    onTick: () => boolean,
  ): Unsubscribe {
    const timer = createTimer(clock);
    let isOpen = true;

    function close(): void {
      state[counterName] -= Number(isOpen);
      isOpen = false;
      timer.cancel();
    }

    function runTick(): void {
      timer.start(PACKET_INTERVAL_MS, runTick);
      if (!onTick()) {
        close();
      }
    }

    state[counterName] += 1;
    timer.start(0, runTick);
    return close;
  }

  const adapter: StrapAdapter = {
    getBluetoothState: async () => bluetoothState,
    subscribeToBluetoothState: bluetoothChanges.subscribe,

    scan({ onAdvertisement, onError }) {
      const nowMs = clock.getMonotonicTimeMs();
      const oldestStartMs = state.scanStartsMs.at(-SCAN_LIMIT.startCount) ?? -Infinity;
      const isThrottled = nowMs - oldestStartMs <= SCAN_LIMIT.windowMs;
      state.scanStartsMs.push(nowMs);
      state.throttledScanCount += Number(isThrottled);

      return startOperation('openScanCount', () => {
        const error = isThrottled ? 'scanFailed' : state.scanError;
        if (error) {
          onError(error);
          return false;
        }
        state.otherStraps.forEach((strap) => onAdvertisement(strap));
        if (state.bpm !== null) {
          state.isAddressCached = true;
          onAdvertisement(STRAP);
        }
        return true;
      });
    },

    connect(deviceId, { onMeasurement, onDisconnect }) {
      state.connectionAttemptsMs.push(clock.getMonotonicTimeMs());
      const isKnown = deviceId === STRAP.deviceId && state.isAddressCached;

      return startOperation('openConnectionCount', () => {
        if (!isKnown || bluetoothState !== 'on' || state.bpm === null) {
          onDisconnect();
          return false;
        }
        if (!state.isSilent) {
          onMeasurement(Uint8Array.from(state.payload ?? encodeMeasurement(state.bpm)));
        }
        return true;
      });
    },
  };

  return {
    ...adapter,
    state,
    setBluetoothState(value: BluetoothState) {
      bluetoothState = value;
      bluetoothChanges.emit();
    },
  };
}
