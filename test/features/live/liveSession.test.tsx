import { screen } from '@testing-library/react-native';

import { LINKED_SETTINGS } from '../../../dev/sampleData';
import { actAndSettle, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { renderSession, stopAndSaveSession } from '../../support/sessionScreens';
import { readStoredRides } from '../../support/storedRides';

describe('Stop', () => {
  it('keeps recording while its dialog is open', async () => {
    const { skater } = await renderSession([35_200]);

    await pressButton('Stop session');
    await actAndSettle(() => skater.skateLaps([34_100]));
    await pressButton('Keep skating');

    expect(screen.getByTestId('last-lap')).toHaveTextContent(/34\.10/);
    expect(screen.getByRole('button', { name: 'Stop session' })).toBeOnTheScreen();
  });

  it('opens the saved ride', async () => {
    await renderSession([35_200]);

    await stopAndSaveSession();

    expect(screen.getByRole('heading', { name: 'Sat 9 Jan' })).toBeOnTheScreen();
  });

  it('discards a session without laps after asking', async () => {
    const app = await renderApp();
    await pressButton('Start session');

    await pressButton('Stop session');
    await pressButton('Discard');

    expect(await readStoredRides(app)).toEqual([]);
  });

  it('says that laps may still arrive for a session without laps while offline', async () => {
    const { services } = await renderApp();
    await pressButton('Start session');
    await actAndSettle(() => services.timingFeed.setOffline(true));

    await pressButton('Stop session');

    expect(screen.getByText(/laps may still arrive/)).toBeOnTheScreen();
  });

  it('does not carry an unanswered question into the next session', async () => {
    const { services } = await renderSession([35_200]);
    await pressButton('Stop session');
    await actAndSettle(() => services.clock.advance(3_600_000));

    await pressButton('Start session');

    expect(screen.queryByText('Keep skating')).toBeNull();
  });
});

it('offers to check the ID after two minutes without a passing', async () => {
  const { services } = await renderApp();
  await pressButton('Start session');

  await actAndSettle(() => services.clock.advance(120_000));
  await pressButton('Check ID');

  expect(screen.getByDisplayValue('AB-12345')).toBeOnTheScreen();
});

it('lets the skater dismiss the question after 10 minutes', async () => {
  const { services } = await renderSession([35_200]);
  await actAndSettle(() => services.clock.advance(600_000));

  await pressButton('Keep going');

  expect(screen.queryByText(/End the session\?/)).toBeNull();
});

it('changes the lane from its chip', async () => {
  const { skater } = await renderSession([35_200]);

  await pressButton(/Change lane/);
  await pressControl('radio', /Warm-up lane/);
  await actAndSettle(() => skater.skateLaps([40_000]));

  expect(screen.getByTestId('last-lap')).toHaveTextContent(/30\.0 km\/h/);
});

it('shows a failed save until a retry succeeds', async () => {
  const { services, skater } = await renderSession([35_200]);

  services.databases.setFailure(() => true);
  await actAndSettle(() => skater.skateLaps([34_100]));
  expect(screen.getByText(/Saving failed/)).toBeOnTheScreen();

  services.databases.setFailure(null);
  await actAndSettle(() => services.clock.advance(2000));
  expect(screen.queryByText(/Saving failed/)).toBeNull();
});

describe('without a timing feed', () => {
  const renderWithoutFeed = () => renderApp({ prepare: () => ({ timingFeed: null }) });

  it('says so beside the normal status', async () => {
    await renderWithoutFeed();

    expect(screen.getByText('Waiting for first passing')).toBeOnTheScreen();
    expect(
      screen.getByText("This version is not connected to the rink's timing yet"),
    ).toBeOnTheScreen();
  });

  it('offers test mode', async () => {
    await renderWithoutFeed();

    await pressButton('Try test mode');

    expect(screen.getByText('Test mode')).toBeOnTheScreen();
  });
});

it('offers to link a transponder when there is none', async () => {
  await renderApp({ settings: { isFirstRunComplete: true } });

  await pressButton('Link transponder');

  expect(screen.getByLabelText('Transponder ID')).toBeOnTheScreen();
});

it('listens to the rink again after the skater leaves test mode', async () => {
  const { runtime } = await renderApp({ settings: { ...LINKED_SETTINGS, testMode: true } });
  await actAndSettle(runtime.recorder.stop);

  await pressButton('Leave test mode');

  expect(screen.getByText('Waiting for first passing')).toBeOnTheScreen();
});

it('names the fallback for a finish loop that no longer exists', async () => {
  await renderApp({ settings: { ...LINKED_SETTINGS, finishLoopId: 'removedLoop' } });

  expect(screen.getByText(/Laps now start and end at: Finish line/)).toBeOnTheScreen();
});

it('keeps the screen on only during a session', async () => {
  const { runtime, services } = await renderSession([35_200]);
  expect(services.display.state.isKeptOn).toBe(true);

  await actAndSettle(runtime.recorder.stop);

  expect(services.display.state.isKeptOn).toBe(false);
});
