import { min } from 'd3-array';

import type { Passing } from '../../models/Passing';
import type { RideRecord } from '../../models/Ride';
import type { FeedClock } from './feedClock';
import type { PassingBatch } from './feedConnection';
import { RIDE_GAP_MS } from './rideLifecycle';

/** Covers a rink or a device whose clock is set to another time zone. */
const MAX_CLOCK_ERROR_MS = 24 * 3_600_000;

/**
 * Drops the passings that are dated too far ahead, which would move the feed clock and the ride's
 * end. The feed returns such a passing for every `sinceMs` until its date has come.
 */
export function dropFuturePassings(
  { passings, receivedAtMs }: PassingBatch,
  record: RideRecord,
  feedClock: FeedClock,
  wallTimeMs: number,
): Passing[] {
  // A ride's first live passing defines feed time, whatever the device clock says.
  const firstLiveMs =
    receivedAtMs === null ? undefined : min(passings, (passing) => passing.timestampMs);
  const knownFeedTimeMs = record.passings.at(-1)?.timestampMs ?? firstLiveMs ?? 0;
  const nowMs = Math.max(knownFeedTimeMs, feedClock.getTimeMs(), wallTimeMs);
  const toleranceMs = feedClock.isSynchronised() ? RIDE_GAP_MS : MAX_CLOCK_ERROR_MS;
  return passings.filter(({ timestampMs }) => timestampMs <= nowMs + toleranceMs);
}
