import { sort } from 'd3-array';

import type { StrapAdvertisement } from '../device/StrapAdapter';

const SIGNAL_LEVELS = ['strong', 'fair', 'weak'] as const;
const MIN_STRONG_RSSI_DBM = -65;
const MIN_FAIR_RSSI_DBM = -80;

export type SignalLevel = (typeof SIGNAL_LEVELS)[number];

export interface DiscoveredStrap {
  deviceId: string;
  name: string | null;
  signalLevel: SignalLevel;
}

function getSignalLevel(rssiDbm: number | null): SignalLevel {
  if (rssiDbm === null || rssiDbm < MIN_FAIR_RSSI_DBM) {
    return 'weak';
  }
  return rssiDbm < MIN_STRONG_RSSI_DBM ? 'fair' : 'strong';
}

function getSignalRank({ signalLevel }: DiscoveredStrap): number {
  return SIGNAL_LEVELS.indexOf(signalLevel);
}

/**
 * Returns the straps, strongest first. Each keeps its strongest level so far, so the order settles
 * although RSSI fluctuates. The name is absent from some of a strap's advertisements.
 */
export function addAdvertisement(
  straps: DiscoveredStrap[],
  { deviceId, name, rssiDbm }: StrapAdvertisement,
): DiscoveredStrap[] {
  const previous = straps.find((strap) => strap.deviceId === deviceId);
  const current = {
    deviceId,
    name: name?.trim() || (previous?.name ?? null),
    signalLevel: getSignalLevel(rssiDbm),
  };
  if (previous && getSignalRank(previous) < getSignalRank(current)) {
    current.signalLevel = previous.signalLevel;
  }
  const updated = previous
    ? straps.map((strap) => (strap === previous ? current : strap))
    : [...straps, current];
  return sort(updated, getSignalRank);
}
