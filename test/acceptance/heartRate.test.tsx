import { screen } from '@testing-library/react-native';

import type { HeadlessApp } from '../../dev/launchHeadlessApp';
import { PAIRED_STRAP_OPTIONS } from '../support/heartRate';
import { actAndSettle, openTab, pressButton, renderApp } from '../support/renderApp';
import { stopAndSaveSession } from '../support/sessionScreens';

async function pairStrapFromSettings({ services }: HeadlessApp) {
  await openTab('Settings');
  await pressButton(/Pair strap/);
  await actAndSettle(() => services.clock.advance(1000));
  await pressButton(/Chest strap 7A21/);
  await actAndSettle(() => services.clock.advance(1000));
  await pressButton('Done');
  await openTab('Live');
}

function skateLaps({ skater }: HeadlessApp, lapDurationsMs: number[]) {
  return actAndSettle(() => skater.skateLaps(lapDurationsMs));
}

/** Each unbroken run of samples is one subpath, which starts with a move command. */
function countHeartRateRuns() {
  const line = screen.getByTestId('chart-line-heartRate', { includeHiddenElements: true });
  return line.props.d.match(/M/g).length;
}

it('check 10: Live shows 150 from a paired strap', async () => {
  const app = await renderApp({ strapBpm: 150 });

  await pairStrapFromSettings(app);

  expect(screen.getByTestId('heart-rate')).toHaveTextContent(/150bpm/);
});

it("check 10: the strap's samples are stored in the ride graph", async () => {
  const app = await renderApp({ strapBpm: 150 });
  await pairStrapFromSettings(app);

  await actAndSettle(() => app.skater.crossLoop('finish'));
  await skateLaps(app, [35_200, 34_100]);
  await stopAndSaveSession();

  expect(screen.getByText('avg 150 · max 150 bpm')).toBeOnTheScreen();
  expect(countHeartRateRuns()).toBe(1);
});

it('shows a dash, a gap in the graph, then 155 for a strap that is gone for 60 s', async () => {
  const app = await renderApp(PAIRED_STRAP_OPTIONS);
  await actAndSettle(() => app.skater.crossLoop('finish'));
  await skateLaps(app, [35_200]);

  app.services.strap.state.bpm = null;
  await skateLaps(app, [30_000, 30_000]);
  expect(screen.getByTestId('heart-rate')).toHaveTextContent(/–Looking for your strap/);

  app.services.strap.state.bpm = 155;
  await skateLaps(app, [34_100]);
  expect(screen.getByTestId('heart-rate')).toHaveTextContent(/155bpm/);

  await stopAndSaveSession();
  expect(countHeartRateRuns()).toBe(2);
});
