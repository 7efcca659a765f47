import type { Passing } from '../../models/Passing';
import type { Clock } from '../device/Clock';
import { computeRetryDelayMs } from '../feed/backoff';
import type { FeedStatus, TimingFeed } from '../feed/TimingFeed';
import type { Unsubscribe } from '../util/state';
import { createTimer } from '../util/timer';

export interface PassingBatch {
  passings: Passing[];
  /** Monotonic time for live passings; null for a backfill. */
  receivedAtMs: number | null;
}

interface FeedConnectionOptions {
  feed: TimingFeed;
  transponderId: string;
  clock: Clock;
  /** Returns the timestamp from which passings are missing if the connection drops now. */
  getResumeMs(): number;
  onBatch(batch: PassingBatch): void;
  onStatus(status: FeedStatus): void;
}

/** Subscribes to the feed, and backfills each time that the subscription connects. */
export function openFeedConnection(options: FeedConnectionOptions): Unsubscribe {
  const { feed, transponderId, clock, getResumeMs, onBatch, onStatus } = options;
  const retryTimer = createTimer(clock);
  let livePassings: Passing[] = [];
  let missingSinceMs: number | null = getResumeMs();
  /** Rises with each status change and on close, which outdates a backfill in progress. */
  let generation = 0;

  function flushLivePassings(): void {
    if (livePassings.length > 0) {
      onBatch({ passings: livePassings, receivedAtMs: clock.getMonotonicTimeMs() });
      livePassings = [];
    }
  }

  function backfillPassings(sinceMs: number, failureCount: number): void {
    const requestGeneration = generation;
    feed.fetchSince(transponderId, sinceMs).then(
      (passings) => {
        if (requestGeneration === generation) {
          missingSinceMs = null;
          onBatch({ passings, receivedAtMs: null });
          onStatus('connected');
        }
      },
      (error: unknown) => {
        if (requestGeneration === generation) {
          const delayMs = computeRetryDelayMs(failureCount + 1, error, clock.getWallTimeMs());
          retryTimer.start(delayMs, () => backfillPassings(sinceMs, failureCount + 1));
          onStatus('offline');
        }
      },
    );
  }

  function cancelBackfill(): void {
    generation += 1;
    retryTimer.cancel();
  }

  const unsubscribeFromStatus = feed.subscribeToStatus((status) => {
    cancelBackfill();
    missingSinceMs ??= getResumeMs();
    if (status === 'connected') {
      backfillPassings(missingSinceMs, 0);
    } else {
      onStatus('offline');
    }
  });

  const unsubscribeFromPassings = feed.subscribe(transponderId, (passing) => {
    // The passings of one reply arrive in one tick and become one batch.
    livePassings.push(passing);
    Promise.resolve().then(flushLivePassings);
  });

  return () => {
    unsubscribeFromStatus();
    unsubscribeFromPassings();
    cancelBackfill();
    flushLivePassings();
  };
}
