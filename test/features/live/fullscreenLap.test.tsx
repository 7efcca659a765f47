import { screen } from '@testing-library/react-native';

import { actAndSettle, pressButton, renderApp } from '../../support/renderApp';
import { skateSession } from '../../support/skateSession';

async function openFullscreenLap(lapsMs) {
  const app = await renderApp();
  await pressButton('Barrier view');
  await actAndSettle(() => skateSession(app, lapsMs));
  return app;
}

it('shows the last lap and the best lap', async () => {
  await openFullscreenLap([34_100, 35_200]);

  expect(screen.getByTestId('fullscreen-lap-time')).toHaveTextContent('35.20');
  expect(screen.getByText('Best 34.10')).toBeOnTheScreen();
});

it.each([
  [34_940, '0.26 seconds faster than the lap before'],
  [35_500, '0.30 seconds slower than the lap before'],
  [35_205, 'The same time as the lap before'],
])('describes %i ms after 35,200 ms as "%s"', async (lapMs, expectedLabel) => {
  await openFullscreenLap([35_200, lapMs]);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows no change from a break', async () => {
  await openFullscreenLap([400_000, 35_200]);

  expect(screen.queryByLabelText(/the lap before/)).toBeNull();
});

it('shows when timing is offline', async () => {
  const { services } = await openFullscreenLap([35_200]);

  await actAndSettle(() => services.timingFeed.setOffline(true));

  expect(screen.getByText('Timing offline — reconnecting')).toBeOnTheScreen();
});

it('is immersive and keeps the screen on', async () => {
  const { services } = await openFullscreenLap([]);

  expect(services.display.state).toMatchObject({ isFullscreen: true, isKeptOn: true });
});

it('restores the system bars on leaving, and keeps the screen on for the session', async () => {
  const { services } = await openFullscreenLap([]);

  await pressButton('Leave barrier view');

  expect(services.display.state).toMatchObject({ isFullscreen: false, isKeptOn: true });
});
