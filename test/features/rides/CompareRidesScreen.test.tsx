import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import type { GeneratedRide } from '../../../dev/seed/generateRide';
import { saveGeneratedRide } from '../../../dev/seed/seedRides';
import { deleteRide } from '../../../src/core/storage/rideEdits';
import type { Ride } from '../../../src/models/Ride';
import { actAndSettle, pressButton, pressControl } from '../../support/renderApp';
import { createRideRecord, createSamples } from '../../support/rideRecords';
import { renderRidesTab } from '../../support/rideScreens';

const LATER_RIDE: GeneratedRide = {
  ...createRideRecord([[8330, 8440, 8460, 8870], 35_000, 35_000, 35_000, 35_510], {
    id: 'later',
    iceQuality: 5,
    note: 'Fresh ice',
  }),
  samples: createSamples({ 0: 140, 1: 156 }),
};

function createEarlierRide(rideFields: Partial<Ride>): GeneratedRide {
  const { ride, passings } = createRideRecord([[8700, 8410, 8880, 9320], 36_000], rideFields);
  return {
    ride: {
      ...ride,
      id: 'earlier',
      startedAt: ride.startedAt - millisecondsInDay,
      endedAt: ride.endedAt! - millisecondsInDay,
    },
    passings: passings.map((passing) => ({
      ...passing,
      timestampMs: passing.timestampMs - millisecondsInDay,
    })),
    samples: [],
  };
}

/** Selects the earlier ride first. */
async function renderComparison(earlierRideFields: Partial<Ride> = {}) {
  const app = await renderRidesTab([]);
  await actAndSettle(() =>
    app.runtime.rides.write(async (transaction) => {
      await saveGeneratedRide(transaction, LATER_RIDE);
      await saveGeneratedRide(transaction, createEarlierRide(earlierRideFields));
    }),
  );
  await pressButton('Compare');
  await pressControl('checkbox', /8 January/);
  await pressControl('checkbox', /9 January/);
  await pressButton('Compare rides');
  return app;
}

it.each([
  'Best lap: 34.10 (1.21 faster) against 35.31',
  'Best 5 in a row: 2:54.61 against none',
  'Back straight: 8.44 against 8.41 (0.03 faster)',
  'Avg heart rate, bpm: 148 against none',
  'Ice quality: 5 stars against none',
  'Sat 9 Jan: from 34.10 to 35.51. Fri 8 Jan: from 35.31 to 36.00',
])('states "%s", the later ride first', async (expectedLabel) => {
  await renderComparison();

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows both notes', async () => {
  await renderComparison({ note: 'Soft and crowded' });

  expect(screen.getAllByText(/^(Fresh ice|Soft and crowded)$/)).toHaveLength(2);
});

it('marks neither time as faster when the lanes differ in length', async () => {
  await renderComparison({ lane: 'warmup' });

  expect(
    screen.getByLabelText('Best lap, distances differ: 34.10 against 35.31'),
  ).toBeOnTheScreen();
});

it('says so when a ride is removed while it is open', async () => {
  const { runtime } = await renderComparison();

  await actAndSettle(() => deleteRide(runtime.rides, 'earlier'));

  expect(screen.getByText('This ride is no longer here')).toBeOnTheScreen();
});
