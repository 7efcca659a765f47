import { greatest } from 'd3-array';

import { isPlausibleBpm } from '../../models/HeartRateSample';
import type { SessionContext } from '../runtime';
import type { State } from '../util/state';
import { createTimer } from '../util/timer';
import { createReadingState, type HeartRateReading } from './reading';

/** Three of the watch's 5 s batches. */
const MAX_READING_AGE_MS = 15_000;
/** Longer than the 150 s for which a watch with its screen off may hold a batch. */
const RECORDING_TIMEOUT_MS = 180_000;

export interface WatchHeartRateUpdate {
  isRecording: boolean;
  /** Timestamps are in the watch's feed time. */
  samples: { timestampMs: number; bpm: number }[];
  latestSampleAgeMs: number | null;
}

export interface WatchSource {
  reading: State<HeartRateReading>;
  receiveUpdate(update: WatchHeartRateUpdate): void;
}

export function createWatchSource(context: SessionContext): WatchSource {
  const { store, services, settings, rides, recorder } = context;
  const reading = createReadingState(store, 'watchNotRecording');
  const expiryTimer = createTimer(services.clock);
  const recordingTimer = createTimer(services.clock);

  /** The watch's timestamps are kept, so merging its ride later stores no sample twice. */
  function storeSamples(samples: WatchHeartRateUpdate['samples']): void {
    const ride = rides.sessionRecord.get()?.ride;
    if (settings.get().hrSource === 'watch' && ride && !ride.isTest) {
      samples
        .filter(({ timestampMs }) => timestampMs >= ride.startedAt)
        .forEach((sample) => recorder.addHeartRateSample({ ...sample, source: 'watch' }));
    }
  }

  function clearReading(status: 'watchNotRecording' | 'watchSilent'): void {
    expiryTimer.cancel();
    reading.set({ status });
  }

  function receiveUpdate({ isRecording, samples, latestSampleAgeMs }: WatchHeartRateUpdate): void {
    const plausibleSamples = samples.filter(({ bpm }) => isPlausibleBpm(bpm));
    const latest = greatest(plausibleSamples, ({ timestampMs }) => timestampMs);
    const remainingMs = MAX_READING_AGE_MS - (latestSampleAgeMs ?? Infinity);
    storeSamples(plausibleSamples);
    // The message that the watch has stopped is lost when the watch is out of range.
    recordingTimer.start(RECORDING_TIMEOUT_MS, () => clearReading('watchNotRecording'));

    if (!isRecording) {
      clearReading('watchNotRecording');
    } else if (latest && remainingMs > 0) {
      expiryTimer.start(remainingMs, () => clearReading('watchSilent'));
      reading.set({ status: 'live', bpm: latest.bpm });
    } else if (reading.get().status !== 'live') {
      clearReading('watchSilent');
    }
  }

  return { reading, receiveUpdate };
}
