import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import {
  createLapPassings,
  createWatchRide,
  createWatchSamples,
  SAMPLE_LAP_MS,
} from '../../../dev/sampleWatchMessages';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import { readLapCounts, readRidesWithSamples } from '../../support/storedRides';
import {
  EARLIER_MS,
  MINUTE_MS,
  pairWatch,
  receiveRide,
  savePhoneRide,
  takeSentMessages,
} from '../../support/watchSyncSupport';

let app;

beforeEach(async () => {
  app = await launchHeadlessApp({ prepare: pairWatch });
});

async function saveAndDeletePhoneRide(startedAt, lapCount, overrides) {
  await deleteRide(app.runtime.rides, await savePhoneRide(app, startedAt, lapCount, overrides));
}

it.each([
  ['ride', {}],
  ['test ride', { isTest: true, transponderId: null }],
])('does not restore a %s that is resent after its deletion', async (_description, fields) => {
  const watchRide = createWatchRide(EARLIER_MS, 5, fields);
  await receiveRide(app, watchRide);
  await deleteRide(app.runtime.rides, watchRide.id);

  await receiveRide(app, watchRide, 2);

  expect(await readRidesWithSamples(app)).toEqual([]);
});

it('does not restore a merged ride that is resent after its deletion', async () => {
  const id = await savePhoneRide(app, EARLIER_MS, 2);
  await receiveRide(app, createWatchRide(EARLIER_MS, 20));
  await deleteRide(app.runtime.rides, id);

  await receiveRide(app, createWatchRide(EARLIER_MS, 20));

  expect(await readRidesWithSamples(app)).toEqual([]);
});

it('does not restore a ride that was deleted before the watch first sent it', async () => {
  await saveAndDeletePhoneRide(EARLIER_MS, 10);

  await receiveRide(app, createWatchRide(EARLIER_MS - 2 * SAMPLE_LAP_MS, 14));

  expect(await readRidesWithSamples(app)).toEqual([]);
});

it('acknowledges a ride that it does not restore', async () => {
  await saveAndDeletePhoneRide(EARLIER_MS, 10);
  const watchRide = createWatchRide(EARLIER_MS, 10);

  await receiveRide(app, watchRide);

  expect(takeSentMessages(app, 'rideAck')).toMatchObject([{ rideId: watchRide.id }]);
});

it('imports a whole ride when exactly half of its passings were deleted', async () => {
  await saveAndDeletePhoneRide(EARLIER_MS, 2);
  const passings = createLapPassings(EARLIER_MS, 5).slice(0, 18);

  await receiveRide(app, createWatchRide(EARLIER_MS, 5, { passings }));

  expect(await readRidesWithSamples(app)).toMatchObject([{ passings }]);
});

it('ignores a deleted ride of another transponder', async () => {
  await saveAndDeletePhoneRide(EARLIER_MS, 10, { transponderId: 'CD67890' });

  await receiveRide(app, createWatchRide(EARLIER_MS, 10));

  expect(await readLapCounts(app)).toEqual([10]);
});

it('does not move the laps of a deleted ride into the ride before it', async () => {
  const deletedStartMs = EARLIER_MS + 10 * MINUTE_MS;
  await savePhoneRide(app, EARLIER_MS, 14);
  await saveAndDeletePhoneRide(deletedStartMs, 3);

  await receiveRide(app, createWatchRide(EARLIER_MS, 18));

  const [{ ride, laps }] = await readRidesWithSamples(app);
  expect(laps).toHaveLength(14);
  expect(ride.endedAt).toBeLessThan(deletedStartMs);
});

it('adds heart rate to a remaining ride when most of the watch ride was deleted', async () => {
  const startedAt = EARLIER_MS + 12 * MINUTE_MS;
  await saveAndDeletePhoneRide(EARLIER_MS, 15);
  await savePhoneRide(app, startedAt, 3);
  const heartRateSamples = createWatchSamples(EARLIER_MS, EARLIER_MS + 14 * MINUTE_MS);

  await receiveRide(app, createWatchRide(EARLIER_MS, 21, { heartRateSamples }));

  expect(await readRidesWithSamples(app)).toMatchObject([
    { ride: { startedAt }, laps: { length: 3 }, samples: { length: 121 } },
  ]);
});
