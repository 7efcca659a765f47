import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import type { RideParameters } from '../../../dev/seed/generateRide';
import { seedRide } from '../../../dev/seed/seedRides';
import { selectLatestSeason } from '../../../src/core/rides/season';
import { parseLocalTimeMs } from '../../support/rideRecords';
import { skateSession } from '../../support/skateSession';

async function selectSeasonOf(rides: RideParameters[]) {
  const { runtime } = await launchHeadlessApp();
  for (const parameters of rides) {
    await seedRide(runtime, { lapCount: 3, sampleCount: 0, ...parameters });
  }
  return runtime.rides.read(selectLatestSeason);
}

it('starts on 1 July, local time', async () => {
  const season = await selectSeasonOf([
    { startMs: parseLocalTimeMs('2026-06-30T23:50') },
    { startMs: parseLocalTimeMs('2026-07-01T00:00') },
  ]);

  expect(season).toMatchObject({ startYear: 2026, rideCount: 1 });
});

it('stays the previous season until the new one has a ride', async () => {
  const season = await selectSeasonOf([
    { startMs: parseLocalTimeMs('2025-12-31T19:00') },
    { startMs: parseLocalTimeMs('2026-06-30T23:50') },
  ]);

  expect(season).toMatchObject({ startYear: 2025, rideCount: 2, lapCount: 6, distanceM: 2400 });
});

it('leaves test rides out', async () => {
  const season = await selectSeasonOf([
    { startMs: parseLocalTimeMs('2026-12-01T19:00'), rideFields: { id: 'real' } },
    { fastLapMs: 30_000, rideFields: { isTest: true } },
  ]);

  expect(season).toMatchObject({ rideCount: 1, seasonBest: { rideId: 'real' } });
});

it('gives the season best to the earlier of two equal rides', async () => {
  const season = await selectSeasonOf([
    { startMs: parseLocalTimeMs('2026-12-08T19:00'), rideFields: { id: 'later' } },
    { startMs: parseLocalTimeMs('2026-12-01T19:00'), rideFields: { id: 'earlier' } },
  ]);

  expect(season?.seasonBest?.rideId).toBe('earlier');
});

it('has no best while no ride has a valid lap', async () => {
  const season = await selectSeasonOf([{ fastLapMs: 15_000 }]);

  expect(season).toMatchObject({ rideCount: 1, rideBests: [], seasonBest: null });
});

it('leaves the active ride out', async () => {
  const app = await launchHeadlessApp();
  await skateSession(app, [35_000]);

  expect(await app.runtime.rides.read(selectLatestSeason)).toBeNull();
});
