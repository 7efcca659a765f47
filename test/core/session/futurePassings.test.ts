import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { createSamplePassing } from '../../../dev/scriptedSkater';
import { skateSession } from '../../support/skateSession';
import { readStoredLapDurations, readStoredRides } from '../../support/storedRides';

const HOUR_MS = 3_600_000;
const YEAR_MS = 8760 * HOUR_MS;
const futurePassing = createSamplePassing('corner1Exit', SAMPLE_START_MS + YEAR_MS);

it("records a ride although the feed's history holds a passing dated a year ahead", async () => {
  const app = await launchHeadlessApp({
    prepare: ({ timingFeed }) => timingFeed.send([futurePassing]),
  });

  await skateSession(app, [35_200]);

  expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
});

it('does not move the end of a resumed ride to a passing dated a year ahead', async () => {
  const firstApp = await launchHeadlessApp();
  await skateSession(firstApp, [35_200]);
  firstApp.services.timingFeed.send([futurePassing]);
  const app = await launchHeadlessApp(firstApp.terminate(1000));

  await app.runtime.recorder.stop();

  expect((await readStoredRides(app))[0].ride.endedAt).toBe(SAMPLE_START_MS + 36_200);
});

it('drops a passing dated a year ahead from the first live reply', async () => {
  const app = await launchHeadlessApp();

  app.services.timingFeed.send([futurePassing, createSamplePassing('finish', SAMPLE_START_MS)]);
  await app.services.clock.advance(0);

  expect(app.runtime.recorder.getFeedTimeMs()).toBe(SAMPLE_START_MS);
});

it('records live passings with a device clock that is a year behind', async () => {
  const app = await launchHeadlessApp({ prepare: ({ clock }) => clock.shiftWallTime(-YEAR_MS) });

  await skateSession(app, [35_200]);

  expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
});

it('backfills with a device clock that is two hours behind', async () => {
  const app = await launchHeadlessApp({
    prepare: ({ clock }) => clock.shiftWallTime(-2 * HOUR_MS),
  });
  app.services.timingFeed.setOffline(true);
  await skateSession(app, [35_200]);

  app.services.timingFeed.setOffline(false);
  await app.services.clock.advance(0);

  expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
});
