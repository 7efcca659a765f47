import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { skateSession } from '../../support/skateSession';
import { readStoredRides } from '../../support/storedRides';

async function stopDuringOutage() {
  const app = await launchHeadlessApp();
  await skateSession(app, [35_200]);
  app.services.timingFeed.setOffline(true);
  await app.runtime.recorder.stop();
  app.services.timingFeed.setOffline(false);
  return app;
}

it('completes a ride on return to the foreground when the network never changed', async () => {
  const app = await stopDuringOutage();

  app.services.appState.setForeground(true);
  await app.services.clock.advance(0);

  expect(await readStoredRides(app)).toMatchObject([{ ride: { needsBackfill: false } }]);
});

it('fetches an incomplete ride once when several triggers coincide', async () => {
  const { services } = await stopDuringOutage();
  const fetchSince = jest.spyOn(services.timingFeed, 'fetchSince');

  services.appState.setForeground(true);
  services.network.setConnected(true);
  await services.clock.advance(0);

  expect(fetchSince).toHaveBeenCalledTimes(1);
});
