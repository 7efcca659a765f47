import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { createSamplePassing } from '../../../dev/scriptedSkater';
import { referenceLapAtom } from '../../../src/atoms/sessionAtoms';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import { skateSession } from '../../support/skateSession';

function getBestMs({ runtime }) {
  return runtime.store.get(referenceLapAtom)?.durationMs;
}

function collectBestDeltas({ runtime }) {
  const deltasMs = [];
  runtime.lapEvents.subscribe(({ bestDeltaMs }) => deltasMs.push(bestDeltaMs));
  return deltasMs;
}

async function launchAfterEarlierRide(lapMs) {
  const earlierApp = await launchHeadlessApp();
  await skateSession(earlierApp, [lapMs]);
  const { rideId } = await earlierApp.runtime.recorder.stop();
  return { ...(await launchHeadlessApp(earlierApp.terminate(60_000))), earlierRideId: rideId };
}

describe('the best of the day', () => {
  it("includes the day's earlier rides", async () => {
    const app = await launchAfterEarlierRide(33_000);

    await skateSession(app, [35_200]);

    expect(getBestMs(app)).toBe(33_000);
  });

  it('is refreshed after a delete', async () => {
    const app = await launchAfterEarlierRide(33_000);
    await skateSession(app, [35_200]);

    await deleteRide(app.runtime.rides, app.earlierRideId);
    await app.services.clock.advance(0);

    expect(getBestMs(app)).toBe(35_200);
  });

  it('is cleared at midnight, also in mid-ride', async () => {
    const app = await launchHeadlessApp({ startMs: new Date(2027, 0, 9, 23, 59).getTime() });
    await skateSession(app, [35_200]);

    await app.services.clock.advance(25_000);

    expect(getBestMs(app)).toBeUndefined();
  });

  it('is cleared at midnight when storage cannot be read', async () => {
    const app = await launchAfterEarlierRide(33_000);
    app.services.databases.setFailure(() => true);

    await app.services.clock.advance(24 * 3_600_000);

    expect(getBestMs(app)).toBeUndefined();
  });

  it('leaves test rides out', async () => {
    const app = await launchAfterEarlierRide(45_000);
    app.runtime.settings.update({ testMode: true });
    await app.services.clock.advance(80_000);
    await app.runtime.recorder.stop();

    app.runtime.settings.update({ testMode: false });

    expect(getBestMs(app)).toBe(45_000);
  });

  it("is replaced by a test ride's own best during that ride", async () => {
    const app = await launchAfterEarlierRide(25_000);

    app.runtime.settings.update({ testMode: true });
    await app.services.clock.advance(40_000);

    expect(getBestMs(app)).toBeGreaterThanOrEqual(32_000);
  });
});

describe('a lap event', () => {
  it('reports a best lap only when it beats an earlier best in hundredths', async () => {
    const app = await launchHeadlessApp();
    const deltasMs = collectBestDeltas(app);

    await skateSession(app, [35_209, 35_201, 34_100, 19_000]);

    expect(deltasMs).toEqual([null, null, -1100, null]);
  });

  it("measures a session's first lap against an earlier ride", async () => {
    const app = await launchAfterEarlierRide(35_200);
    const deltasMs = collectBestDeltas(app);

    await skateSession(app, [34_100]);

    expect(deltasMs).toEqual([-1100]);
  });

  it('is not sent for a backfilled lap that ended over 15 s ago', async () => {
    const app = await launchHeadlessApp();
    const deltasMs = collectBestDeltas(app);
    await app.skater.crossLoop('finish');
    app.services.timingFeed.setOffline(true);
    await app.skater.skateLaps([35_200, 34_100]);
    await app.services.clock.advance(15_001);

    app.services.timingFeed.setOffline(false);
    await app.services.clock.advance(0);

    expect(deltasMs).toEqual([]);
  });

  it('is sent once when a late passing renumbers the lap', async () => {
    const app = await launchHeadlessApp();
    const deltasMs = collectBestDeltas(app);
    await app.skater.crossLoop('finish');
    const { timestampMs } = await app.skater.crossLoop('finish', 70_000);

    app.services.timingFeed.send([createSamplePassing('finish', timestampMs - 34_000)]);
    await app.services.clock.advance(0);

    expect(deltasMs).toHaveLength(1);
  });
});
