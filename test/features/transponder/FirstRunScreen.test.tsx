import { fireEvent, screen } from '@testing-library/react-native';

import { actAndSettle, pressButton, relaunchApp } from '../../support/renderApp';
import { getIdField, renderFreshInstall, saveId, typeId } from '../../support/transponderScreens';

const LENGTH_ERROR = "That's 6 characters. An ID has 7.";
const WATCH_SETTINGS = { transponderId: 'KX20417', isFirstRunComplete: true };

function blurField(): Promise<void> {
  return actAndSettle(() => fireEvent(getIdField(), 'blur'));
}

function resizeScreen(height: number): Promise<void> {
  const event = { nativeEvent: { layout: { width: 360, height } } };
  return actAndSettle(() => fireEvent(screen.getByTestId('first-run'), 'layout', event));
}

describe('typing', () => {
  it('stores the normalised ID across a relaunch', async () => {
    const app = await renderFreshInstall();

    await saveId(' kx - 20417 ');
    const { runtime } = await relaunchApp(app);

    expect(runtime.settings.get()).toMatchObject({ ...WATCH_SETTINGS, testMode: false });
  });

  it("saves with the keyboard's action key", async () => {
    const { runtime } = await renderFreshInstall();
    await typeId('AB-12345');

    await actAndSettle(() => fireEvent(getIdField(), 'submitEditing'));

    expect(runtime.settings.get().transponderId).toBe('AB12345');
  });

  it('uses a capitals keyboard without autocorrect or a length limit', async () => {
    await renderFreshInstall();

    expect(getIdField().props).toMatchObject({ autoCapitalize: 'characters', autoCorrect: false });
    expect(getIdField()).not.toHaveProp('maxLength');
  });

  it('marks a valid ID at once', async () => {
    await renderFreshInstall();

    await typeId('ab12345');

    expect(screen.getByLabelText('Valid ID')).toBeOnTheScreen();
  });

  it('formats a valid ID on blur', async () => {
    await renderFreshInstall();
    await typeId('ab 12345');

    await blurField();

    expect(getIdField()).toHaveDisplayValue('AB-12345');
  });

  it('explains where the ID is printed until the help is closed', async () => {
    await renderFreshInstall();

    await pressButton('Where do I find my ID?');
    expect(screen.getByText(/printed on your transponder/)).toBeOnTheScreen();
    await pressButton('Got it');
    expect(screen.queryByText(/printed on your transponder/)).toBeNull();
  });

  it.each([300, 600, 860])(
    'keeps the text and both actions at a height of %i dp',
    async (height) => {
      await renderFreshInstall();
      await typeId('AB-12');

      await resizeScreen(height);

      expect(getIdField()).toHaveDisplayValue('AB-12');
      expect(screen.getAllByRole('button', { name: /^(Save|Try test mode)$/ })).toHaveLength(2);
    },
  );

  it('removes the header to make room above the keyboard', async () => {
    await renderFreshInstall();

    await resizeScreen(300);

    expect(screen.queryByText('Lapboard')).toBeNull();
  });
});

describe('errors', () => {
  it.each([
    ['', 'Enter the ID printed on your chip.'],
    ['A', "That's 1 character. An ID has 7."],
    ['AB-1234', LENGTH_ERROR],
    ['AB_12345', "An ID can't contain “_”. Use A–Z and 0–9."],
  ])('names the cause when %j is saved, and links nothing', async (text, expectedError) => {
    const { runtime } = await renderFreshInstall();

    await saveId(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(runtime.settings.get().transponderId).toBeNull();
  });

  it('shows none while typing', async () => {
    await renderFreshInstall();

    await typeId('AB-1234');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows one on blur', async () => {
    await renderFreshInstall();
    await typeId('AB-1234');

    await blurField();

    expect(screen.getByRole('alert')).toHaveTextContent(LENGTH_ERROR);
  });

  it('shows none when an empty field loses focus', async () => {
    await renderFreshInstall();

    await blurField();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes one when typing resumes', async () => {
    await renderFreshInstall();
    await saveId('AB-1234');

    await typeId('AB-123');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('test mode', () => {
  it('starts a test session without a transponder', async () => {
    const { runtime } = await renderFreshInstall();

    await pressButton('Try test mode');

    expect(runtime.rides.sessionRecord.get()?.ride).toMatchObject({
      isTest: true,
      state: 'active',
    });
    expect(screen.queryByLabelText('Transponder ID')).toBeNull();
  });

  it('keeps typed text when the question is declined', async () => {
    await renderFreshInstall();
    await typeId('AB-123');

    await pressButton('Try test mode');
    await pressButton('Keep editing');

    expect(getIdField()).toHaveDisplayValue('AB-123');
  });

  it('discards typed text when the question is confirmed', async () => {
    const { runtime } = await renderFreshInstall();
    await typeId('AB-12345');

    await pressButton('Try test mode');
    await pressButton('Start test mode');

    expect(runtime.settings.get()).toMatchObject({ transponderId: null, testMode: true });
  });
});

describe('a transponder from the watch', () => {
  it('leads to Live', async () => {
    const { runtime } = await renderFreshInstall();

    await actAndSettle(() => runtime.settings.update(WATCH_SETTINGS));

    expect(screen.getByText('Waiting for first passing')).toBeOnTheScreen();
  });

  it('leads to Live from the scanner, and stops the camera', async () => {
    const { runtime, services } = await renderFreshInstall();
    await pressButton('Scan QR');

    await actAndSettle(() => runtime.settings.update(WATCH_SETTINGS));

    expect(screen.getByText('Waiting for first passing')).toBeOnTheScreen();
    expect(services.camera.state.isRunning).toBe(false);
  });

  it('is named when it replaces typed text', async () => {
    const { runtime } = await renderFreshInstall();
    await typeId('AB-12');

    await actAndSettle(() => runtime.settings.update(WATCH_SETTINGS));

    expect(screen.getByText(/KX-20417 is linked from your watch/)).toBeOnTheScreen();
  });

  it('is not claimed for an ID that was saved on the phone', async () => {
    await renderFreshInstall();

    await saveId('AB12345');

    expect(screen.queryByText(/from your watch/)).toBeNull();
  });
});
