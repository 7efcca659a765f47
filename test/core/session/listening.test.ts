import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { skateSession } from '../../support/skateSession';
import { readStoredLapDurations, readStoredRides } from '../../support/storedRides';

const MINUTE_MS = 60_000;

describe('a return to the foreground after Stop', () => {
  async function skateAgainAfter(backgroundMs) {
    const app = await launchHeadlessApp();
    await skateSession(app, [35_200]);
    await app.runtime.recorder.stop();
    app.services.appState.setForeground(false);
    await app.services.clock.advance(backgroundMs);
    app.services.appState.setForeground(true);
    await skateSession(app, [34_100]);
    return app;
  }

  it('does not listen within 60 minutes', async () => {
    const app = await skateAgainAfter(59 * MINUTE_MS);

    expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
  });

  it('listens as a new launch does after 60 minutes', async () => {
    const app = await skateAgainAfter(60 * MINUTE_MS);

    expect(await readStoredLapDurations(app)).toEqual([[35_200], [34_100]]);
  });
});

describe('a first passing whose write is being retried', () => {
  async function changeDuringRetry(applyChange) {
    const app = await launchHeadlessApp();
    app.services.databases.setFailure((statement) => statement.includes('INTO passings'));
    await app.skater.crossLoop('finish');
    applyChange(app);
    app.services.databases.setFailure(null);
    await app.services.clock.advance(2000);
    return app;
  }

  it('starts no real ride once test mode is on', async () => {
    const app = await changeDuringRetry(({ runtime }) =>
      runtime.settings.update({ testMode: true }),
    );

    expect(await readStoredRides(app)).toMatchObject([{ ride: { isTest: true } }]);
  });

  it('starts no ride once another transponder is linked', async () => {
    const app = await changeDuringRetry(({ runtime }) =>
      runtime.settings.update({ transponderId: 'CD67890' }),
    );

    expect(await readStoredRides(app)).toEqual([]);
  });

  it('starts a ride that keeps recording after the app has left the foreground', async () => {
    const app = await changeDuringRetry(({ services }) => services.appState.setForeground(false));

    await app.skater.crossLoop('finish', 33_200);

    expect(await readStoredLapDurations(app)).toEqual([[35_200]]);
  });
});

it('records nothing more after a backfill has started a ride that has already expired', async () => {
  const app = await launchHeadlessApp();
  app.services.timingFeed.setOffline(true);
  await skateSession(app, [35_200]);
  await app.services.clock.advance(61 * MINUTE_MS);
  app.services.timingFeed.setOffline(false);
  await app.services.clock.advance(0);

  await skateSession(app, [34_100]);

  expect(await readStoredRides(app)).toMatchObject([
    { ride: { state: 'finished' }, laps: [{ durationMs: 35_200 }] },
  ]);
});
