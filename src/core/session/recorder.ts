import type { HeartRateSample } from '../../models/HeartRateSample';
import type { Ride, RideRecord } from '../../models/Ride';
import type { Settings } from '../../models/Settings';
import type { FeedStatus } from '../feed/TimingFeed';
import type { CoreContext } from '../runtime';
import { createState, type State, type Unsubscribe } from '../util/state';
import { createFeedClock } from './feedClock';
import { openFeedConnection } from './feedConnection';
import { createHeartRateBuffer } from './heartRateBuffer';
import { backfillRide, type RideOutcome, startIncompleteRideBackfill } from './rideCompletion';
import { createRideFeed, fetchRidePassings } from './rideFeed';
import { createRide, getExpiryMs, RIDE_GAP_MS } from './rideLifecycle';
import { createRideWriter } from './rideWriter';

/**
 * - `ready`: no session yet; in the foreground with a transponder, the first passing starts one.
 * - `recovering`: a ride was active at launch, and its missed passings are being fetched.
 * - `stopped`: no session, and only `start`, a new transponder or a new launch leads to one.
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
  const { clock, appState } = services;
  const phase = createState<SessionPhase>(store, 'launching');
  const feedStatus = createState<FeedStatus | null>(store, null);
  const writer = createRideWriter(store, rides, clock);
  const heartRateBuffer = createHeartRateBuffer(clock, writer.addHeartRateSamples);
  let feedClock = createFeedClock(clock);
  let closeConnection: Unsubscribe | null = null;
  let pendingStop: Promise<StopResult | null> | null = null;
  /** Monotonic time. */
  let stoppedAtMs = 0;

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
    const source = { transponderId: ride.transponderId, feedClock };
    closeConnection =
      rideFeed &&
      openFeedConnection({
        ...rideFeed,
        clock,
        getResumeMs: () => getActiveRecord()?.passings.at(-1)?.timestampMs ?? ride.startedAt,
        onBatch: (batch) => writer.addPassings(batch, source, createNextRide),
        onStatus: feedStatus.set,
      });
  }

  function beginRecording(ride: Ride): void {
    if (!closeConnection) {
      connectFeed(ride);
    }
    // Last, because the idle monitor stops an expired ride within this call.
    phase.set('recording');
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
    beginRecording(ride);
  }

  async function finishSession(
    nextPhase: SessionPhase,
    isOffline: boolean,
  ): Promise<StopResult | null> {
    phase.set('stopping');
    disconnectFeed();
    heartRateBuffer.flush();
    const ride = await writer.finishRide(feedClock.getTimeMs());
    const backfill = ride && backfillRide(context, writer, ride);
    // A feed that is known to be offline would keep the skater waiting for its timeout.
    const outcome = isOffline ? 'incomplete' : await backfill;
    stoppedAtMs = clock.getMonotonicTimeMs();
    phase.set(nextPhase);
    updateListening();
    return ride && outcome && { rideId: ride.id, outcome };
  }

  async function stop(): Promise<StopResult | null> {
    if (['recovering', 'recording'].includes(phase.get())) {
      pendingStop = finishSession('stopped', feedStatus.get() === 'offline');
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
      pendingStop = finishSession('ready', fetched === null);
    } else {
      beginRecording(ride);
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
    }
  }

  /** Android can keep the process for days, so a return long after Stop counts as a new launch. */
  function applyAppState(isForeground: boolean): void {
    const isLongAfterStop = clock.getMonotonicTimeMs() - stoppedAtMs >= RIDE_GAP_MS;
    if (isForeground && phase.get() === 'stopped' && isLongAfterStop) {
      phase.set('ready');
    }
    updateListening();
  }

  function launch(): void {
    settings.subscribe(applySettings);
    appState.subscribe(applyAppState);
    rides.sessionRecord.subscribe(() => {
      const record = getActiveRecord();
      if (record && phase.get() === 'ready') {
        beginRecording(record.ride);
      }
    });
    startIncompleteRideBackfill(context, writer, feedStatus);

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
