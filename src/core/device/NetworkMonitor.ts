import type { Unsubscribe } from '../util/state';

export interface NetworkMonitor {
  /** Reports each change of connectivity. May also report the current value on subscription. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
