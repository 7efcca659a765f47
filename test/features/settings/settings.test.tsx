import { fireEvent, screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { darkColors } from '../../../src/theme/colors';
import {
  actAndSettle,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../support/renderApp';
import { skateSession } from '../../support/skateSession';
import { readStoredRides } from '../../support/storedRides';

async function openSettings() {
  const app = await renderApp();
  await openTab('Settings');
  return app;
}

async function chooseFinishLoop(name) {
  await pressButton(/Finish loop/);
  await pressControl('radio', name);
}

it('keeps the lane after a relaunch', async () => {
  const app = await openSettings();

  await pressControl('radio', 'Outer');
  await relaunchApp(app);

  expect(screen.getByText('Outer lane')).toBeOnTheScreen();
});

it('times laps from the chosen finish loop', async () => {
  const app = await openSettings();

  await chooseFinishLoop(/Corner 2 entry/);
  await actAndSettle(() => app.skater.crossLoop('corner2Entry'));
  await actAndSettle(() => app.skater.skateLaps([35_200], 'corner2Entry'));

  expect((await readStoredRides(app))[0].laps).toMatchObject([{ durationMs: 35_200 }]);
});

describe('changing the finish loop during a session', () => {
  async function requestChange() {
    const app = await openSettings();
    await actAndSettle(() => skateSession(app, [35_200]));
    await chooseFinishLoop(/Corner 2 entry/);
    return app;
  }

  it('changes nothing when the skater keeps skating', async () => {
    const { runtime } = await requestChange();

    await pressButton('Keep skating');

    expect(runtime.settings.get().finishLoopId).toBe('finish');
    expect(runtime.recorder.phase.get()).toBe('recording');
  });

  it('changes nothing when the dialog is dismissed while the ride is being saved', async () => {
    const { runtime, services } = await requestChange();
    let resolveBackfill;
    jest
      .spyOn(services.timingFeed, 'fetchSince')
      .mockReturnValueOnce(new Promise((resolve) => (resolveBackfill = resolve)));
    await actAndSettle(() => {
      fireEvent.press(screen.getByRole('button', { name: 'End session' }));
    });

    await actAndSettle(() => fireEvent.press(screen.getByLabelText('Close modal')));
    await actAndSettle(() => resolveBackfill([]));

    expect(runtime.recorder.phase.get()).toBe('stopped');
    expect(runtime.settings.get().finishLoopId).toBe('finish');
  });

  it('saves the ride first when the skater ends the session', async () => {
    const app = await requestChange();

    await pressButton('End session');

    expect(app.runtime.settings.get().finishLoopId).toBe('corner2Entry');
    expect(await readStoredRides(app)).toMatchObject([
      { ride: { state: 'finished', finishLoopId: 'finish' } },
    ]);
  });
});

it('starts a test session on Live when test mode is switched on', async () => {
  await openSettings();

  await pressControl('switch', /Test mode/);

  expect(screen.getByRole('button', { name: 'Stop session' })).toBeOnTheScreen();
});

it("overrides the system's theme", async () => {
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkColors.onSurface,
  });
});

it("passes the theme on to the system's bars", async () => {
  const { services } = await openSettings();

  await pressControl('radio', 'Dark');

  expect(services.display.state.colorScheme).toBe('dark');
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton(/About/);
  });

  it('shows the version', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('says what is sent to the rink', async () => {
    await pressButton(/Privacy/);

    expect(screen.getByText(/sends your transponder ID to the rink/)).toBeOnTheScreen();
  });

  it("shows a licence's text", async () => {
    await pressButton(/licences/);
    await pressButton(/Barlow fonts/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
