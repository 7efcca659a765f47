import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS, SAMPLE_TRANSPONDER_ID } from '../../../dev/sampleData';
import {
  createWatchRide,
  encodeRideMessage,
  SAMPLE_LAP_MS,
} from '../../../dev/sampleWatchMessages';
import { skateSession } from '../../support/skateSession';
import { readLapCounts, readStoredRides } from '../../support/storedRides';
import {
  EARLIER_MS,
  MINUTE_MS,
  pairWatch,
  receiveRide,
  savePhoneRide,
  takeSentMessages,
} from '../../support/watchSyncSupport';

const DAY_MS = 24 * 60 * MINUTE_MS;

let app;

beforeEach(async () => {
  app = await launchHeadlessApp({ prepare: pairWatch });
});

async function skateFromFinish(lapCount) {
  await skateSession(app, Array(lapCount).fill(SAMPLE_LAP_MS));
}

function toFeedPassings({ passings }) {
  return passings.map((passing) => ({ ...passing, transponderId: SAMPLE_TRANSPONDER_ID }));
}

describe('an active phone ride', () => {
  const startedAt = SAMPLE_START_MS - 10 * SAMPLE_LAP_MS;

  beforeEach(async () => {
    await skateFromFinish(2);
    await receiveRide(app, createWatchRide(startedAt, 11));
  });

  it("stays active and shows the watch's earlier laps", () => {
    expect(app.runtime.rides.sessionRecord.get()).toMatchObject({
      ride: { state: 'active', startedAt, endedAt: null, recordedBy: 'both' },
      laps: { length: 12 },
    });
  });

  it('keeps recording into the same ride', async () => {
    await app.skater.skateLaps([SAMPLE_LAP_MS]);
    await app.runtime.recorder.stop();

    expect(await readLapCounts(app)).toEqual([13]);
  });
});

it('keeps an earlier watch ride out of the active ride', async () => {
  await skateFromFinish(2);

  await receiveRide(app, createWatchRide(EARLIER_MS, 5));

  expect(await readLapCounts(app)).toEqual([5, 2]);
});

it('does not record passings again that a watch ride brought just before', async () => {
  const watchRide = createWatchRide(SAMPLE_START_MS - 2 * SAMPLE_LAP_MS, 2);
  await receiveRide(app, watchRide);

  app.services.timingFeed.send(toFeedPassings(watchRide));
  await app.services.clock.advance(0);

  expect(await readStoredRides(app)).toMatchObject([{ passings: watchRide.passings }]);
});

it('does not double a passing when a resent ride matches a phone ride that began later', async () => {
  const watchRide = createWatchRide(SAMPLE_START_MS - 50_000, 1);
  await receiveRide(app, watchRide);
  await skateFromFinish(2);

  await receiveRide(app, watchRide);

  expect(await readLapCounts(app)).toEqual([1, 2]);
});

describe('a phone ride that was stopped offline without laps', () => {
  beforeEach(async () => {
    app.runtime.recorder.start();
    app.services.timingFeed.setOffline(true);
    await skateFromFinish(3);
    await app.runtime.recorder.stop();
    await receiveRide(app, createWatchRide(SAMPLE_START_MS, 2));
  });

  it("gains the watch's laps and still needs its backfill", async () => {
    expect(await readStoredRides(app)).toMatchObject([
      { ride: { needsBackfill: true }, laps: { length: 2 } },
    ]);
  });

  it('is completed from the feed afterwards', async () => {
    app.services.timingFeed.setOffline(false);
    app.services.network.setConnected(true);
    await app.services.clock.advance(0);

    expect(await readStoredRides(app)).toMatchObject([
      { ride: { needsBackfill: false, recordedBy: 'both' }, laps: { length: 3 } },
    ]);
  });
});

describe('a watch ride that ends in an active phone ride without laps', () => {
  const watchRide = createWatchRide(SAMPLE_START_MS - 5 * SAMPLE_LAP_MS, 5);

  beforeEach(async () => {
    await savePhoneRide(app, watchRide.startedAt, 2);
    await app.skater.crossLoop('finish');
    await receiveRide(app, watchRide);
  });

  it('is not acknowledged yet', () => {
    expect(takeSentMessages(app, 'rideAck')).toEqual([]);
  });

  it('is complete and acknowledged when it is resent after that ride is discarded', async () => {
    await app.runtime.recorder.stop();

    await receiveRide(app, watchRide);

    expect(await readLapCounts(app)).toEqual([5]);
    expect(takeSentMessages(app, 'rideAck')).toHaveLength(1);
  });
});

it("keeps today's watch ride out of yesterday's incomplete ride", async () => {
  const fields = { endedAt: SAMPLE_START_MS, needsBackfill: true };
  await savePhoneRide(app, EARLIER_MS - DAY_MS, 2, fields);

  await receiveRide(app, createWatchRide(EARLIER_MS, 5));

  expect(await readLapCounts(app)).toEqual([2, 5]);
});

it('waits for the recovery of a ride, which then reaches the watch ride', async () => {
  await skateFromFinish(1);
  const options = app.terminate(100 * MINUTE_MS);
  const { feedLog, watchInbox } = app.persistentState;
  feedLog.push(...toFeedPassings(createWatchRide(SAMPLE_START_MS, 150)));
  watchInbox.set('1', encodeRideMessage(createWatchRide(SAMPLE_START_MS + 80 * MINUTE_MS, 30)));

  app = await launchHeadlessApp({
    ...options,
    prepare: ({ clock, timingFeed }) => ({
      timingFeed: {
        ...timingFeed,
        async fetchSince(transponderId, sinceMs) {
          await new Promise((resolve) => clock.startTimer(1000, resolve));
          return timingFeed.fetchSince(transponderId, sinceMs);
        },
      },
    }),
  });
  await app.services.clock.advance(1000);

  expect(await readStoredRides(app)).toMatchObject([
    { ride: { recordedBy: 'both' }, laps: { length: 150 } },
  ]);
});
