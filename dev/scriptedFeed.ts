import type { FeedStatus, TimingFeed } from '../src/core/feed/TimingFeed';
import { createEmitter } from '../src/core/util/emitter';
import type { Passing } from '../src/models/Passing';

/** A timing feed that delivers exactly what a test or scenario sends. */
export interface ScriptedFeed extends TimingFeed {
  /** Records the passings, and delivers them to the subscribers unless the feed is offline. */
  send(passings: Passing[]): void;
  setOffline(isOffline: boolean): void;
  getSubscriberCount(): number;
}

export function createScriptedFeed(log: Passing[]): ScriptedFeed {
  const statusChanges = createEmitter<FeedStatus>();
  const subscribers = new Set<{ transponderId: string; onPassing(passing: Passing): void }>();
  let status: FeedStatus = 'connected';

  return {
    subscribeToStatus: statusChanges.subscribe,
    getSubscriberCount: () => subscribers.size,

    subscribe(transponderId, onPassing) {
      const subscriber = { transponderId, onPassing };
      subscribers.add(subscriber);
      statusChanges.emit(status);
      return () => subscribers.delete(subscriber);
    },

    async fetchSince(transponderId, sinceMs) {
      if (status === 'offline') {
        throw new Error('The scripted feed is offline');
      }
      return log.filter(
        (passing) => passing.transponderId === transponderId && passing.timestampMs >= sinceMs,
      );
    },

    send(passings) {
      log.push(...passings);
      for (const { transponderId, onPassing } of status === 'connected' ? subscribers : []) {
        passings.filter((passing) => passing.transponderId === transponderId).forEach(onPassing);
      }
    },

    setOffline(isOffline) {
      status = isOffline ? 'offline' : 'connected';
      statusChanges.emit(status);
    },
  };
}
