import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { createWatchRide, createWatchSamples } from '../../../dev/sampleWatchMessages';
import { skateSession } from '../../support/skateSession';
import { readRidesWithSamples } from '../../support/storedRides';
import {
  EARLIER_MS,
  receiveRide,
  savePhoneRide,
  saveSamples,
} from '../../support/watchSyncSupport';

let app;

beforeEach(async () => {
  app = await launchHeadlessApp();
});

function createSamples(source, startMs, endMs) {
  return createWatchSamples(startMs, endMs).map((sample) => ({ ...sample, source }));
}

async function readSamples() {
  return (await readRidesWithSamples(app)).flatMap(({ samples }) => samples);
}

it.each([
  ['watch', {}],
  ['simulated', { isTest: true, transponderId: null }],
])('stores the samples of a new ride with the source %s', async (source, fields) => {
  const heartRateSamples = createWatchSamples(EARLIER_MS, EARLIER_MS + 40_000);

  await receiveRide(app, createWatchRide(EARLIER_MS, 1, { ...fields, heartRateSamples }));

  expect(await readSamples()).toEqual(createSamples(source, EARLIER_MS, EARLIER_MS + 40_000));
});

it("keeps the strap's samples, and fills only its gap from the watch", async () => {
  const beforeGap = createSamples('strap', EARLIER_MS, EARLIER_MS + 20_000);
  const afterGap = createSamples('strap', EARLIER_MS + 60_000, EARLIER_MS + 80_000);
  await saveSamples(app, await savePhoneRide(app, EARLIER_MS, 2), [...beforeGap, ...afterGap]);
  const heartRateSamples = createWatchSamples(EARLIER_MS + 500, EARLIER_MS + 80_000);

  await receiveRide(app, createWatchRide(EARLIER_MS, 2, { heartRateSamples }));

  const inGap = createSamples('watch', EARLIER_MS + 22_500, EARLIER_MS + 57_500);
  expect(await readSamples()).toEqual([...beforeGap, ...inGap, ...afterGap]);
});

it('stores a sample once when it arrived live and again with the ride', async () => {
  const heartRateSamples = createWatchSamples(SAMPLE_START_MS, SAMPLE_START_MS + 40_000);
  const update = { isRecording: true, samples: heartRateSamples.slice(-5), latestSampleAgeMs: 0 };
  app.runtime.settings.update({ hrSource: 'watch' });
  await skateSession(app, [40_000]);
  app.services.watch.receiveLivePayload(
    JSON.stringify({ version: 1, type: 'heartRate', ...update }),
  );
  await app.runtime.recorder.stop();
  expect(await readSamples()).toHaveLength(5);

  await receiveRide(app, createWatchRide(SAMPLE_START_MS, 1, { heartRateSamples }));

  expect(await readSamples()).toMatchObject(heartRateSamples);
});

it('does not copy a sample that the neighbouring ride holds', async () => {
  await savePhoneRide(app, EARLIER_MS, 1);
  const secondId = await savePhoneRide(app, EARLIER_MS + 80_000, 1);
  await saveSamples(
    app,
    secondId,
    createSamples('watch', EARLIER_MS + 77_000, EARLIER_MS + 82_000),
  );
  const heartRateSamples = createWatchSamples(EARLIER_MS, EARLIER_MS + 120_000);

  await receiveRide(app, createWatchRide(EARLIER_MS, 3, { heartRateSamples }));

  expect(await readSamples()).toMatchObject(heartRateSamples);
});
