/**
 * Import before react-native-ble-plx. Registers a fake of its Android module, modelled on
 * BlePlxModule.java and BleModule.java of version 3.5.1. The library's JavaScript runs unchanged.
 */
import { DeviceEventEmitter, NativeModules } from 'react-native';

interface PendingCall {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

const OPERATION_CANCELLED = 2;
const DEVICE_DISCONNECTED = 201;
const DEVICE_NOT_CONNECTED = 205;

export function createNativeError(errorCode: number): Error {
  return new Error(JSON.stringify({ errorCode }));
}

let attempt: (PendingCall & { id: string }) | null = null;
let monitor: (PendingCall & { transactionId: string }) | null = null;
let isConnected = false;

function endConnection(errorCode: number): void {
  attempt?.reject(createNativeError(errorCode));
  monitor?.reject(createNativeError(errorCode));
  attempt = null;
  monitor = null;
  isConnected = false;
}

export const blePlxModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener() {},
  removeListeners() {},
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => null),
  stopDeviceScan: jest.fn(async () => null),
  isDeviceConnected: async () => isConnected,
  connectToDevice: jest.fn(
    (id: string) => new Promise((resolve, reject) => (attempt = { id, resolve, reject })),
  ),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id: string) => ({ id })),
  servicesForDevice: async () => [],
  monitorCharacteristicForDevice: jest.fn(
    (_id: string, _serviceUuid: string, _characteristicUuid: string, transactionId: string) =>
      new Promise((resolve, reject) => (monitor = { transactionId, resolve, reject })),
  ),
  async cancelDeviceConnection(id: string) {
    if (!attempt) {
      throw createNativeError(DEVICE_NOT_CONNECTED);
    }
    endConnection(OPERATION_CANCELLED);
    return { id };
  },
};

/** What the radio and the strap do. */
export const bleRadio = {
  isConnected: () => isConnected,
  acceptConnection() {
    isConnected = true;
    attempt!.resolve({ id: attempt!.id });
  },
  /** Fails the attempt, or drops the connection. */
  disconnect: () => endConnection(DEVICE_DISCONNECTED),
  notify: (value: string | null) =>
    DeviceEventEmitter.emit('ReadEvent', [null, { value }, monitor?.transactionId]),
  advertise: (device: object) => DeviceEventEmitter.emit('ScanEvent', [null, device]),
  failScan: (errorCode: number) =>
    DeviceEventEmitter.emit('ScanEvent', [createNativeError(errorCode).message, null]),
  changeState: (state: string) => DeviceEventEmitter.emit('StateChangeEvent', state),
};

NativeModules.BlePlx = blePlxModule;
