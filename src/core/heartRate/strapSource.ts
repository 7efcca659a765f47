import type { SessionContext } from '../runtime';
import { isSessionRunning } from '../session/recorder';
import { createEmitter } from '../util/emitter';
import type { State, Unsubscribe } from '../util/state';
import { createTimer } from '../util/timer';
import type { BluetoothAccess } from './bluetoothAccess';
import { parseMeasurementBpm } from './measurement';
import { createReadingState, type HeartRateReading, type NoReadingStatus } from './reading';
import { openStrapConnection } from './strapConnection';
import type { StrapScanner } from './strapScanner';

const MAX_READING_AGE_MS = 5000;

export interface StrapSource {
  reading: State<HeartRateReading>;
  launch(): void;
  /** Connects to a strap that is being paired. The connection stays open when the strap is saved. */
  setCandidate(deviceId: string | null): void;
  /** Fires for each usable measurement, also when it repeats the previous bpm. */
  subscribeToBpm(listener: (bpm: number) => void): Unsubscribe;
}

/** Keeps the strap connected while the app is in the foreground or a session is running. */
export function createStrapSource(
  { store, services, settings, recorder }: SessionContext,
  bluetooth: BluetoothAccess,
  scanner: StrapScanner,
): StrapSource {
  const { appState, clock } = services;
  const reading = createReadingState(store, 'off');
  const measurements = createEmitter<number>();
  const expiryTimer = createTimer(clock);
  let candidateId: string | null = null;
  let connection: { deviceId: string; close: Unsubscribe } | null = null;

  function clearReading(status: NoReadingStatus): void {
    expiryTimer.cancel();
    reading.set({ status });
  }

  function handleMeasurement(payload: Uint8Array): void {
    const bpm = parseMeasurementBpm(payload);
    if (bpm !== null) {
      expiryTimer.start(MAX_READING_AGE_MS, () => clearReading('noPulse'));
      reading.set({ status: 'live', bpm });
      measurements.emit(bpm);
    } else if (reading.get().status !== 'live') {
      clearReading('noPulse');
    }
  }

  /** Returns the strap to connect to, or the reason not to connect. */
  function selectTarget(): { deviceId: string } | NoReadingStatus {
    const { hrSource, strapDeviceId } = settings.get();
    const deviceId = candidateId ?? strapDeviceId;
    const isSelected = candidateId !== null || hrSource === 'strap';
    const access = bluetooth.status.get();
    if (!isSelected || !(appState.isForeground() || isSessionRunning(recorder.phase.get()))) {
      return 'off';
    }
    if (deviceId === null) {
      return 'unpaired';
    }
    if (access === 'ready') {
      return { deviceId };
    }
    return access === 'unknown' ? 'connecting' : access;
  }

  function updateConnection(): void {
    const target = selectTarget();
    if (typeof target === 'string') {
      connection?.close();
      connection = null;
      clearReading(target);
    } else if (target.deviceId !== connection?.deviceId) {
      connection?.close();
      const close = openStrapConnection(services, scanner, target.deviceId, {
        onMeasurement: handleMeasurement,
        onDisconnect: () => clearReading('reconnecting'),
      });
      connection = { ...target, close };
      clearReading('connecting');
    }
  }

  /** The permission can change in the system's settings, which reports nothing to the app. */
  function refreshAccess(): void {
    if (settings.get().hrSource === 'strap' || bluetooth.status.get() !== 'unknown') {
      bluetooth.refresh();
    }
    updateConnection();
  }

  return {
    reading,
    subscribeToBpm: measurements.subscribe,
    setCandidate(deviceId) {
      candidateId = deviceId;
      updateConnection();
    },
    launch() {
      settings.subscribe(refreshAccess);
      appState.subscribe(refreshAccess);
      bluetooth.status.subscribe(updateConnection);
      recorder.phase.subscribe(updateConnection);
      refreshAccess();
    },
  };
}
