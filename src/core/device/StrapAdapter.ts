import type { Unsubscribe } from '../util/state';

export interface StrapAdvertisement {
  deviceId: string;
  name: string | null;
  rssi: number | null;
}

export interface StrapAdapter {
  scan(onAdvertisement: (advertisement: StrapAdvertisement) => void): Unsubscribe;
}
