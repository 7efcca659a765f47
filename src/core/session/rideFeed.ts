import type { Passing } from '../../models/Passing';
import type { Ride } from '../../models/Ride';
import type { DeviceServices } from '../device/DeviceServices';
import { createTestModeFeed } from '../feed/testModeFeed';
import { generateTestPassings } from '../feed/testSession';
import type { TimingFeed } from '../feed/TimingFeed';
import { createFeedClock } from './feedClock';

export interface RideFeed {
  feed: TimingFeed;
  transponderId: string;
}

const TEST_TRANSPONDER_ID = 'test';

/** Returns the source of the ride's passings, or null when the app has no timing feed. */
export function createRideFeed(ride: Ride, { timingFeed, clock }: DeviceServices): RideFeed | null {
  if (ride.transponderId !== null) {
    return timingFeed && { feed: timingFeed, transponderId: ride.transponderId };
  }
  const { getTimeMs } = createFeedClock(clock);
  const feed = createTestModeFeed(generateTestPassings(ride), clock, getTimeMs);
  return { feed, transponderId: TEST_TRANSPONDER_ID };
}

/** Returns every passing since the ride's start, or null when the feed is unreachable. */
export async function fetchRidePassings(
  ride: Ride,
  services: DeviceServices,
): Promise<Passing[] | null> {
  const rideFeed = createRideFeed(ride, services);
  if (!rideFeed) {
    return [];
  }
  return rideFeed.feed.fetchSince(rideFeed.transponderId, ride.startedAt).catch(() => null);
}
