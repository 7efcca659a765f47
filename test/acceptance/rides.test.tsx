import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl, relaunchApp } from '../support/renderApp';
import { renderRideDetail, typeNote } from '../support/rideScreens';
import { renderSession, stopAndSaveSession } from '../support/sessionScreens';

const EMPTY_TEXT = 'No rides yet — start a session on Live.';
const RIDE_NAME = /Saturday 9 January/;

async function stopSessionOfThreeLaps() {
  const app = await renderSession([35_200, 34_100, 36_000]);
  await stopAndSaveSession();
  return app;
}

async function deleteOnlyRide() {
  const app = await renderRideDetail();
  await pressButton('Delete ride');
  await pressButton('Delete');
  return app;
}

it('check 8: a stopped session of 3 laps appears in Rides', async () => {
  await stopSessionOfThreeLaps();

  await pressButton('Back');
  await openTab('Rides');

  expect(screen.getByRole('button', { name: RIDE_NAME })).toHaveTextContent(/3 laps.*34\.10/);
});

it('check 8: a note and 4 stars are kept when the app is reopened', async () => {
  const app = await stopSessionOfThreeLaps();
  await typeNote('Hard ice, good glide');
  await pressControl('radio', '4 stars');

  await relaunchApp(app);
  await openTab('Rides');
  await pressButton(RIDE_NAME);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hard ice, good glide');
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
});

it('check 9: deleting the only ride shows the empty state', async () => {
  await deleteOnlyRide();

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('check 9: a deleted ride is still gone when the app is reopened', async () => {
  await relaunchApp(await deleteOnlyRide());

  await openTab('Rides');

  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});
