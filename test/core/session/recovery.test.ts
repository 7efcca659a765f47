import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { skateSession } from '../../support/skateSession';
import { readStoredLapDurations, readStoredRides } from '../../support/storedRides';
import { createFinishPassings } from '../../support/timingBuilders';

const HOUR_MS = 3_600_000;

/** Skates three 35 s laps, then loses the process while the rink records further finish passings. */
async function terminateInMidRide(missedOffsetsMs, relaunchAfterMs) {
  const app = await launchHeadlessApp();
  await skateSession(app, [35_000, 35_000, 35_000]);
  const timestampsMs = missedOffsetsMs.map((offsetMs) => app.skater.getRinkTimeMs() + offsetMs);
  app.persistentState.feedLog.push(...createFinishPassings(timestampsMs));
  return app.terminate(relaunchAfterMs);
}

const setFeedOffline = (services) => services.timingFeed.setOffline(true);

it('resumes one active ride with the laps that were skated while the process was dead', async () => {
  const app = await launchHeadlessApp(await terminateInMidRide([34_000, 68_000], 80_000));

  expect(await readStoredRides(app)).toMatchObject([{ ride: { state: 'active' } }]);
  expect(await readStoredLapDurations(app)).toEqual([[35_000, 35_000, 35_000, 34_000, 34_000]]);
});

it('finishes the ride at the first 60-minute gap', async () => {
  const missedOffsetsMs = [34_000, 2 * HOUR_MS, 2 * HOUR_MS + 34_000];

  const app = await launchHeadlessApp(await terminateInMidRide(missedOffsetsMs, 3 * HOUR_MS));

  expect(await readStoredRides(app)).toMatchObject([
    { ride: { state: 'finished', endedAt: SAMPLE_START_MS + 139_000 }, laps: { length: 4 } },
  ]);
});

it('listens for a new session after it has finished an old ride', async () => {
  const app = await launchHeadlessApp(await terminateInMidRide([], 24 * HOUR_MS));

  await skateSession(app, [34_100]);

  expect(await readStoredLapDurations(app)).toEqual([[35_000, 35_000, 35_000], [34_100]]);
});

it('resumes offline, and backfills on reconnect', async () => {
  const options = await terminateInMidRide([34_000], 40_000);
  const app = await launchHeadlessApp({ ...options, prepare: setFeedOffline });

  app.services.timingFeed.setOffline(false);
  await app.services.clock.advance(0);

  expect(await readStoredLapDurations(app)).toEqual([[35_000, 35_000, 35_000, 34_000]]);
});

it('completes an old ride that it finished offline', async () => {
  const options = await terminateInMidRide([34_000], 24 * HOUR_MS);
  const offlineApp = await launchHeadlessApp({ ...options, prepare: setFeedOffline });

  const app = await launchHeadlessApp(offlineApp.terminate(HOUR_MS));

  expect(await readStoredRides(app)).toMatchObject([
    { ride: { needsBackfill: false, endedAt: SAMPLE_START_MS + 139_000 }, laps: { length: 4 } },
  ]);
});

it('waits for only one timeout of a hung feed before it listens again', async () => {
  const app = await launchHeadlessApp({
    ...(await terminateInMidRide([], 24 * HOUR_MS)),
    prepare({ clock, timingFeed }) {
      timingFeed.fetchSince = () =>
        new Promise((_resolve, reject) => clock.startTimer(15_000, reject));
    },
  });

  await app.services.clock.advance(15_000);

  expect(app.runtime.recorder.phase.get()).toBe('ready');
});

it('resumes a test ride with the laps that it would have had', async () => {
  const uninterruptedApp = await launchHeadlessApp({ settings: { testMode: true } });
  await uninterruptedApp.services.clock.advance(200_000);
  const firstApp = await launchHeadlessApp({ settings: { testMode: true } });
  await firstApp.services.clock.advance(80_000);

  const app = await launchHeadlessApp(firstApp.terminate(120_000));

  expect(await readStoredLapDurations(app)).toEqual(await readStoredLapDurations(uninterruptedApp));
});
