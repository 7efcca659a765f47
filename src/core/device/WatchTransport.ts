import type { Unsubscribe } from '../util/state';

/** `outOfRange`: a watch has the app, but is not directly connected. */
export type WatchPresence = 'none' | 'appMissing' | 'outOfRange' | 'nearby';

export function isWatchPaired(presence: WatchPresence | null): presence is 'outOfRange' | 'nearby' {
  return presence === 'outOfRange' || presence === 'nearby';
}

export interface WatchTransport {
  /** Rejects on a phone without Play services or a watch companion app. */
  getPresence(): Promise<WatchPresence>;
  /** Sends to each nearby watch that has the app. Rejects when there is none, or on failure. */
  sendMessage(payload: string): Promise<void>;
  /** Lists the payloads that the native listener has stored and not yet removed, oldest first. */
  listInbox(): Promise<{ id: string; byteCount: number }[]>;
  readInboxEntry(id: string): Promise<string>;
  removeInboxEntry(id: string): Promise<void>;
  /** Fires when a payload has been stored, or the presence may have changed. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Delivers live payloads, which are never stored. */
  subscribeToLiveMessages(listener: (payload: string) => void): Unsubscribe;
}
