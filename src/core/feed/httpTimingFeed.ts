import type { Passing } from '../../models/Passing';
import type { Clock } from '../device/Clock';
import type { NetworkMonitor } from '../device/NetworkMonitor';
import { createEmitter } from '../util/emitter';
import type { Unsubscribe } from '../util/state';
import { createTimer } from '../util/timer';
import { computeRetryDelayMs } from './backoff';
import { type FeedReply, parseFeedReply } from './feedReply';
import { type PendingRequest, sendGetRequest } from './httpRequest';
import type { FeedStatus, TimingFeed } from './TimingFeed';

/** Limits the request rate against a server that answers at once although it has nothing new. */
const MIN_IDLE_POLL_INTERVAL_MS = 500;

interface HttpTimingFeedOptions {
  baseUrl: string;
  clock: Clock;
  network: NetworkMonitor;
}

export function createHttpTimingFeed({
  baseUrl,
  clock,
  network,
}: HttpTimingFeedOptions): TimingFeed {
  const statusChanges = createEmitter<FeedStatus>();

  function requestPassings(parameters: Record<string, string>): PendingRequest {
    const query = new URLSearchParams(parameters).toString();
    return sendGetRequest(`${baseUrl.replace(/\/$/, '')}/passings?${query}`, clock);
  }

  function subscribe(transponderId: string, onPassing: (passing: Passing) => void): Unsubscribe {
    const pollTimer = createTimer(clock);
    let currentRequest: PendingRequest | null = null;
    let status: FeedStatus | null = null;
    let failureCount = 0;
    let previousPassingIds = new Set<string>();

    function setStatus(nextStatus: FeedStatus): void {
      if (nextStatus !== status) {
        status = nextStatus;
        statusChanges.emit(nextStatus);
      }
    }

    function cancelPoll(): void {
      pollTimer.cancel();
      currentRequest?.abort();
      currentRequest = null;
    }

    function handleFailure(error: unknown): void {
      failureCount += 1;
      const delayMs = computeRetryDelayMs(failureCount, error, clock.getWallTimeMs());
      pollTimer.start(delayMs, () => sendPoll(null));
      setStatus('offline');
    }

    function handleReply(reply: FeedReply, isFirstReply: boolean, sentAtMs: number): void {
      const passingIds = reply.passings.map((passing) => passing.passingId);
      const hasNewPassings = passingIds.some((passingId) => !previousPassingIds.has(passingId));
      previousPassingIds = new Set(passingIds);
      if (isFirstReply || hasNewPassings) {
        sendPoll(reply.cursor);
      } else {
        const delayMs = sentAtMs + MIN_IDLE_POLL_INTERVAL_MS - clock.getMonotonicTimeMs();
        pollTimer.start(delayMs, () => sendPoll(reply.cursor));
      }
      // A server that hands out cursors but fails every poll must not reset the backoff.
      if (!isFirstReply) {
        failureCount = 0;
      }
      setStatus('connected');
      reply.passings.forEach(onPassing);
    }

    function sendPoll(cursor: string | null): void {
      const sentAtMs = clock.getMonotonicTimeMs();
      const request = requestPassings(
        cursor === null ? { transponderId } : { transponderId, cursor },
      );
      currentRequest = request;
      request.body
        .then((body) => parseFeedReply(body, transponderId))
        .then(
          (reply) => request === currentRequest && handleReply(reply, cursor === null, sentAtMs),
          (error: unknown) => request === currentRequest && handleFailure(error),
        );
    }

    // Precedes the subscription, whose listener can run at once and must be able to cancel it.
    sendPoll(null);
    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      if (!isConnected) {
        cancelPoll();
        handleFailure(new Error('The device has no network connection'));
      } else if (status === 'offline') {
        cancelPoll();
        failureCount = 0;
        sendPoll(null);
      }
    });

    return () => {
      unsubscribeFromNetwork();
      cancelPoll();
    };
  }

  return {
    subscribe,
    subscribeToStatus: statusChanges.subscribe,
    async fetchSince(transponderId, timestampMs) {
      const request = requestPassings({ transponderId, sinceMs: String(Math.floor(timestampMs)) });
      return parseFeedReply(await request.body, transponderId).passings;
    },
  };
}
