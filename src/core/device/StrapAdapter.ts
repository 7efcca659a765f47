import type { Unsubscribe } from '../util/state';

export type BluetoothState = 'on' | 'off' | 'unsupported';

/** `locationOff`: Android 11 and earlier scan only while location services are on. */
export type ScanError = 'locationOff' | 'scanFailed';

export interface StrapAdvertisement {
  deviceId: string;
  name: string | null;
  rssiDbm: number | null;
}

export interface ScanListener {
  onAdvertisement(advertisement: StrapAdvertisement): void;
  /** The scan delivers nothing after an error. */
  onError(error: ScanError): void;
}

export interface ConnectionListener {
  /** `payload` is the value of the Heart Rate Measurement characteristic (0x2A37). */
  onMeasurement(payload: Uint8Array): void;
  /** The attempt failed or the connection ended. Fires at most once. */
  onDisconnect(): void;
}

/** No listener is called synchronously, or after its `Unsubscribe`. */
export interface StrapAdapter {
  getBluetoothState(): Promise<BluetoothState>;
  subscribeToBluetoothState(listener: () => void): Unsubscribe;
  /** Scans for devices that advertise the Heart Rate service. Run one scan at a time. */
  scan(listener: ScanListener): Unsubscribe;
  /** Makes one connection attempt. The result cancels the attempt or closes the connection. */
  connect(deviceId: string, listener: ConnectionListener): Unsubscribe;
}
