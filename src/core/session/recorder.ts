import type { HeartRateSample } from '../../models/HeartRateSample';
import type { Ride, RideRecord } from '../../models/Ride';
import type { Settings } from '../../models/Settings';
import type { FeedStatus } from '../feed/TimingFeed';
import type { CoreContext } from '../runtime';
import { createState, type State, type Unsubscribe } from '../util/state';
import { createFeedClock } from './feedClock';
import { openFeedConnection } from './feedConnection';
import { createHeartRateBuffer } from './heartRateBuffer';
import { backfillIncompleteRides, backfillRide, type RideOutcome } from './rideCompletion';
import { createRideFeed, fetchRidePassings } from './rideFeed';
import { createRide, getExpiryMs } from './rideLifecycle';
import { createRideWriter } from './rideWriter';

/**
 * - `ready`: no session yet; in the foreground with a transponder, the first passing starts one.
 * - `recovering`: a ride was active at launch, and its missed passings are being fetched.
 * - `stopped`: no session, and only `start` or a new transponder leads to one.
 */
export type SessionPhase =
  'launching' | 'ready' | 'recovering' | 'recording' | 'stopping' | 'stopped';

export function isSessionRunning(phase: SessionPhase): boolean {
  return phase === 'recovering' || phase === 'recording' || phase === 'stopping';
}

export interface StopResult {
  rideId: string;
  outcome: RideOutcome;
}

export interface Recorder {
  phase: State<SessionPhase>;
  /** Null without a subscription, and until its first reply. */
  feedStatus: State<FeedStatus | null>;
  isSaveFailing: State<boolean>;
  /** Call once, after storage is open. Resumes or finishes a ride that was left active. */
  launch(): void;
  /** Has no effect during a session, or with neither a transponder nor test mode. */
  start(): void;
  /** Resolves once the ride is stored; with null when no session was running. */
  stop(): Promise<StopResult | null>;
  /** The estimate of the feed's clock during a session, otherwise the device clock. */
  getFeedTimeMs(): number;
  /** Stores the sample with the active ride. Has no effect unless the phase is `recording`. */
  addHeartRateSample(sample: HeartRateSample): void;
}

export function createRecorder(context: CoreContext): Recorder {
  const { store, services, rink, settings, rides } = context;
  const { clock, appState, network } = services;
  const phase = createState<SessionPhase>(store, 'launching');
  const feedStatus = createState<FeedStatus | null>(store, null);
  const writer = createRideWriter(store, rides, clock);
  const heartRateBuffer = createHeartRateBuffer(clock, writer.addHeartRateSamples);
  let feedClock = createFeedClock(clock);
  let closeConnection: Unsubscribe | null = null;
  let pendingStop: Promise<StopResult | null> | null = null;

  function getActiveRecord(): RideRecord | null {
    const record = rides.sessionRecord.get();
    return record?.ride.state === 'active' ? record : null;
  }

  function getFeedTimeMs(): number {
    return isSessionRunning(phase.get()) ? feedClock.getTimeMs() : clock.getWallTimeMs();
  }

  function createNextRide(): Ride {
    return createRide(settings.get(), rink.layout, feedClock.getTimeMs());
  }

  function disconnectFeed(): void {
    closeConnection?.();
    closeConnection = null;
    feedStatus.set(null);
  }

  /** `ride` is the active ride, or the one that the first passing starts. */
  function connectFeed(ride: Ride): void {
    const rideFeed = createRideFeed(ride, services);
    const connectionClock = feedClock;
    closeConnection =
      rideFeed &&
      openFeedConnection({
        ...rideFeed,
        clock,
        getResumeMs: () => getActiveRecord()?.passings.at(-1)?.timestampMs ?? ride.startedAt,
        onBatch: (batch) => writer.addPassings(batch, connectionClock, ride),
        onStatus: feedStatus.set,
      });
  }

  function updateListening(): void {
    if (phase.get() !== 'ready') {
      return;
    }
    disconnectFeed();
    const { transponderId, testMode } = settings.get();
    if (transponderId !== null && !testMode && appState.isForeground()) {
      feedClock = createFeedClock(clock);
      connectFeed(createNextRide());
    }
  }

  function start(): void {
    const { transponderId, testMode } = settings.get();
    if (!['ready', 'stopped'].includes(phase.get()) || (transponderId === null && !testMode)) {
      return;
    }
    disconnectFeed();
    feedClock = createFeedClock(clock);
    const ride = createNextRide();
    writer.startRide(ride);
    phase.set('recording');
    connectFeed(ride);
  }

  async function finishSession(nextPhase: SessionPhase): Promise<StopResult | null> {
    const isOffline = feedStatus.get() === 'offline';
    phase.set('stopping');
    disconnectFeed();
    heartRateBuffer.flush();
    const ride = await writer.finishRide(feedClock.getTimeMs());
    const backfill = ride && backfillRide(context, writer, ride);
    // A feed that is known to be offline would keep the skater waiting for its timeout.
    const outcome = isOffline ? 'incomplete' : await backfill;
    phase.set(nextPhase);
    updateListening();
    return ride && outcome && { rideId: ride.id, outcome };
  }

  async function stop(): Promise<StopResult | null> {
    if (['recovering', 'recording'].includes(phase.get())) {
      pendingStop = finishSession('stopped');
    }
    return phase.get() === 'stopping' ? pendingStop : null;
  }

  async function recoverRide({ ride }: RideRecord): Promise<void> {
    phase.set('recovering');
    const fetched = await fetchRidePassings(ride, services);
    if (fetched && phase.get() === 'recovering') {
      await writer.addRecoveredPassings(fetched);
    }
    const record = getActiveRecord();
    if (!record || phase.get() !== 'recovering') {
      return;
    }
    if (feedClock.getTimeMs() >= getExpiryMs(record)) {
      pendingStop = finishSession('ready');
    } else {
      phase.set('recording');
      connectFeed(ride);
    }
  }

  function applySettings(current: Settings, previous: Settings): void {
    const hasNewSource =
      current.transponderId !== previous.transponderId || current.testMode !== previous.testMode;
    if (isSessionRunning(phase.get())) {
      if (current.lane !== previous.lane) {
        writer.changeLane(current.lane, feedClock.getTimeMs());
      }
    } else if (current.testMode && !previous.testMode) {
      start();
    } else if (hasNewSource) {
      phase.set('ready');
      updateListening();
    } else if (current.lane !== previous.lane || current.finishLoopId !== previous.finishLoopId) {
      updateListening();
    }
  }

  function launch(): void {
    settings.subscribe(applySettings);
    appState.subscribe(updateListening);
    network.subscribe((isConnected) => isConnected && backfillIncompleteRides(context, writer));
    feedStatus.subscribe(
      (status) => status === 'connected' && backfillIncompleteRides(context, writer),
    );
    rides.sessionRecord.subscribe(() => {
      const record = getActiveRecord();
      if (record && phase.get() === 'ready') {
        phase.set('recording');
        // The app may have left the foreground while the first passing was being written.
        if (!closeConnection) {
          connectFeed(record.ride);
        }
      }
    });
    backfillIncompleteRides(context, writer);

    const record = getActiveRecord();
    if (record) {
      recoverRide(record);
    } else {
      phase.set('ready');
      updateListening();
    }
  }

  return {
    phase,
    feedStatus,
    isSaveFailing: writer.isFailing,
    launch,
    start,
    stop,
    getFeedTimeMs,
    addHeartRateSample(sample) {
      if (phase.get() === 'recording') {
        heartRateBuffer.add(sample);
      }
    },
  };
}
