import { bisectCenter } from 'd3-array';

import type { HeartRateSample } from '../../models/HeartRateSample';
import type { WatchSample } from './protocol';

/** A strap reports every second, so it covers the time this close to one of its samples. */
const STRAP_COVERAGE_MS = 2000;

/** Returns the samples of `incoming` that are not stored yet and that no strap sample covers. */
export function selectNewSamples(
  stored: HeartRateSample[],
  incoming: WatchSample[],
): WatchSample[] {
  const storedTimesMs = new Set(stored.map((sample) => sample.timestampMs));
  const strapTimesMs = stored
    .filter((sample) => sample.source === 'strap')
    .map((sample) => sample.timestampMs)
    .sort((first, second) => first - second);
  return incoming.filter(({ timestampMs }) => {
    const nearestStrapMs = strapTimesMs[bisectCenter(strapTimesMs, timestampMs)] ?? Infinity;
    const isCovered = Math.abs(nearestStrapMs - timestampMs) <= STRAP_COVERAGE_MS;
    return !isCovered && !storedTimesMs.has(timestampMs);
  });
}
