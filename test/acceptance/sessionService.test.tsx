import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { PAIRED_STRAP_OPTIONS } from '../support/heartRate';
import { actAndSettle, openTab, pressButton, renderApp } from '../support/renderApp';

it('runs one ride and one service when Start is pressed twice within 100 ms', async () => {
  const { runtime, services } = await renderApp();
  const startButton = screen.getByRole('button', { name: 'Start session' });

  await actAndSettle(async () => {
    fireEvent.press(startButton);
    await services.clock.advance(100);
    fireEvent.press(startButton);
  });

  expect(await runtime.rides.read((sql) => sql.execute('SELECT id FROM rides'))).toHaveLength(1);
  expect(services.foregroundService.state.startCount).toBe(1);
});

it('shows Stop and keeps the one service when the UI is remounted mid-session', async () => {
  const { runtime, services } = await renderApp();
  await pressButton('Start session');

  screen.unmount();
  render(<App runtime={runtime} />);
  await actAndSettle(() => undefined);

  expect(screen.getByRole('button', { name: 'Stop session' })).toBeOnTheScreen();
  expect(services.foregroundService.state.startCount).toBe(1);
  expect(services.foregroundService.state.notification).not.toBeNull();
});

it('starts the session and its service when notifications are denied', async () => {
  const { services } = await renderApp();
  services.permissions.answers.set('notifications', 'blocked');

  await pressButton('Start session');

  expect(screen.getByRole('button', { name: 'Stop session' })).toBeOnTheScreen();
  expect(services.foregroundService.state.startCount).toBe(1);
});

it('records laps and shows a dash for heart rate when Bluetooth is denied', async () => {
  const { skater } = await renderApp({
    ...PAIRED_STRAP_OPTIONS,
    prepare({ permissions }) {
      permissions.answers.set('bluetooth', 'blocked');
    },
  });

  await pressButton('Start session');
  await actAndSettle(async () => {
    await skater.crossLoop('finish');
    await skater.skateLaps([34_100]);
  });

  expect(screen.getByTestId('last-lap')).toHaveTextContent(/34\.10/);
  expect(screen.getByTestId('heart-rate')).toHaveTextContent(/–Allow Bluetooth to use a strap/);
});

it('opens Live when the notification is pressed', async () => {
  const { services } = await renderApp();
  await pressButton('Start session');
  await openTab('Settings');
  await pressButton(/Pair strap/);

  await actAndSettle(() => services.foregroundService.pressNotification());

  expect(screen.getByRole('button', { name: 'Stop session' })).toBeOnTheScreen();
});
