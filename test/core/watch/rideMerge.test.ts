import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { createEvenLayout } from '../../../dev/sampleLayouts';
import {
  createLapPassings,
  createWatchRide,
  SAMPLE_LAP_MS,
} from '../../../dev/sampleWatchMessages';
import { readLapCounts, readRidesWithSamples } from '../../support/storedRides';
import { EARLIER_MS, MINUTE_MS, receiveRide, savePhoneRide } from '../../support/watchSyncSupport';

let app;

beforeEach(async () => {
  app = await launchHeadlessApp();
});

describe('a ride from the watch alone', () => {
  it('is stored as a finished watch ride with its own lanes', async () => {
    const laneChanges = [{ timestampMs: EARLIER_MS + 50_000, lane: 'outer' }];

    await receiveRide(app, createWatchRide(EARLIER_MS, 2, { lane: 'warmup', laneChanges }));

    const [{ ride, laps }] = await readRidesWithSamples(app);
    expect(ride).toMatchObject({ state: 'finished', recordedBy: 'watch', needsBackfill: false });
    expect(laps.map((lap) => lap.lane)).toEqual(['warmup', 'outer']);
  });

  it('counts toward the best lap of the day', async () => {
    const watchRide = createWatchRide(EARLIER_MS, 2);

    await receiveRide(app, watchRide);

    expect(app.runtime.dayBest.get().storedLap).toMatchObject({ rideId: watchRide.id });
  });

  it('is not stored when it has no laps', async () => {
    await receiveRide(app, createWatchRide(EARLIER_MS, 0));

    expect(await readRidesWithSamples(app)).toEqual([]);
  });

  it('gets a time range that holds all of its passings', async () => {
    const passings = createLapPassings(EARLIER_MS - SAMPLE_LAP_MS, 3);

    await receiveRide(app, createWatchRide(EARLIER_MS, 1, { passings }));

    const [{ ride }] = await readRidesWithSamples(app);
    expect(ride.startedAt).toBe(passings[0].timestampMs);
    expect(ride.endedAt).toBe(passings.at(-1).timestampMs);
  });

  it('gains the passings of a higher revision and stays a watch ride', async () => {
    const passings = createLapPassings(EARLIER_MS, 2);
    await receiveRide(app, createWatchRide(EARLIER_MS, 5, { passings }));

    await receiveRide(app, createWatchRide(EARLIER_MS, 5), 2);

    expect(await readRidesWithSamples(app)).toMatchObject([
      { ride: { recordedBy: 'watch' }, laps: { length: 5 } },
    ]);
  });

  it('loses nothing to a lower revision that arrives late', async () => {
    await receiveRide(app, createWatchRide(EARLIER_MS, 5), 2);

    await receiveRide(app, createWatchRide(EARLIER_MS, 2), 1);

    expect(await readLapCounts(app)).toEqual([5]);
  });
});

describe('matching', () => {
  it.each([
    ['merges a watch ride that starts 120 s later', 120_000, 1],
    ['merges a watch ride that starts 120 s earlier', -120_000, 1],
    ['separates a watch ride that starts 121 s later', 121_000, 2],
    ['separates a watch ride that starts 121 s earlier', -121_000, 2],
  ])('%s without overlap', async (_description, offsetMs, expectedRideCount) => {
    await savePhoneRide(app, EARLIER_MS, 1);

    await receiveRide(app, createWatchRide(EARLIER_MS + offsetMs, 1));

    const rides = await readRidesWithSamples(app);
    expect(rides).toHaveLength(expectedRideCount);
    expect(rides.flatMap(({ passings }) => passings)).toHaveLength(10);
  });

  it('merges a watch that was started ten minutes late', async () => {
    const id = await savePhoneRide(app, EARLIER_MS, 30);

    await receiveRide(app, createWatchRide(EARLIER_MS + 10 * MINUTE_MS, 15));

    expect(await readRidesWithSamples(app)).toMatchObject([
      { ride: { id, startedAt: EARLIER_MS, recordedBy: 'both' }, laps: { length: 30 } },
    ]);
  });

  it('does not match a ride with another transponder', async () => {
    await savePhoneRide(app, EARLIER_MS, 3);

    await receiveRide(app, createWatchRide(EARLIER_MS, 3, { transponderId: 'CD67890' }));

    expect(await readLapCounts(app)).toEqual([3, 3]);
  });

  it('keeps test rides of both devices apart', async () => {
    const testFields = { isTest: true, transponderId: null };
    await savePhoneRide(app, EARLIER_MS, 3, testFields);

    await receiveRide(app, createWatchRide(EARLIER_MS + 1000, 2, testFields));

    expect(await readRidesWithSamples(app)).toMatchObject([
      { ride: { isTest: true, recordedBy: 'phone' }, laps: { length: 3 } },
      { ride: { isTest: true, recordedBy: 'watch' }, laps: { length: 2 } },
    ]);
  });

  it('keeps a test ride that names a transponder out of a real ride', async () => {
    await savePhoneRide(app, EARLIER_MS, 3);

    await receiveRide(app, createWatchRide(EARLIER_MS + 1000, 2, { isTest: true }));

    expect(await readLapCounts(app)).toEqual([3, 2]);
  });

  it('stores a resent test ride once', async () => {
    const testRide = createWatchRide(EARLIER_MS, 2, { isTest: true, transponderId: null });
    await receiveRide(app, testRide);

    await receiveRide(app, testRide);

    expect(await readLapCounts(app)).toEqual([2]);
  });
});

describe('a ride on both devices', () => {
  it('grows to the range of a watch ride that starts earlier and ends later', async () => {
    await savePhoneRide(app, EARLIER_MS + 10 * MINUTE_MS, 3);
    const range = { startedAt: EARLIER_MS - 5000, endedAt: EARLIER_MS + 21 * MINUTE_MS };

    await receiveRide(app, createWatchRide(EARLIER_MS, 30, range));

    expect(await readRidesWithSamples(app)).toMatchObject([{ ride: range, laps: { length: 30 } }]);
  });

  it("keeps the phone's note, ice quality, lanes, finish loop and exclusions", async () => {
    const phoneFields = {
      note: 'New blades',
      iceQuality: 4,
      lane: 'warmup',
      laneChanges: [{ timestampMs: EARLIER_MS + MINUTE_MS, lane: 'outer' }],
      finishLoopId: 'corner1Exit',
      excludedLapEndsMs: [EARLIER_MS + 50_000],
    };
    await savePhoneRide(app, EARLIER_MS, 3, phoneFields);

    await receiveRide(app, createWatchRide(EARLIER_MS, 5));

    const [{ ride, laps }] = await readRidesWithSamples(app);
    expect(ride).toMatchObject(phoneFields);
    expect(laps.map((lap) => lap.invalidReason)).toEqual(['excluded', null, null, null]);
  });

  it("keeps the phone's layout and drops passings of loops that it lacks", async () => {
    await savePhoneRide(app, EARLIER_MS, 1);
    const passings = [
      { loopId: 'finish', timestampMs: EARLIER_MS + 80_000, passingId: 'known' },
      { loopId: createEvenLayout(2).loops[1].id, timestampMs: EARLIER_MS, passingId: 'unknown' },
    ];

    await receiveRide(
      app,
      createWatchRide(EARLIER_MS, 2, { layout: createEvenLayout(2), passings }),
    );

    const [record] = await readRidesWithSamples(app);
    expect(record.ride.layout).toEqual(app.runtime.rink.layout);
    expect(record.passings).toEqual([...createLapPassings(EARLIER_MS, 1), passings[0]]);
  });

  it('gains the passings of a higher revision', async () => {
    await savePhoneRide(app, EARLIER_MS, 2);
    await receiveRide(app, createWatchRide(EARLIER_MS, 3));

    await receiveRide(app, createWatchRide(EARLIER_MS, 6), 2);

    expect(await readLapCounts(app)).toEqual([6]);
  });

  it('takes two watch rides that lie within it', async () => {
    await savePhoneRide(app, EARLIER_MS, 30);

    await receiveRide(app, createWatchRide(EARLIER_MS, 5));
    await receiveRide(app, createWatchRide(EARLIER_MS + 10 * MINUTE_MS, 5));

    expect(await readLapCounts(app)).toEqual([30]);
  });
});

describe('one watch ride across two phone rides', () => {
  const secondStartMs = EARLIER_MS + 10 * MINUTE_MS;
  const watchRide = createWatchRide(EARLIER_MS - 2 * SAMPLE_LAP_MS, 25);

  beforeEach(async () => {
    await savePhoneRide(app, EARLIER_MS, 3);
    await savePhoneRide(app, secondStartMs, 3);
    await receiveRide(app, watchRide);
  });

  it('puts each passing in exactly one ride', async () => {
    const rides = await readRidesWithSamples(app);

    expect(rides.flatMap(({ passings }) => passings)).toEqual(watchRide.passings);
  });

  it('gives the passings between them to the earlier ride', async () => {
    const [first, second] = await readRidesWithSamples(app);

    expect(first.ride.endedAt).toBe(secondStartMs - SAMPLE_LAP_MS / 4);
    expect(second.passings[0].timestampMs).toBe(secondStartMs);
  });

  it('changes nothing when it is resent', async () => {
    const expected = await readRidesWithSamples(app);

    await receiveRide(app, watchRide);

    expect(await readRidesWithSamples(app)).toEqual(expected);
  });
});

it('leaves a matching phone ride unchanged when the watch recorded nothing in it', async () => {
  await savePhoneRide(app, EARLIER_MS, 1);
  await savePhoneRide(app, EARLIER_MS + 100_000, 1);

  await receiveRide(app, createWatchRide(EARLIER_MS, 1));

  const rides = await readRidesWithSamples(app);
  expect(rides.map(({ ride }) => ride.recordedBy)).toEqual(['both', 'phone']);
});
