import { screen } from '@testing-library/react-native';

import { referenceLapAtom } from '../../../src/atoms/sessionAtoms';
import { getLapLabels, openLap, openRidePage, renderLapsTab } from '../../support/lapScreens';
import { actAndSettle, openTab, pressButton, relaunchApp } from '../../support/renderApp';

const LAP_TIMES_MS = [35_200, 34_100, 36_000];

async function excludeLap(index: number) {
  await openLap(index);
  await pressButton('Lap options');
  await pressButton(/Exclude this lap/);
}

it('moves the best and the deltas to the remaining laps', async () => {
  await renderLapsTab(LAP_TIMES_MS);

  await excludeLap(2);
  await pressButton('Back');

  expect(getLapLabels()).toEqual([
    'Lap 3, 36.00, +0.80 s, 40.0 km/h',
    'Lap 2, 34.10, Excluded, 42.2 km/h',
    'Lap 1, 35.20, Best, 40.9 km/h',
  ]);
});

it('takes the lap out of the distance but not out of the count', async () => {
  await renderLapsTab(LAP_TIMES_MS);

  await excludeLap(2);
  await pressButton('Back');

  expect(screen.getByTestId('lap-count')).toHaveTextContent('Laps3');
  expect(screen.getByTestId('lap-distance')).toHaveTextContent('Distance0.8km');
});

it('moves the best of the day, and moves it back on Undo', async () => {
  const { runtime } = await renderLapsTab(LAP_TIMES_MS);

  await excludeLap(2);
  expect(runtime.store.get(referenceLapAtom)?.durationMs).toBe(35_200);

  await pressButton('Undo');
  expect(runtime.store.get(referenceLapAtom)?.durationMs).toBe(34_100);
});

it('moves the best of the day when the lap belongs to an earlier ride', async () => {
  const app = await renderLapsTab(LAP_TIMES_MS);
  await actAndSettle(app.runtime.recorder.stop);
  const { runtime } = await relaunchApp(app, 60_000);
  await openRidePage('Laps');

  await excludeLap(2);

  expect(runtime.store.get(referenceLapAtom)?.durationMs).toBe(35_200);
});

it('counts the lap again from the notice', async () => {
  await renderLapsTab(LAP_TIMES_MS);
  await excludeLap(2);

  await pressButton('Count this lap again');

  expect(screen.getByTestId('lap-time')).toHaveTextContent(/Best/);
});

it('counts the lap again from the menu', async () => {
  await renderLapsTab(LAP_TIMES_MS);
  await excludeLap(2);

  await pressButton('Lap options');
  await pressButton(/It counts for bests and totals again/);

  expect(screen.getByTestId('lap-time')).toHaveTextContent(/Best/);
});

it('keeps the exclusion through later laps and a relaunch', async () => {
  const app = await renderLapsTab(LAP_TIMES_MS);
  await excludeLap(2);
  await actAndSettle(() => app.skater.skateLaps([35_500]));

  await relaunchApp(app);
  await openTab('Laps');

  expect(getLapLabels()).toContain('Lap 2, 34.10, Excluded, 42.2 km/h');
});

it('shows a failed save, and saves on Try again', async () => {
  const { services } = await renderLapsTab(LAP_TIMES_MS);
  services.databases.setFailure((statement) => statement.startsWith('INSERT'));

  await excludeLap(2);
  expect(screen.getByText("That change wasn't saved.")).toBeOnTheScreen();
  expect(screen.getByTestId('lap-time')).toHaveTextContent(/Best/);

  services.databases.setFailure(null);
  await pressButton('Try again');
  expect(screen.getByTestId('lap-time')).toHaveTextContent(/Excluded/);
});

it('has no menu for a lap that already does not count', async () => {
  await renderLapsTab([19_000]);

  await openLap(1);

  expect(screen.getByRole('button', { name: 'Lap options' })).toBeDisabled();
});
