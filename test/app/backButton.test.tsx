import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { actAndSettle, openTab, pressButton } from '../support/renderApp';
import { renderSession } from '../support/sessionScreens';

function pressSystemBack() {
  return actAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('closes the Stop question and keeps the session', async () => {
  await renderSession([35_200]);
  await pressButton('Stop session');

  await pressSystemBack();

  expect(screen.queryByText('Stop this session?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Stop session' })).toBeOnTheScreen();
});

it('leaves the barrier view and restores the system bars', async () => {
  const { services } = await renderSession([35_200]);
  await pressButton('Barrier view');

  await pressSystemBack();

  expect(services.display.state.isFullscreen).toBe(false);
});

it('returns from a lap to the lap list', async () => {
  await renderSession([35_200]);
  await openTab('Laps');
  await pressButton(/^Lap 1/);

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Laps' })).toBeOnTheScreen();
});

it('returns from another tab to Live', async () => {
  await renderSession([35_200]);
  await openTab('Settings');

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Live' })).toBeOnTheScreen();
});
