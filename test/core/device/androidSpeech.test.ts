import './registerNativeModules';

import { createAndroidSpeech } from '../../../src/core/device/android/androidSpeech';
import NativeSpeech, { type Voice } from '../../../src/core/device/specs/NativeSpeech';

function createVoice(overrides: Partial<Voice>): Voice {
  return {
    name: 'en-gb-local',
    languageTag: 'en-GB',
    isInstalled: true,
    isNetworkRequired: false,
    isDefault: false,
    quality: 300,
    ...overrides,
  };
}

function setUpSpeech(voices: Voice[]) {
  const utterances: { text: string; voiceName: string }[] = [];
  Object.assign(NativeSpeech, {
    listVoices: jest.fn(async () => voices),
    async speak(text: string, voiceName: string) {
      if (!voices.some((voice) => voice.name === voiceName)) {
        throw new Error('unknown voice');
      }
      utterances.push({ text, voiceName });
    },
  });
  return { speech: createAndroidSpeech(), utterances };
}

it.each([
  ['needs the network', { isNetworkRequired: true }],
  ['is not installed', { isInstalled: false }],
  ['is not English', { languageTag: 'nl-NL' }],
])('does not count a voice that %s', async (_, overrides) => {
  const { speech } = setUpSpeech([createVoice(overrides)]);

  expect(await speech.hasOfflineVoice()).toBe(false);
});

it('has no voice on a phone without a speech engine', async () => {
  const { speech } = setUpSpeech([]);
  jest.mocked(NativeSpeech.listVoices).mockRejectedValue(new Error('no engine'));

  expect(await speech.hasOfflineVoice()).toBe(false);
});

it('finds a voice that was installed after the previous check', async () => {
  const voices: Voice[] = [];
  const { speech } = setUpSpeech(voices);
  await speech.hasOfflineVoice();

  voices.push(createVoice({}));

  expect(await speech.hasOfflineVoice()).toBe(true);
});

it('refuses to speak through a network voice, even the default', async () => {
  const { speech } = setUpSpeech([createVoice({ isNetworkRequired: true, isDefault: true })]);

  await expect(speech.speak('thirty-four one')).rejects.toThrow('No offline English voice');
});

it("prefers the system's default voice to one of higher quality", async () => {
  const { speech, utterances } = setUpSpeech([
    createVoice({ name: 'high', quality: 500 }),
    createVoice({ name: 'selected', isDefault: true }),
  ]);

  await speech.speak('thirty-four one');

  expect(utterances).toEqual([{ text: 'thirty-four one', voiceName: 'selected' }]);
});

it('takes the highest quality when the default voice is unusable', async () => {
  const { speech, utterances } = setUpSpeech([
    createVoice({ name: 'dutch', languageTag: 'nl-NL', isDefault: true }),
    createVoice({ name: 'low', quality: 200 }),
    createVoice({ name: 'high', quality: 400 }),
  ]);

  await speech.speak('best lap');

  expect(utterances).toEqual([{ text: 'best lap', voiceName: 'high' }]);
});

it('selects another voice after the selected one was uninstalled', async () => {
  const voices = [createVoice({ name: 'first' }), createVoice({ name: 'second' })];
  const { speech, utterances } = setUpSpeech(voices);
  await speech.hasOfflineVoice();
  voices.shift();
  await expect(speech.speak('lap 1')).rejects.toThrow('unknown voice');

  await speech.speak('lap 2');

  expect(utterances).toEqual([{ text: 'lap 2', voiceName: 'second' }]);
});
