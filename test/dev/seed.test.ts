import { launchHeadlessApp } from '../../dev/launchHeadlessApp';
import { generateRide } from '../../dev/seed/generateRide';
import { seedSeason } from '../../dev/seed/seedSeason';
import { deleteRide } from '../../src/core/storage/rideEdits';
import { computeLaps } from '../../src/core/timing/laps';
import { readStoredRides } from '../support/storedRides';

async function launchSeededApp() {
  const app = await launchHeadlessApp({ settings: {} });
  await seedSeason(app.runtime);
  await app.services.clock.advance(0);
  return app;
}

it('generates the requested numbers of laps and samples', () => {
  const { ride, passings, samples } = generateRide({ lapCount: 200, sampleCount: 7200 });

  expect([computeLaps(passings, ride).length, samples.length]).toEqual([200, 7200]);
});

it('generates the same ride from the same random seed', () => {
  expect(generateRide({ randomSeed: 7 })).toEqual(generateRide({ randomSeed: 7 }));
});

it('completes the first run with the season', async () => {
  const { runtime } = await launchSeededApp();

  expect(runtime.settings.get().isFirstRunComplete).toBe(true);
});

it('leaves one ride of the season incomplete', async () => {
  const records = await readStoredRides(await launchSeededApp());

  expect(records.filter(({ ride }) => ride.needsBackfill)).toHaveLength(1);
});

it('neither adds nor restores a ride when the season is seeded again', async () => {
  const app = await launchSeededApp();
  await deleteRide(app.runtime.rides, 'season-0');
  const expectedCount = (await readStoredRides(app)).length;

  await seedSeason(app.runtime);

  expect(await readStoredRides(app)).toHaveLength(expectedCount);
});
