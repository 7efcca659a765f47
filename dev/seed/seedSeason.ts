import { addMinutes, setHours, startOfDay, subDays } from 'date-fns';

import type { AppRuntime } from '../../src/core/runtime';
import type { Ride } from '../../src/models/Ride';
import { LINKED_SETTINGS } from '../sampleData';
import { generateRide, type RideParameters } from './generateRide';
import { saveGeneratedRide } from './seedRides';

const SAMPLES_PER_LAP = 20;
const START_HOUR = 18;

type SeasonRide = Pick<RideParameters, 'hasSections' | 'sampleCount'> &
  Partial<Ride> & { daysAgo: number; lapCount: number; fastLapMs: number };

/** Newest first. The ride at index `n` has the ID `season-n`. */
const SEASON_RIDES: SeasonRide[] = [
  {
    daysAgo: 1,
    lapCount: 53,
    fastLapMs: 34_300,
    iceQuality: 5,
    note: 'Fresh ice, just sharpened. Sit deeper coming out of corner 2.',
  },
  { daysAgo: 2, lapCount: 5, fastLapMs: 32_900, isTest: true },
  {
    daysAgo: 4,
    lapCount: 46,
    fastLapMs: 35_000,
    iceQuality: 3,
    note: 'Soft and crowded after the public hour.',
    recordedBy: 'watch',
  },
  { daysAgo: 11, lapCount: 55, fastLapMs: 34_800, iceQuality: 4, recordedBy: 'both' },
  { daysAgo: 14, lapCount: 18, fastLapMs: 36_000, needsBackfill: true },
  { daysAgo: 18, lapCount: 44, fastLapMs: 35_900, iceQuality: 2, sampleCount: 0 },
  { daysAgo: 25, lapCount: 39, fastLapMs: 36_300, hasSections: false, sampleCount: 0 },
  { daysAgo: 32, lapCount: 60, fastLapMs: 36_100, iceQuality: 4, note: 'Club night, 7 × 5 laps.' },
  { daysAgo: 42, lapCount: 46, fastLapMs: 37_000, iceQuality: 3 },
  { daysAgo: 53, lapCount: 48, fastLapMs: 36_900, iceQuality: 4 },
  { daysAgo: 63, lapCount: 39, fastLapMs: 37_900, iceQuality: 3, lane: 'outer' },
  { daysAgo: 74, lapCount: 39, fastLapMs: 37_600, iceQuality: 4 },
  { daysAgo: 84, lapCount: 32, fastLapMs: 38_500, iceQuality: 3, note: 'First ice of the season.' },
];

/** Waits for the feed's first reply, which would otherwise complete the incomplete ride at once. */
async function completeFirstRun({ settings, services, recorder }: AppRuntime): Promise<void> {
  if (settings.get().isFirstRunComplete) {
    return;
  }
  const firstReply = new Promise((resolve) => recorder.feedStatus.subscribe(resolve));
  settings.update(LINKED_SETTINGS);
  if (services.timingFeed) {
    await firstReply;
  }
}

/** Stores a season of rides, unless the app has or had a ride of it, and completes the first run. */
export async function seedSeason(runtime: AppRuntime): Promise<void> {
  const { rides, rink, services } = runtime;
  await completeFirstRun(runtime);
  const today = setHours(startOfDay(services.clock.getWallTimeMs()), START_HOUR);
  await rides.write(async (transaction) => {
    const seededRows = await transaction.sql.execute(
      `SELECT id FROM (SELECT id FROM rides UNION SELECT id FROM deletedRides)
       WHERE id LIKE 'season-%'`,
    );
    if (seededRows.length > 0) {
      return;
    }
    for (const [index, seasonRide] of SEASON_RIDES.entries()) {
      const { daysAgo, lapCount, fastLapMs, hasSections, sampleCount, ...rideFields } = seasonRide;
      const generated = generateRide({
        layout: rink.layout,
        startMs: addMinutes(subDays(today, daysAgo), 30 + ((index * 7) % 40)).getTime(),
        lapCount,
        fastLapMs,
        hasSections,
        sampleCount: sampleCount ?? lapCount * SAMPLES_PER_LAP,
        randomSeed: index + 1,
        rideFields: { id: `season-${index}`, ...rideFields },
      });
      await saveGeneratedRide(transaction, generated);
    }
  });
}
