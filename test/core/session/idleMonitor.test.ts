import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { skateSession } from '../../support/skateSession';
import { readStoredRides } from '../../support/storedRides';

const MINUTE_MS = 60_000;

async function waitAfterOneLap(idleMs) {
  const app = await launchHeadlessApp();
  await skateSession(app, [35_200]);
  await app.services.clock.advance(idleMs);
  return app;
}

it('asks nothing just before 10 minutes without a passing', async () => {
  const { runtime } = await waitAfterOneLap(10 * MINUTE_MS - 1);

  expect(runtime.idleMonitor.prompt.get()).toBeNull();
});

it('asks whether to end after 10 minutes without a passing', async () => {
  const { runtime } = await waitAfterOneLap(10 * MINUTE_MS);

  expect(runtime.idleMonitor.prompt.get()).toBe('endSession');
});

it('withdraws the question at the next passing', async () => {
  const { runtime, skater } = await waitAfterOneLap(20 * MINUTE_MS);

  await skater.crossLoop('corner1Exit');

  expect(runtime.idleMonitor.prompt.get()).toBeNull();
});

it('asks again in the next pause after the question was dismissed', async () => {
  const { runtime, services, skater } = await waitAfterOneLap(10 * MINUTE_MS);
  runtime.idleMonitor.dismissEndPrompt();

  await skater.crossLoop('corner1Exit');
  await services.clock.advance(10 * MINUTE_MS);

  expect(runtime.idleMonitor.prompt.get()).toBe('endSession');
});

it('finishes the ride at its last passing after 60 minutes', async () => {
  const app = await waitAfterOneLap(60 * MINUTE_MS);

  expect(await readStoredRides(app)).toMatchObject([
    { ride: { state: 'finished', endedAt: SAMPLE_START_MS + 35_200 } },
  ]);
});

it('keeps an expired ride without laps until the feed confirms that', async () => {
  const app = await launchHeadlessApp();
  app.runtime.recorder.start();
  app.services.timingFeed.setOffline(true);

  await app.services.clock.advance(60 * MINUTE_MS);

  expect(await readStoredRides(app)).toMatchObject([
    { ride: { state: 'finished', needsBackfill: true } },
  ]);
});

it('ends a test session after 30 minutes', async () => {
  const app = await launchHeadlessApp({ settings: { testMode: true } });

  await app.services.clock.advance(31 * MINUTE_MS);

  expect(await readStoredRides(app)).toMatchObject([
    { ride: { state: 'finished', isTest: true, endedAt: SAMPLE_START_MS + 30 * MINUTE_MS } },
  ]);
});
