import type { HeartRateSample } from '../../models/HeartRateSample';
import type { Clock } from '../device/Clock';
import { createTimer } from '../util/timer';

const MAX_BUFFER_AGE_MS = 5000;

/** Collects samples and passes them to `onFlush` at most 5 s after the first of them. */
export function createHeartRateBuffer(clock: Clock, onFlush: (samples: HeartRateSample[]) => void) {
  const flushTimer = createTimer(clock);
  let samples: HeartRateSample[] = [];

  function flush(): void {
    flushTimer.cancel();
    if (samples.length > 0) {
      onFlush(samples);
      samples = [];
    }
  }

  function add(sample: HeartRateSample): void {
    if (samples.length === 0) {
      flushTimer.start(MAX_BUFFER_AGE_MS, flush);
    }
    samples.push(sample);
  }

  return { add, flush };
}
