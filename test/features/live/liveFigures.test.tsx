import { act, screen } from '@testing-library/react-native';

import { createSamplePassing } from '../../../dev/scriptedSkater';
import { actAndSettle, renderApp } from '../../support/renderApp';
import { renderSession } from '../../support/sessionScreens';
import { skateSession } from '../../support/skateSession';

it('shows the last lap with its speed beside the best of the day', async () => {
  await renderSession([34_100, 35_200]);

  expect(screen.getByTestId('last-lap')).toHaveTextContent(/35\.2040\.9 km\/h/);
  expect(screen.getByTestId('best-lap')).toHaveTextContent(/34\.10Lap 1/);
});

it('gives the reason for an invalid last lap', async () => {
  await renderSession([400_000]);

  expect(screen.getByTestId('last-lap')).toHaveTextContent(/6:40\.00Break/);
});

it('shows "Best lap!" with the gain', async () => {
  await renderSession([34_940, 34_100]);

  expect(screen.getByRole('alert')).toHaveTextContent(/Best lap!−0\.84 s/);
});

it('hides "Best lap!" after six seconds', async () => {
  const { services } = await renderSession([34_940, 34_100]);

  await actAndSettle(() => services.clock.advance(6000));

  expect(screen.queryByText('Best lap!')).toBeNull();
});

it('names the section in progress with the difference from the best lap', async () => {
  const { skater } = await renderSession([36_000]);

  await actAndSettle(() => skater.skateSections([8800, 8900]));

  expect(screen.getByText('Corner 2 · −0.30')).toBeOnTheScreen();
});

it('lights only the section in progress', async () => {
  const { skater } = await renderSession([]);
  const getStroke = (sectionId) =>
    screen.getByTestId(`track-section-${sectionId}`, { includeHiddenElements: true }).props.stroke;
  const litStroke = getStroke('corner1');

  await actAndSettle(() => skater.crossLoop('corner1Exit', 9000));

  expect(getStroke('backStraight')).toEqual(litStroke);
  expect(getStroke('corner1')).not.toEqual(litStroke);
});

it('shows a speed before the first finish passing', async () => {
  const { skater } = await renderApp();

  await actAndSettle(() => skater.crossLoop('corner1Exit'));
  await actAndSettle(() => skater.crossLoop('corner2Entry', 10_000));

  expect(screen.getByTestId('live-speed')).toHaveTextContent(/36\.0/);
});

it('shows a dash for a speed that is 60 s old', async () => {
  const { services } = await renderSession([36_000]);

  await actAndSettle(() => services.clock.advance(60_000));

  expect(screen.getByTestId('live-speed')).toHaveTextContent(/–/);
});

it('shows a dash for a speed that appeared and expired between two ticks', async () => {
  const app = await renderApp();
  await act(() => skateSession(app, [36_000]));

  await actAndSettle(() => app.services.clock.advance(60_000));

  expect(screen.getByTestId('live-speed')).toHaveTextContent(/–/);
});

it('shows a dash for the speed while offline', async () => {
  const { services } = await renderSession([36_000]);

  await actAndSettle(() => services.timingFeed.setOffline(true));

  expect(screen.getByTestId('live-speed')).toHaveTextContent(/–/);
});

it('keeps the timer steady when the device clock is changed', async () => {
  const { services } = await renderSession([]);

  services.clock.shiftWallTime(60_000);
  await actAndSettle(() => services.clock.advance(3400));

  expect(screen.getByTestId('running-time')).toHaveTextContent('3.4');
});

it('never shows a negative timer for a backfilled passing that is ahead of the clock', async () => {
  const { services, skater } = await renderApp();
  await actAndSettle(() => services.timingFeed.setOffline(true));
  services.timingFeed.send([createSamplePassing('finish', skater.getRinkTimeMs() + 5000)]);

  await actAndSettle(() => services.timingFeed.setOffline(false));

  expect(screen.getByText('Lap 1')).toBeOnTheScreen();
  expect(screen.getByTestId('running-time')).toHaveTextContent('0.0');
});
