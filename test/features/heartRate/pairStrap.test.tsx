import { screen } from '@testing-library/react-native';

import type { HeadlessAppOptions } from '../../../dev/launchHeadlessApp';
import { PAIRED_STRAP_SETTINGS } from '../../fakes/FakeStrapAdapter';
import { PAIRED_STRAP_OPTIONS } from '../../support/heartRate';
import {
  actAndSettle,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';

async function openStrapScreen(options: HeadlessAppOptions = { strapBpm: 150 }) {
  const app = await renderApp(options);
  const advanceClock = (durationMs: number) =>
    actAndSettle(() => app.services.clock.advance(durationMs));
  await openTab('Settings');
  await pressButton(/Pair strap|Chest strap/);
  await advanceClock(0);
  return { ...app, advanceClock };
}

describe('the search', () => {
  it('says how to wake the strap while nothing is found', async () => {
    await openStrapScreen({});

    expect(screen.getByText(/Wet the contacts and put your strap on/)).toBeOnTheScreen();
  });

  it('lists straps by name and signal strength', async () => {
    await openStrapScreen({
      strapBpm: 150,
      prepare({ strap }) {
        strap.state.otherStraps = [{ deviceId: 'other', name: null, rssiDbm: -90 }];
      },
    });

    const rows = screen.getAllByRole('button', { name: /signal/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Chest strap 7A21Strong signal/);
    expect(rows[1]).toHaveTextContent(/Heart rate strapWeak signal/);
  });

  it('finds a strap on a second search after finding none', async () => {
    const { services, advanceClock } = await openStrapScreen({});
    await advanceClock(20_000);
    expect(screen.getByText('No strap found')).toBeOnTheScreen();

    services.strap.state.bpm = 150;
    await pressButton('Search again');
    await advanceClock(0);

    expect(screen.getByText('Chest strap 7A21')).toBeOnTheScreen();
  });

  it('names Location as the cause when Android needs it to scan', async () => {
    await openStrapScreen({
      prepare({ strap }) {
        strap.state.scanError = 'locationOff';
      },
    });

    expect(screen.getByText('Turn on Location')).toBeOnTheScreen();
  });

  it('stops when the skater leaves the screen', async () => {
    const { services } = await openStrapScreen();

    await pressButton('Back');

    expect(services.strap.state.openScanCount).toBe(0);
  });
});

describe('pairing', () => {
  it('shows the bpm of the chosen strap', async () => {
    const { advanceClock } = await openStrapScreen();

    await pressButton(/Chest strap 7A21/);
    await advanceClock(0);

    expect(screen.getByTestId('strap-bpm')).toHaveTextContent(/150/);
  });

  it('remembers the strap after a relaunch', async () => {
    const app = await openStrapScreen();
    await pressButton(/Chest strap 7A21/);
    await app.advanceClock(0);

    const { runtime } = await relaunchApp(app);

    expect(runtime.settings.get()).toMatchObject(PAIRED_STRAP_SETTINGS);
  });

  it('reports a strap that does not connect', async () => {
    const { services, advanceClock } = await openStrapScreen();

    services.strap.state.bpm = null;
    await pressButton(/Chest strap 7A21/);
    await advanceClock(20_000);

    expect(screen.getByText(/Couldn't connect to Chest strap 7A21/)).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const { runtime, advanceClock } = await openStrapScreen();

    await pressButton(/Chest strap 7A21/);
    await pressButton('Cancel');
    await advanceClock(1000);

    expect(runtime.settings.get().strapDeviceId).toBeNull();
  });
});

describe('a paired strap', () => {
  it('is disconnected and forgotten when it is removed', async () => {
    const { runtime, services } = await openStrapScreen(PAIRED_STRAP_OPTIONS);

    await pressButton('Remove strap');
    await pressButton('Remove');

    expect(runtime.settings.get()).toMatchObject({ hrSource: 'none', strapDeviceId: null });
    expect(services.strap.state.openConnectionCount).toBe(0);
  });

  it('is kept when the removal is cancelled', async () => {
    const { runtime } = await openStrapScreen(PAIRED_STRAP_OPTIONS);

    await pressButton('Remove strap');
    await pressButton('Cancel');

    expect(runtime.settings.get()).toMatchObject(PAIRED_STRAP_SETTINGS);
  });

  it('can be removed while Bluetooth is off', async () => {
    const { services } = await openStrapScreen(PAIRED_STRAP_OPTIONS);

    await actAndSettle(() => services.strap.setBluetoothState('off'));

    expect(screen.getByRole('button', { name: 'Remove strap' })).toBeOnTheScreen();
  });

  it('can be selected as the source again', async () => {
    const settings = { ...PAIRED_STRAP_OPTIONS.settings, hrSource: 'none' } as const;
    const { advanceClock } = await openStrapScreen({ ...PAIRED_STRAP_OPTIONS, settings });

    await pressButton('Use this strap');
    await advanceClock(0);

    expect(screen.getByTestId('strap-bpm')).toHaveTextContent(/150/);
  });
});

describe('Bluetooth', () => {
  it('is requested again from the button after a denial', async () => {
    const { services } = await openStrapScreen({
      prepare({ permissions }) {
        permissions.answers.set('bluetooth', 'denied');
      },
    });

    services.permissions.answers.delete('bluetooth');
    await pressButton('Allow Bluetooth');

    expect(screen.getByText('Looking for straps…')).toBeOnTheScreen();
  });

  it("links to the app's settings when Android no longer prompts", async () => {
    const { services } = await openStrapScreen({
      prepare({ permissions }) {
        permissions.answers.set('bluetooth', 'blocked');
      },
    });

    await pressButton('Open settings');

    expect(services.permissions.openedPages).toEqual(['app']);
  });

  it("links to the system's settings while it is off", async () => {
    const { services } = await openStrapScreen({
      prepare: ({ strap }) => strap.setBluetoothState('off'),
    });

    await pressButton('Bluetooth settings');

    expect(services.permissions.openedPages).toEqual(['bluetooth']);
  });

  it('starts the search as soon as it is switched on', async () => {
    const { services } = await openStrapScreen({
      prepare: ({ strap }) => strap.setBluetoothState('off'),
    });

    await actAndSettle(() => services.strap.setBluetoothState('on'));

    expect(services.strap.state.openScanCount).toBe(1);
  });

  it('is reported as missing on a phone without it', async () => {
    await openStrapScreen({ prepare: ({ strap }) => strap.setBluetoothState('unsupported') });

    expect(screen.getByText('No Bluetooth on this phone')).toBeOnTheScreen();
  });
});
