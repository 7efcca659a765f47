import type { Passing } from '../../models/Passing';
import type { Unsubscribe } from '../util/state';

export type FeedStatus = 'connected' | 'offline';

export interface TimingFeed {
  /** Delivers the passings that arrive from now on. Reconnects by itself, but does not backfill. */
  subscribe(transponderId: string, onPassing: (passing: Passing) => void): Unsubscribe;
  /** Resolves with every passing at or after `timestampMs`. Rejects when the feed is unreachable. */
  fetchSince(transponderId: string, timestampMs: number): Promise<Passing[]>;
  /** Reports a subscription's first status and each change. */
  subscribeToStatus(listener: (status: FeedStatus) => void): Unsubscribe;
}
