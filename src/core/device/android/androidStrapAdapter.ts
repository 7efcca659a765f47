import { Mutex } from 'async-mutex';
import { toByteArray } from 'base64-js';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

import type { Unsubscribe } from '../../util/state';
import type { ConnectionListener, ScanListener, StrapAdapter } from '../StrapAdapter';

const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';
const MEASUREMENT_CHARACTERISTIC_UUID = '00002a37-0000-1000-8000-00805f9b34fb';
const CONNECTION_TIMEOUT_MS = 10_000;

function startScan(manager: BleManager, { onAdvertisement, onError }: ScanListener): Unsubscribe {
  let isStopped = false;
  manager
    .startDeviceScan(
      [HEART_RATE_SERVICE_UUID],
      { scanMode: ScanMode.LowLatency },
      (error, device) => {
        if (device) {
          const name = device.localName ?? device.name;
          onAdvertisement({ deviceId: device.id, name, rssiDbm: device.rssi });
        } else {
          const isLocationOff = error?.errorCode === BleErrorCode.LocationServicesDisabled;
          onError(isLocationOff ? 'locationOff' : 'scanFailed');
        }
      },
    )
    .catch(() => isStopped || onError('scanFailed'));

  return () => {
    isStopped = true;
    // Rejects only when there is no native client, and so no scan.
    manager.stopDeviceScan().catch(() => undefined);
  };
}

/** Resolves once the device is disconnected: by the strap, by an error or by `signal`. */
async function runConnection(
  manager: BleManager,
  deviceId: string,
  onMeasurement: ConnectionListener['onMeasurement'],
  signal: AbortSignal,
): Promise<void> {
  const abortPromise = new Promise((resolve) => signal.addEventListener('abort', resolve));

  // A disconnection, whatever its cause, ends the monitor with an error.
  function monitorMeasurements(): Promise<void> {
    return new Promise((resolve) => {
      manager.monitorCharacteristicForDevice(
        deviceId,
        HEART_RATE_SERVICE_UUID,
        MEASUREMENT_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) {
            resolve();
          } else if (!signal.aborted) {
            onMeasurement(toByteArray(characteristic?.value ?? ''));
          }
        },
      );
    });
  }

  try {
    // Awaited even after an abort: ble-plx cannot cancel an attempt that it has not yet started.
    await manager.connectToDevice(deviceId, { timeout: CONNECTION_TIMEOUT_MS });
    const discovery = manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    await Promise.race([discovery.then(monitorMeasurements), abortPromise]);
  } finally {
    await manager.cancelDeviceConnection(deviceId);
  }
}

export function createAndroidStrapAdapter(): StrapAdapter {
  // `connectToDevice` first disconnects the device, so a connection waits for the previous to end.
  const connectionMutex = new Mutex();
  let manager: BleManager | undefined;

  /** The native client is created on first use, so it never exists for a skater without a strap. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    async getBluetoothState() {
      const state = await getManager().state();
      if (state === State.Unsupported) {
        return 'unsupported';
      }
      return state === State.PoweredOn ? 'on' : 'off';
    },

    subscribeToBluetoothState(listener) {
      const subscription = getManager().onStateChange(() => listener());
      return () => subscription.remove();
    },

    scan: (listener) => startScan(getManager(), listener),

    connect(deviceId, { onMeasurement, onDisconnect }) {
      const controller = new AbortController();
      const { signal } = controller;

      function reportDisconnect(): void {
        if (!signal.aborted) {
          onDisconnect();
        }
      }

      connectionMutex
        .runExclusive(async () => {
          if (!signal.aborted) {
            await runConnection(getManager(), deviceId, onMeasurement, signal);
          }
        })
        .then(reportDisconnect, reportDisconnect);
      return () => controller.abort();
    },
  };
}
