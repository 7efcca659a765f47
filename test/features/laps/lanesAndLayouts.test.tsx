import { screen } from '@testing-library/react-native';

import { LINKED_SETTINGS } from '../../../dev/sampleData';
import { createLayout } from '../../../dev/sampleLayouts';
import {
  getLapLabels,
  getSectionSentences,
  openLap,
  openRidePage,
  renderLapsTab,
} from '../../support/lapScreens';
import { actAndSettle, pressButton, renderApp } from '../../support/renderApp';

describe('a lane change in mid-ride', () => {
  /** Two laps of 40 s. The lane changes from warm-up to inner during the second. */
  async function renderLaneChange() {
    const settings = { ...LINKED_SETTINGS, lane: 'warmup' } as const;
    const { runtime, services, skater } = await renderLapsTab([40_000], { settings });
    await actAndSettle(async () => {
      await services.clock.advance(1000);
      runtime.settings.update({ lane: 'inner' });
      await skater.skateSections([9000, 10_000, 10_000, 10_000]);
    });
  }

  it("gives each lap its own lane's speed", async () => {
    await renderLaneChange();

    expect(getLapLabels()).toEqual([
      'Lap 2, 40.00, +0.00 s, 36.0 km/h',
      'Lap 1, 40.00, Best, 30.0 km/h',
    ]);
  });

  it('is marked in the list', async () => {
    await renderLaneChange();

    expect(screen.getByText('Inner lane from lap 2')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Warm-up lane333m', 'a corner of 83.3 m'],
    [2, 'Inner lane400m', 'a corner of 100 m'],
  ])("gives lap %i its own lane's distances", async (index, expectedLane, expectedSection) => {
    await renderLaneChange();

    await openLap(index);

    expect(screen.getByTestId('lap-lane')).toHaveTextContent(expectedLane);
    expect(getSectionSentences()[0]).toContain(expectedSection);
  });

  it('is mentioned when the best lap was in the other lane', async () => {
    await renderLaneChange();

    await openLap(2);

    expect(screen.getByText(/best lap was in another lane \(Warm-up\)/)).toBeOnTheScreen();
  });
});

describe("a saved ride, after the rink's layout has changed", () => {
  const NEW_LAYOUT = createLayout([
    { kind: 'corner', distanceM: 50 },
    { kind: 'straight', distanceM: 200 },
  ]);

  async function renderSavedLaps() {
    const app = await renderLapsTab([40_000, 36_000]);
    await actAndSettle(app.runtime.recorder.stop);
    const options = app.terminate(60_000);
    screen.unmount();
    await renderApp({ ...options, layout: NEW_LAYOUT });
    await openRidePage('Laps');
  }

  it('keeps its sections', async () => {
    await renderSavedLaps();

    await openLap(2);

    expect(getSectionSentences()).toHaveLength(4);
    expect(getSectionSentences()[0]).toBe('Corner 1, a corner of 100 m, took 9.00 s at 40.0 km/h.');
  });

  it('keeps its speeds when an exclusion recomputes its laps', async () => {
    await renderSavedLaps();
    await openLap(2);

    await pressButton('Lap options');
    await pressButton(/Exclude this lap/);
    await pressButton('Back');

    expect(getLapLabels()).toEqual([
      'Lap 2, 36.00, Excluded, 40.0 km/h',
      'Lap 1, 40.00, Best, 36.0 km/h',
    ]);
  });
});
