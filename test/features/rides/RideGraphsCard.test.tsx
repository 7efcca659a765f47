import { fireEvent, screen } from '@testing-library/react-native';

import { saveGeneratedRide } from '../../../dev/seed/seedRides';
import { PLOT_INSET } from '../../../src/components/chart/chartScales';
import { actAndSettle, pressButton } from '../../support/renderApp';
import { createRideRecord, createSamples } from '../../support/rideRecords';
import { renderRideDetail, renderRidesTab } from '../../support/rideScreens';

const RIDE_SECONDS = 476;
const SAMPLES = createSamples({ 10: 140, 20: 150, 455: 171, 465: 175 });

const getSlider = () => screen.getByRole('slider');

/** Shows two laps around a break, on a chart with one dp for each second. */
async function renderGraphs() {
  const { runtime } = await renderRidesTab([]);
  const record = createRideRecord([40_000, 400_000, 36_000]);
  await actAndSettle(() =>
    runtime.rides.write((transaction) =>
      saveGeneratedRide(transaction, { ...record, samples: SAMPLES }),
    ),
  );
  await pressButton(/Saturday 9 January/);
  const layout = { width: RIDE_SECONDS + 2 * PLOT_INSET };
  await actAndSettle(() => getSlider().props.onLayout({ nativeEvent: { layout } }));
}

function tapAtSecond(second: number) {
  const nativeEvent = { locationX: second + PLOT_INSET };
  fireEvent(screen.getByTestId('chart-tap-area'), 'responderRelease', { nativeEvent });
}

it('reads out the time, lap and values that are touched', async () => {
  await renderGraphs();

  tapAtSecond(455.5);

  expect(getSlider()).toHaveAccessibilityValue({
    text: '19:12:35, Lap 3 · 36.00, 40.0 km/h, 171 bpm',
  });
});

it('reads out a break without values', async () => {
  await renderGraphs();

  tapAtSecond(120.5);

  expect(getSlider()).toHaveAccessibilityValue({ text: '19:07:00, Lap 2 · Break' });
});

it('lets a screen reader step from lap to lap', async () => {
  await renderGraphs();

  for (const actionName of ['increment', 'increment', 'decrement']) {
    await actAndSettle(() =>
      getSlider().props.onAccessibilityAction({ nativeEvent: { actionName } }),
    );
  }

  expect(getSlider()).toHaveAccessibilityValue({ text: /Lap 1 · 40\.00, 36\.0 km\/h, 150 bpm/ });
});

it.each(['speed', 'heartRate'])('interrupts the %s line at the break', async (quantity) => {
  await renderGraphs();

  const line = screen.getByTestId(`chart-line-${quantity}`, { includeHiddenElements: true });

  expect(line.props.d.match(/M/g)).toHaveLength(2);
});

it.each([
  { direction: 'horizontal', pageX: 110, pageY: 102, isTaken: true },
  { direction: 'vertical', pageX: 107, pageY: 112, isTaken: false },
  { direction: 'very short', pageX: 103, pageY: 100, isTaken: false },
])('takes a $direction drag: $isTaken', async ({ pageX, pageY, isTaken }) => {
  await renderGraphs();
  const touchStart = { nativeEvent: { pageX: 100, pageY: 100 } };

  fireEvent(screen.getByTestId('chart-tap-area'), 'responderGrant', touchStart);

  expect(getSlider().props.onMoveShouldSetResponder({ nativeEvent: { pageX, pageY } })).toBe(
    isTaken,
  );
});

it('states the average and the maximum heart rate', async () => {
  await renderGraphs();

  expect(screen.getByText('avg 159 · max 175 bpm')).toBeOnTheScreen();
});

it('says how to record a heart rate when the ride has none', async () => {
  await renderRideDetail({ sampleCount: 0 });

  expect(screen.getByText(/choose a strap or your watch in Settings/)).toBeOnTheScreen();
});

it('draws only the heart rate of a ride without a valid lap', async () => {
  await renderRideDetail({ fastLapMs: 15_000 });

  expect(screen.getByText('No valid laps to draw.')).toBeOnTheScreen();
});
