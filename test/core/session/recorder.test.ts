import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { LINKED_SETTINGS, SAMPLE_START_MS } from '../../../dev/sampleData';
import { createSamplePassing } from '../../../dev/scriptedSkater';
import { selectHeartRateSamples } from '../../../src/core/storage/heartRateTable';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import { skateSession } from '../../support/skateSession';
import { readStoredLapDurations, readStoredRides } from '../../support/storedRides';

const HOUR_MS = 3_600_000;

describe('starting', () => {
  it('starts a session at the first passing', async () => {
    const app = await launchHeadlessApp();

    await app.skater.crossLoop('corner2Exit', 5000);

    expect(app.runtime.recorder.phase.get()).toBe('recording');
    expect((await readStoredRides(app))[0].ride.startedAt).toBe(SAMPLE_START_MS + 5000);
  });

  it('does not listen in the background without a session', async () => {
    const { services } = await launchHeadlessApp();

    services.appState.setForeground(false);

    expect(services.timingFeed.getSubscriberCount()).toBe(0);
  });

  it('keeps recording in the background', async () => {
    const app = await launchHeadlessApp();
    app.runtime.recorder.start();
    app.services.appState.setForeground(false);

    await skateSession(app, [35_200]);

    expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
  });

  it('creates one ride when started twice', async () => {
    const app = await launchHeadlessApp();

    app.runtime.recorder.start();
    app.runtime.recorder.start();
    await app.services.clock.advance(0);

    expect(await readStoredRides(app)).toHaveLength(1);
  });

  it('does not start without a transponder or test mode', async () => {
    const { runtime } = await launchHeadlessApp({ settings: {} });

    runtime.recorder.start();

    expect(runtime.recorder.phase.get()).toBe('ready');
  });

  it('does not start a session for a passing of an unknown loop', async () => {
    const app = await launchHeadlessApp();

    await app.skater.crossLoop('pitLane');

    expect(await readStoredRides(app)).toEqual([]);
  });

  it('starts with the lane and finish loop that were chosen while it listened', async () => {
    const app = await launchHeadlessApp();
    const changes = { lane: 'warmup', finishLoopId: 'corner1Exit' };

    app.runtime.settings.update(changes);
    await app.skater.crossLoop('finish');

    expect(await readStoredRides(app)).toMatchObject([{ ride: changes }]);
  });

  it('uses the first loop when the stored finish loop does not exist', async () => {
    const app = await launchHeadlessApp({ settings: { ...LINKED_SETTINGS, finishLoopId: 'gone' } });

    await skateSession(app, [35_200]);

    expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
  });
});

describe('recording', () => {
  it('moves the start back for a late passing', async () => {
    const app = await launchHeadlessApp();
    await app.skater.crossLoop('finish', 40_000);

    app.services.timingFeed.send([createSamplePassing('finish', SAMPLE_START_MS + 5000)]);
    await app.services.clock.advance(0);

    expect(await readStoredLapDurations(app)).toEqual([[35_000]]);
  });

  it.each([
    ['two hours before the ride', -2 * HOUR_MS],
    ['a year ahead', 8760 * HOUR_MS],
  ])('drops a passing dated %s', async (_description, offsetMs) => {
    const app = await launchHeadlessApp();
    await skateSession(app, [35_200]);

    app.services.timingFeed.send([createSamplePassing('finish', SAMPLE_START_MS + offsetMs)]);
    await app.skater.skateLaps([34_100]);

    expect(await readStoredLapDurations(app)).toEqual([[35_200, 34_100]]);
  });

  it('keeps feed time steady when the device clock is changed', async () => {
    const { runtime, services, skater } = await launchHeadlessApp();
    await skater.crossLoop('finish');

    services.clock.shiftWallTime(60_000);
    await services.clock.advance(1000);

    expect(runtime.recorder.getFeedTimeMs()).toBe(SAMPLE_START_MS + 1000);
  });

  it.each([-2 * HOUR_MS, -60_000, 60_000, 2 * HOUR_MS])(
    'records a whole ride with a device clock that is off by %i ms',
    async (offsetMs) => {
      const app = await launchHeadlessApp();
      app.services.clock.shiftWallTime(offsetMs);
      app.runtime.recorder.start();

      await skateSession(app, [35_200, 34_100]);
      await app.runtime.recorder.stop();

      const [{ ride, laps }] = await readStoredRides(app);
      expect(laps.map((lap) => lap.durationMs)).toEqual([35_200, 34_100]);
      expect(ride.endedAt - ride.startedAt).toBeLessThanOrEqual(69_300 + 60_000);
    },
  );

  it('applies a lane change to the lap in progress, not to the lap just ended', async () => {
    const app = await launchHeadlessApp();
    await skateSession(app, [40_000]);

    app.runtime.settings.update({ lane: 'warmup' });
    await app.skater.skateLaps([40_000]);

    expect((await readStoredRides(app))[0].laps.map((lap) => lap.lane)).toEqual([
      'inner',
      'warmup',
    ]);
  });

  it('commits a heart rate sample within 5 s', async () => {
    const app = await launchHeadlessApp();
    await app.skater.crossLoop('finish');
    const sample = { timestampMs: SAMPLE_START_MS, bpm: 150, source: 'strap' };

    app.runtime.recorder.addHeartRateSample(sample);
    await app.services.clock.advance(5000);

    const [{ ride }] = await readStoredRides(app);
    expect(await app.runtime.rides.read((sql) => selectHeartRateSamples(sql, ride.id))).toEqual([
      sample,
    ]);
  });

  it('writes a backfill of 2,000 passings in one transaction', async () => {
    const app = await launchHeadlessApp();
    await app.skater.crossLoop('finish');
    app.services.timingFeed.setOffline(true);
    await app.skater.skateLaps(Array(500).fill(7000));
    const statements = [];
    app.services.databases.subscribeToStatements((statement) => statements.push(statement));

    app.services.timingFeed.setOffline(false);
    await app.services.clock.advance(0);

    expect((await readStoredRides(app))[0].passings).toHaveLength(2001);
    expect(statements.filter((statement) => statement === 'COMMIT')).toHaveLength(1);
  });
});

describe('when writes fail', () => {
  async function skateWithFailingWrites() {
    const app = await launchHeadlessApp();
    await app.skater.crossLoop('finish');
    app.services.databases.setFailure((statement) => statement.includes('INTO laps'));
    await app.skater.skateLaps([35_200, 34_100]);
    return app;
  }

  it('shows no lap that is not committed', async () => {
    const { runtime } = await skateWithFailingWrites();

    expect(runtime.rides.sessionRecord.get().laps).toEqual([]);
  });

  it('stores every passing once writes succeed again', async () => {
    const app = await skateWithFailingWrites();

    app.services.databases.setFailure(null);
    await app.services.clock.advance(2000);

    expect(await readStoredLapDurations(app)).toEqual([[35_200, 34_100]]);
  });
});

describe('stopping', () => {
  it('fetches a passing that never arrived live', async () => {
    const app = await launchHeadlessApp();
    await app.skater.crossLoop('finish');
    await app.skater.crossLoop('finish', 69_300);
    app.persistentState.feedLog.push(createSamplePassing('finish', SAMPLE_START_MS + 35_200));

    await app.runtime.recorder.stop();

    expect(await readStoredLapDurations(app)).toEqual([[35_200, 34_100]]);
  });

  it('discards a ride without laps', async () => {
    const app = await launchHeadlessApp();
    await app.skater.crossLoop('finish');

    expect((await app.runtime.recorder.stop()).outcome).toBe('discarded');
    expect(await readStoredRides(app)).toEqual([]);
  });

  it('ignores later passings', async () => {
    const app = await launchHeadlessApp();
    await skateSession(app, [35_200]);

    await app.runtime.recorder.stop();
    await app.skater.skateLaps([34_100, 34_500]);

    expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
  });

  it('completes a ride that ended offline when the network returns, up to its end', async () => {
    const app = await launchHeadlessApp();
    app.runtime.recorder.start();
    app.services.timingFeed.setOffline(true);
    await skateSession(app, [35_200]);
    await app.runtime.recorder.stop();
    await app.skater.skateLaps([34_100]);

    app.services.timingFeed.setOffline(false);
    app.services.network.setConnected(true);
    await app.services.clock.advance(0);

    expect(await readStoredRides(app)).toMatchObject([
      { ride: { needsBackfill: false }, laps: [{ durationMs: 35_200 }] },
    ]);
  });

  it.each([
    ['saved', async () => undefined],
    ['deleted', deleteRide],
  ])('keeps the redelivered passings of a %s ride out of the next', async (_state, afterStop) => {
    const app = await launchHeadlessApp();
    await skateSession(app, [35_200]);
    await afterStop(app.runtime.rides, (await app.runtime.recorder.stop()).rideId);
    await app.services.clock.advance(60_000);

    app.runtime.recorder.start();
    app.services.timingFeed.send([...app.persistentState.feedLog]);
    await app.services.clock.advance(0);

    expect(app.runtime.rides.sessionRecord.get().passings).toEqual([]);
  });
});
