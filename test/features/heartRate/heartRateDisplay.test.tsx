import { screen } from '@testing-library/react-native';

import { LINKED_SETTINGS, SAMPLE_START_MS } from '../../../dev/sampleData';
import { PAIRED_STRAP_OPTIONS } from '../../support/heartRate';
import {
  actAndSettle,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const WATCH_OPTIONS = { settings: { ...LINKED_SETTINGS, hrSource: 'watch' } } as const;
const WATCH_UPDATE = {
  isRecording: true,
  samples: [{ timestampMs: SAMPLE_START_MS, bpm: 142 }],
  latestSampleAgeMs: 0,
};

describe('Live', () => {
  it('shows a dash without a source', async () => {
    await renderApp();

    expect(screen.getByTestId('heart-rate')).toHaveTextContent(/–bpm/);
  });

  it('leads to pairing when the source is a strap and none is paired', async () => {
    await renderApp({ settings: { ...LINKED_SETTINGS, hrSource: 'strap' } });

    await pressButton(/Pair a strap/);

    expect(screen.getByRole('heading', { name: 'Pair strap' })).toBeOnTheScreen();
  });

  it('shows the bpm after Bluetooth is allowed from its hint', async () => {
    const { services } = await renderApp({ ...PAIRED_STRAP_OPTIONS, prepare: undefined });

    await pressButton(/Allow Bluetooth to use a strap/);
    await actAndSettle(() => services.clock.advance(0));
    await pressButton('Done');

    expect(screen.getByTestId('heart-rate')).toHaveTextContent(/150bpm/);
  });

  it('says when Bluetooth is off', async () => {
    const { services } = await renderApp(PAIRED_STRAP_OPTIONS);

    await actAndSettle(() => services.strap.setBluetoothState('off'));

    expect(screen.getByTestId('heart-rate')).toHaveTextContent(/–Bluetooth is off/);
  });

  it('says "Start on your watch" while the watch is not recording', async () => {
    await renderApp(WATCH_OPTIONS);

    expect(screen.getByTestId('heart-rate')).toHaveTextContent(/–Start on your watch/);
  });

  it("shows the watch's bpm", async () => {
    const { runtime } = await renderApp(WATCH_OPTIONS);

    await actAndSettle(() => runtime.heartRate.receiveWatchUpdate(WATCH_UPDATE));

    expect(screen.getByTestId('heart-rate')).toHaveTextContent(/142bpm/);
  });

  it('shows a simulated bpm in test mode', async () => {
    await renderApp({ settings: { ...LINKED_SETTINGS, testMode: true } });

    expect(screen.getByTestId('heart-rate')).toHaveTextContent(/120bpm/);
  });
});

describe('Settings', () => {
  it('shows the paired strap with its bpm', async () => {
    await renderApp(PAIRED_STRAP_OPTIONS);

    await openTab('Settings');

    expect(screen.getByRole('button', { name: /Chest strap 7A21/ })).toHaveTextContent(
      /Connected · 150 bpm/,
    );
  });

  it("shows the watch's state once it is selected as the source", async () => {
    await renderApp();
    await openTab('Settings');

    await pressControl('radio', 'Watch');

    expect(screen.getByText('Start on your watch')).toBeOnTheScreen();
  });
});
