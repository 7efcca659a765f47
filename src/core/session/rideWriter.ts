import type { HeartRateSample } from '../../models/HeartRateSample';
import type { RidePassing } from '../../models/Passing';
import type { Ride, RideRecord } from '../../models/Ride';
import type { Lane } from '../../models/RinkLayout';
import type { Clock } from '../device/Clock';
import { insertHeartRateSamples } from '../storage/heartRateTable';
import type { RideStore } from '../storage/rideStore';
import type { RideTransaction } from '../storage/rideTransaction';
import { createWriteQueue } from '../storage/writeQueue';
import type { Store } from '../util/state';
import type { FeedClock } from './feedClock';
import type { PassingBatch } from './feedConnection';
import { dropFuturePassings } from './futurePassings';
import {
  appendPassings,
  completeRide,
  cutAtRideGap,
  finishActiveRide,
  getLastActivityMs,
  selectAcceptedPassings,
} from './rideLifecycle';

interface BatchSource {
  /** Null for the test-mode feed. */
  transponderId: string | null;
  feedClock: FeedClock;
}

export type RideWriter = ReturnType<typeof createRideWriter>;

/** The recorder's writes: each is one transaction, runs in order and is retried until it commits. */
export function createRideWriter(store: Store, rides: RideStore, clock: Clock) {
  const writeQueue = createWriteQueue(store, clock);

  function enqueueWrite<Result>(operation: (transaction: RideTransaction) => Promise<Result>) {
    return writeQueue.enqueue(() => rides.write(operation));
  }

  function updateActiveRide(
    operation: (transaction: RideTransaction, record: RideRecord) => Promise<unknown>,
  ): Promise<void> {
    return enqueueWrite(async (transaction) => {
      const record = transaction.getActiveRide();
      if (record) {
        await operation(transaction, record);
      }
    });
  }

  return {
    isFailing: writeQueue.isFailing,

    startRide: (ride: Ride) =>
      enqueueWrite(async (transaction) => {
        if (!transaction.getActiveRide()) {
          await transaction.saveRide(ride, []);
        }
      }),

    /** Without an active ride, the first accepted passing starts the ride from `createNextRide`. */
    addPassings: (batch: PassingBatch, source: BatchSource, createNextRide: () => Ride) =>
      enqueueWrite(async (transaction) => {
        const { transponderId, feedClock } = source;
        const activeRecord = transaction.getActiveRide();
        const record = activeRecord ?? { ride: createNextRide(), passings: [], laps: [] };
        // The transponder or test mode can change while this write is queued.
        if (record.ride.transponderId !== transponderId) {
          return;
        }
        const plausible = dropFuturePassings(batch, record, feedClock, clock.getWallTimeMs());
        const accepted = await selectAcceptedPassings(transaction, record, plausible);
        const [firstPassing] = accepted;
        if (!firstPassing) {
          return;
        }
        const { receivedAtMs } = batch;
        if (receivedAtMs !== null) {
          accepted.forEach(({ timestampMs }) =>
            feedClock.observePassing(timestampMs, receivedAtMs),
          );
        }
        const startedAt = activeRecord?.ride.startedAt ?? firstPassing.timestampMs;
        await appendPassings(
          transaction,
          { ...record, ride: { ...record.ride, startedAt } },
          accepted,
        );
      }),

    /** Adds what was skated while the process was dead, up to the first 60-minute gap. */
    addRecoveredPassings: (fetched: RidePassing[]) =>
      updateActiveRide(async (transaction, record) => {
        const accepted = await selectAcceptedPassings(transaction, record, fetched);
        await appendPassings(transaction, record, cutAtRideGap(record, accepted));
      }),

    changeLane: (lane: Lane, feedTimeMs: number) =>
      updateActiveRide((transaction, record) => {
        // A lap that has already ended keeps its lane, also when the estimate lags the feed.
        const timestampMs = Math.max(feedTimeMs, getLastActivityMs(record) + 1);
        const laneChanges = [...record.ride.laneChanges, { timestampMs, lane }];
        return transaction.saveRide({ ...record.ride, laneChanges }, record.passings);
      }),

    addHeartRateSamples: (samples: HeartRateSample[]) =>
      updateActiveRide(({ sql }, { ride }) => insertHeartRateSamples(sql, ride.id, samples)),

    finishRide: (feedTimeMs: number) =>
      enqueueWrite((transaction) => finishActiveRide(transaction, feedTimeMs)),

    completeRide: (rideId: string, fetched: RidePassing[]) =>
      enqueueWrite((transaction) => completeRide(transaction, rideId, fetched)),
  };
}
