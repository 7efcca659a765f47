import { screen } from '@testing-library/react-native';

import { actAndSettle, openTab, pressButton, renderApp } from '../support/renderApp';
import { renderSession, stopAndSaveSession } from '../support/sessionScreens';

it('check 5: a 100 m section in 9.00 s shows 40.0 km/h before the lap ends', async () => {
  const { skater } = await renderApp();
  await actAndSettle(() => skater.crossLoop('finish'));

  await actAndSettle(() => skater.crossLoop('corner1Exit', 9000));

  expect(screen.getByTestId('live-speed')).toHaveTextContent(/40\.0/);
  expect(screen.getByTestId('last-lap')).toHaveTextContent(/No laps yet/);
});

describe('check 7: with the network cut', () => {
  async function cutNetworkInMidRide() {
    const app = await renderSession([35_200]);
    await actAndSettle(() => app.services.timingFeed.setOffline(true));
    await actAndSettle(() => app.skater.skateLaps([34_100, 36_000]));
    return app;
  }

  it('the offline status appears', async () => {
    await cutNetworkInMidRide();

    expect(screen.getByText('Timing offline — reconnecting')).toBeOnTheScreen();
  });

  it('the timer keeps running', async () => {
    await cutNetworkInMidRide();

    expect(screen.getByTestId('running-time')).toHaveTextContent('1:10.1');
  });

  it('the missed laps fill in after reconnect', async () => {
    const { services } = await cutNetworkInMidRide();

    await actAndSettle(() => services.timingFeed.setOffline(false));

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.getByTestId('last-lap')).toHaveTextContent(/36\.00/);
    expect(screen.getByTestId('best-lap')).toHaveTextContent(/34\.10Lap 2/);
  });
});

describe('check 12: in test mode without a transponder', () => {
  async function skateTestSession() {
    const { services } = await renderApp({ settings: {} });
    await pressButton('Try test mode');
    await actAndSettle(() => services.clock.advance(40_000));
  }

  it('a lap appears within 40 s', async () => {
    await skateTestSession();

    expect(screen.getByTestId('last-lap')).toHaveTextContent(/3[2-8]\.\d\d/);
  });

  it('the saved ride is labelled Test', async () => {
    await skateTestSession();

    await stopAndSaveSession();
    await pressButton('Back');
    await openTab('Rides');

    expect(screen.getByText('Test')).toBeOnTheScreen();
  });
});
