import { screen, within } from '@testing-library/react-native';

import { LINKED_SETTINGS } from '../../dev/sampleData';
import { getLapLabels, renderLapsTab } from '../support/lapScreens';
import { actAndSettle } from '../support/renderApp';

it('check 3: finish passings 35.20 and 34.10 s apart list two laps, the second as the best', async () => {
  const { skater } = await renderLapsTab([]);

  await actAndSettle(() => skater.crossLoop('finish', 35_200));
  await actAndSettle(() => skater.crossLoop('finish', 34_100));

  expect(getLapLabels()).toEqual([
    'Lap 2, 34.10, Best, 42.2 km/h',
    'Lap 1, 35.20, +1.10 s, 40.9 km/h',
  ]);
  expect(within(screen.getByLabelText(/^Lap 2,/)).getByText('Best')).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/^Lap 1,/)).getByText('+1.10 s')).toBeOnTheScreen();
});

it('check 4: a 40.00 s lap in the inner lane shows 36.0 km/h', async () => {
  await renderLapsTab([40_000], { settings: { ...LINKED_SETTINGS, lane: 'inner' } });

  expect(screen.getByLabelText(/^Lap 1,/)).toHaveTextContent(/40\.00.*36\.0km\/h/);
});

it('check 6: a passingId that is sent twice is one lap boundary', async () => {
  const { skater, services } = await renderLapsTab([]);

  await actAndSettle(async () => {
    const passing = await skater.crossLoop('finish', 35_200);
    await services.clock.advance(25_000);
    // A later timestamp keeps the rule for duplicate reads from hiding the repeat.
    services.timingFeed.send([passing, { ...passing, timestampMs: skater.getRinkTimeMs() }]);
    await skater.crossLoop('finish', 9100);
  });

  expect(getLapLabels()).toEqual([
    'Lap 2, 34.10, Best, 42.2 km/h',
    'Lap 1, 35.20, +1.10 s, 40.9 km/h',
  ]);
});
