import { screen } from '@testing-library/react-native';

import { createSamplePassing } from '../../../dev/scriptedSkater';
import { getLapLabels, renderLapsTab } from '../../support/lapScreens';
import { actAndSettle, openTab, pressButton, renderApp } from '../../support/renderApp';

/** A row that renders again gets a new props object. */
function getRowProps(index: number) {
  return screen.getByLabelText(new RegExp(`^Lap ${index},`)).props;
}

it('leads to Live when there is no session', async () => {
  await renderApp();
  await openTab('Laps');

  await pressButton('Go to Live');

  expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected();
});

it('says when the first lap will appear', async () => {
  await renderLapsTab([]);

  expect(screen.getByText('No laps yet')).toBeOnTheScreen();
});

it('counts every lap, and takes the best and the distance from the valid ones', async () => {
  await renderLapsTab([35_200, 19_000, 34_100]);

  expect(screen.getByTestId('lap-count')).toHaveTextContent('Laps3');
  expect(screen.getByTestId('lap-best')).toHaveTextContent('Best34.10');
  expect(screen.getByTestId('lap-distance')).toHaveTextContent('Distance0.8km');
});

it('shows no best while every lap is invalid', async () => {
  await renderLapsTab([19_000]);

  expect(screen.getByTestId('lap-best')).toHaveTextContent('Best–');
});

it('labels rest laps, breaks and laps that are too short', async () => {
  await renderLapsTab([34_100, 84_300, 120_000, 400_000, 19_000]);

  expect(getLapLabels()).toEqual([
    'Lap 5, 19.00, Too short',
    'Lap 4, 6:40.00, Break',
    'Lap 3, 2:00.00, +1:25.90, Rest, 12.0 km/h',
    'Lap 2, 1:24.30, +50.20 s, Rest, 17.1 km/h',
    'Lap 1, 34.10, Best, 42.2 km/h',
  ]);
});

it("heads each set's laps with its total and average", async () => {
  await renderLapsTab([36_420, 35_870, 84_300, 35_200, 34_940, 34_100]);

  const items = screen.getAllByLabelText(/^(Set|Lap) \d,/);

  expect(
    items.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel.slice(0, 5)),
  ).toEqual([
    'Set 2, 3 laps, total 1:44.24, average 34.74',
    'Lap 6',
    'Lap 5',
    'Lap 4',
    'Lap 3',
    'Set 1, 2 laps, total 1:12.29, average 36.14',
    'Lap 2',
    'Lap 1',
  ]);
});

it('renumbers the laps when a late finish passing splits one', async () => {
  const { skater, services } = await renderLapsTab([]);
  const latePassing = createSamplePassing('finish', skater.getRinkTimeMs() + 35_200);
  await actAndSettle(() => skater.crossLoop('finish', 69_300));

  await actAndSettle(() => {
    services.timingFeed.send([latePassing]);
    return services.clock.advance(0);
  });

  expect(getLapLabels()).toEqual([
    'Lap 2, 34.10, Best, 42.2 km/h',
    'Lap 1, 35.20, +1.10 s, 40.9 km/h',
  ]);
});

it('does not render a row again for a passing that changes no lap', async () => {
  const { skater } = await renderLapsTab([35_200, 34_100]);
  const propsBefore = getRowProps(1);

  await actAndSettle(() => skater.skateSections([9000]));

  expect(getRowProps(1)).toBe(propsBefore);
});

it('does not render an unchanged row again for a new lap', async () => {
  const { skater } = await renderLapsTab([35_200, 34_100]);
  const propsBefore = getRowProps(1);

  await actAndSettle(() => skater.skateLaps([34_500]));

  expect(getRowProps(1)).toBe(propsBefore);
});

it('renders only the newest laps of a long session', async () => {
  await renderLapsTab(Array(60).fill(35_000));

  expect(getLapLabels()[0]).toMatch(/^Lap 60,/);
  expect(getLapLabels().length).toBeLessThan(30);
});
