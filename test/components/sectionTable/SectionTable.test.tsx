import { screen } from '@testing-library/react-native';

import { TWELVE_LOOP_LAYOUT } from '../../../dev/sampleLayouts';
import { seedRide } from '../../../dev/seed/seedRides';
import { getLapLabels, openLap, openRidePage } from '../../support/lapScreens';
import { actAndSettle, pressControl, renderApp } from '../../support/renderApp';
import { createRideRecord, type LapTiming } from '../../support/rideRecords';

const TWO_LAPS = [
  [8000, 9000, 8500, 9500],
  [8400, 8800, 8900, 9100],
];

async function renderSectionsPage(timings: LapTiming[]) {
  const { runtime } = await renderApp();
  const { ride, passings } = createRideRecord(timings);
  await actAndSettle(() =>
    runtime.rides.write((transaction) => transaction.saveRide(ride, passings)),
  );
  await openRidePage('Sections');
}

it("lists each lap's times with its fastest, its slowest and the ride's bests", async () => {
  await renderSectionsPage(TWO_LAPS);

  expect(getLapLabels()).toEqual([
    'Lap 2, 35.20, 8.40, 8.80, 8.90, 9.10, Fastest: Corner 1, Slowest: Home straight, Section best: Back straight, Home straight',
    'Lap 1, 35.00, 8.00, 9.00, 8.50, 9.50, Best, Fastest: Corner 1, Slowest: Home straight, Section best: Corner 1, Corner 2',
  ]);
});

it("heads each column with the section's name, kind and best time", async () => {
  await renderSectionsPage(TWO_LAPS);

  const header = screen.getByLabelText(
    'Best of each section, Corner 1 8.00 s, Back straight 8.80 s, Corner 2 8.50 s, Home straight 9.10 s',
  );

  expect(header).toHaveTextContent(/Corner 1CornerBack straightStraight.*8\.008\.808\.509\.10/);
});

it('switches the laps and the bests to speed', async () => {
  await renderSectionsPage(TWO_LAPS);

  await pressControl('radio', 'Speed');

  expect(screen.getByLabelText(/^Lap 2,/)).toHaveTextContent(/42\.9.*40\.940\.439\.6/);
  expect(screen.getByLabelText(/^Best of each section, Corner 1 45\.0 km\/h/)).toBeOnTheScreen();
});

it('shows the ideal lap', async () => {
  await renderSectionsPage(TWO_LAPS);

  expect(screen.getByTestId('theoretical-best')).toHaveTextContent('Ideal lap34.40');
});

it('sets the average corner speed against the average straight speed', async () => {
  await renderSectionsPage(TWO_LAPS);

  expect(screen.getByTestId('corner-speed')).toHaveTextContent('Corner42.6km/h');
  expect(screen.getByTestId('straight-speed')).toHaveTextContent('Straight39.6km/h');
});

it('shows dashes for a section that was never timed, and for the ideal lap', async () => {
  await renderSectionsPage([[3000, 12_000, 10_000, 10_000]]);

  expect(getLapLabels()[0]).toContain('Lap 1, 35.00, –, 12.00');
  expect(screen.getByTestId('theoretical-best')).toHaveTextContent('Ideal lap–');
});

it('gives an invalid lap its reason and no section best', async () => {
  await renderSectionsPage([...TWO_LAPS, [7000, 400_000, 9000, 9000]]);

  expect(getLapLabels()[0]).toBe(
    'Lap 3, 7:05.00, 7.00, 6:40.00, 9.00, 9.00, Break, Fastest: Corner 1, Slowest: Back straight',
  );
});

it('opens a lap from its row', async () => {
  await renderSectionsPage(TWO_LAPS);

  await openLap(2);

  expect(screen.getByRole('heading', { name: 'Lap 2' })).toBeOnTheScreen();
});

it('explains a ride without section times', async () => {
  await renderSectionsPage([35_000]);

  expect(screen.getByText('No section times')).toBeOnTheScreen();
});

it('renders only the newest of 200 laps with 12 sections', async () => {
  const { runtime } = await renderApp({ layout: TWELVE_LOOP_LAYOUT });
  await actAndSettle(() => seedRide(runtime, { lapCount: 200, sampleCount: 0 }));

  await openRidePage('Sections');

  expect(getLapLabels()[0]).toMatch(/^Lap 200,/);
  expect(getLapLabels().length).toBeLessThan(30);
});
