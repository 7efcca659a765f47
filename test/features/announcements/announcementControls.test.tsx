import { screen } from '@testing-library/react-native';

import type { HeadlessAppOptions } from '../../../dev/launchHeadlessApp';
import { LINKED_SETTINGS } from '../../../dev/sampleData';
import {
  actAndSettle,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const SPEECH_SETTINGS = { ...LINKED_SETTINGS, isSpeechEnabled: true };
const NO_VOICE_OPTIONS: HeadlessAppOptions = {
  prepare({ speech }) {
    speech.state.hasOfflineVoice = false;
  },
};

describe('Live', () => {
  it('switches speech on with one tap, and confirms it aloud', async () => {
    const { runtime, services } = await renderApp();

    await pressButton('Speak lap times');

    expect(runtime.settings.get().isSpeechEnabled).toBe(true);
    expect(services.speech.state.utterances).toEqual(['Lap times on']);
  });

  it('switches speech off with one tap', async () => {
    const { runtime } = await renderApp({ settings: SPEECH_SETTINGS });

    await pressButton('Stop speaking lap times');

    expect(runtime.settings.get().isSpeechEnabled).toBe(false);
  });

  it('leaves speech off and says so when no voice is installed', async () => {
    const { runtime } = await renderApp(NO_VOICE_OPTIONS);

    await pressButton('Speak lap times');

    expect(screen.getByText('No voice installed')).toBeOnTheScreen();
    expect(runtime.settings.get().isSpeechEnabled).toBe(false);
  });

  it("leads to the system's speech settings", async () => {
    const { services } = await renderApp(NO_VOICE_OPTIONS);

    await pressButton('Speak lap times');
    await pressButton('Speech settings');

    expect(services.permissions.openedPages).toEqual(['speech']);
  });

  it('says where to look on a phone without that settings page', async () => {
    const openSystemSettings = jest.fn().mockRejectedValue(new Error('No activity found'));
    await renderApp({
      prepare({ speech, permissions }) {
        speech.state.hasOfflineVoice = false;
        return { permissions: { ...permissions, openSystemSettings } };
      },
    });

    await pressButton('Speak lap times');
    await pressButton('Speech settings');

    expect(screen.getByText(/Look for “Text-to-speech”/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows speech as off when its voice has been removed', async () => {
    await renderApp({ ...NO_VOICE_OPTIONS, settings: SPEECH_SETTINGS });

    await openTab('Settings');

    expect(screen.getByRole('switch', { name: /No voice installed/ })).not.toBeChecked();
  });

  it('notices a voice that was installed while the app was in the background', async () => {
    const { services } = await renderApp({ ...NO_VOICE_OPTIONS, settings: SPEECH_SETTINGS });
    await openTab('Settings');

    services.speech.state.hasOfflineVoice = true;
    await actAndSettle(() => services.appState.setForeground(true));

    expect(screen.getByRole('switch', { name: /Speak lap times/ })).toBeChecked();
  });

  it('switches vibration off', async () => {
    const { runtime } = await renderApp();
    await openTab('Settings');

    await pressControl('switch', /Vibrate each lap/);

    expect(runtime.settings.get().isVibrationEnabled).toBe(false);
  });
});
