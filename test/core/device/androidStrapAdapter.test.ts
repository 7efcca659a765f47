import './FakeBlePlxModule';

import { setImmediate as waitForIdle } from 'node:timers/promises';

import { BleErrorCode } from 'react-native-ble-plx';

import { createAndroidStrapAdapter } from '../../../src/core/device/android/androidStrapAdapter';
import { blePlxModule, bleRadio, createNativeError } from './FakeBlePlxModule';

const DEVICE_ID = 'C4:5E:0B:91:7A:21';
const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';

function startScan() {
  const listener = { onAdvertisement: jest.fn(), onError: jest.fn() };
  return { ...listener, stop: createAndroidStrapAdapter().scan(listener) };
}

async function startAttempt(adapter = createAndroidStrapAdapter()) {
  const listener = { onMeasurement: jest.fn(), onDisconnect: jest.fn() };
  const close = adapter.connect(DEVICE_ID, listener);
  await waitForIdle();
  return { ...listener, close, adapter };
}

async function acceptConnection() {
  bleRadio.acceptConnection();
  await waitForIdle();
}

afterEach(async () => {
  bleRadio.disconnect();
  await waitForIdle();
  jest.clearAllMocks();
});

describe('the Bluetooth state', () => {
  it.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Resetting', 'off'],
    ['Unsupported', 'unsupported'],
  ])('maps %s to %s', async (nativeState, expectedState) => {
    blePlxModule.state.mockResolvedValueOnce(nativeState);

    expect(await createAndroidStrapAdapter().getBluetoothState()).toBe(expectedState);
  });

  it('reports changes until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createAndroidStrapAdapter().subscribeToBluetoothState(listener);

    bleRadio.changeState('PoweredOff');
    unsubscribe();
    bleRadio.changeState('PoweredOn');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('a scan', () => {
  it('is filtered by the Heart Rate service, so it continues with the screen off', () => {
    startScan();

    expect(blePlxModule.startDeviceScan).toHaveBeenCalledWith(
      [HEART_RATE_SERVICE_UUID],
      expect.anything(),
    );
  });

  it.each([
    [{ localName: 'Advertised', name: 'Cached' }, 'Advertised'],
    [{ localName: null, name: 'Cached' }, 'Cached'],
  ])('names a device with %j "%s"', (names, name) => {
    const { onAdvertisement } = startScan();

    bleRadio.advertise({ id: DEVICE_ID, rssi: -60, ...names });

    expect(onAdvertisement).toHaveBeenCalledWith({ deviceId: DEVICE_ID, name, rssiDbm: -60 });
  });

  it.each([
    [BleErrorCode.LocationServicesDisabled, 'locationOff'],
    [BleErrorCode.ScanStartFailed, 'scanFailed'],
  ])('reports error code %i as %s', (errorCode, expectedError) => {
    const { onError } = startScan();

    bleRadio.failScan(errorCode);

    expect(onError).toHaveBeenCalledWith(expectedError);
  });

  it('reports a start that is rejected', async () => {
    blePlxModule.startDeviceScan.mockRejectedValueOnce(
      createNativeError(BleErrorCode.BluetoothManagerDestroyed),
    );

    const { onError } = startScan();
    await waitForIdle();

    expect(onError).toHaveBeenCalledWith('scanFailed');
  });

  it('releases the radio and its listener when it is stopped', () => {
    const { onAdvertisement, stop } = startScan();

    stop();
    bleRadio.advertise({ id: DEVICE_ID });

    expect(blePlxModule.stopDeviceScan).toHaveBeenCalled();
    expect(onAdvertisement).not.toHaveBeenCalled();
  });
});

describe('a connection', () => {
  it('monitors the Heart Rate Measurement characteristic', async () => {
    await startAttempt();
    await acceptConnection();

    expect(blePlxModule.monitorCharacteristicForDevice.mock.calls[0]?.slice(0, 3)).toEqual([
      DEVICE_ID,
      HEART_RATE_SERVICE_UUID,
      '00002a37-0000-1000-8000-00805f9b34fb',
    ]);
  });

  it.each([
    ['FpaaAQ==', [0x16, 0x96, 0x9a, 0x01]],
    [null, []],
  ])('decodes the value %j', async (value, expectedBytes) => {
    const { onMeasurement } = await startAttempt();
    await acceptConnection();

    bleRadio.notify(value);

    expect(onMeasurement).toHaveBeenCalledWith(Uint8Array.from(expectedBytes));
  });

  it('reports a failed attempt once', async () => {
    const { onDisconnect } = await startAttempt();

    bleRadio.disconnect();
    await waitForIdle();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('reports a lost strap once', async () => {
    const { onDisconnect } = await startAttempt();
    await acceptConnection();

    bleRadio.disconnect();
    await waitForIdle();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('disconnects a device whose services cannot be discovered', async () => {
    blePlxModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValueOnce(
      createNativeError(BleErrorCode.ServicesDiscoveryFailed),
    );

    const { onDisconnect } = await startAttempt();
    await acceptConnection();

    expect(bleRadio.isConnected()).toBe(false);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('disconnects without calling its listener when it is closed', async () => {
    const { onMeasurement, onDisconnect, close } = await startAttempt();
    await acceptConnection();

    close();
    bleRadio.notify('AJY=');
    await waitForIdle();

    expect(bleRadio.isConnected()).toBe(false);
    expect(onMeasurement).not.toHaveBeenCalled();
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('disconnects when an attempt succeeds after it was closed', async () => {
    const { close } = await startAttempt();

    close();
    await acceptConnection();

    expect(bleRadio.isConnected()).toBe(false);
  });

  it('starts only after the previous attempt has ended', async () => {
    const { adapter, close } = await startAttempt();
    close();

    await startAttempt(adapter);
    expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(1);
    bleRadio.disconnect();
    await waitForIdle();

    expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(2);
  });

  it('never starts when it is closed while it waits', async () => {
    const { adapter } = await startAttempt();
    const { close } = await startAttempt(adapter);

    close();
    bleRadio.disconnect();
    await waitForIdle();

    expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(1);
  });
});
