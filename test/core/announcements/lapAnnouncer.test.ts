import { type HeadlessAppOptions, launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { LINKED_SETTINGS } from '../../../dev/sampleData';
import { skateSession } from '../../support/skateSession';

const SPEECH_OPTIONS = { settings: { ...LINKED_SETTINGS, isSpeechEnabled: true } };

async function launchAndSkate(lapDurationsMs: number[], options?: HeadlessAppOptions) {
  const app = await launchHeadlessApp(options);
  await skateSession(app, lapDurationsMs);
  return { ...app.services, skater: app.skater };
}

describe('speech', () => {
  it('is off by default', async () => {
    const { speech } = await launchAndSkate([34_100]);

    expect(speech.state.utterances).toEqual([]);
  });

  it('says each lap time once', async () => {
    const { speech } = await launchAndSkate([34_100, 35_200], SPEECH_OPTIONS);

    expect(speech.state.utterances).toEqual(['thirty-four one', 'thirty-five two']);
  });

  it('adds "best lap" to a lap that beats the earlier best', async () => {
    const { speech } = await launchAndSkate([35_200, 34_100], SPEECH_OPTIONS);

    expect(speech.state.utterances.at(-1)).toBe('thirty-four one, best lap');
  });

  it('says nothing for an invalid lap', async () => {
    const { speech } = await launchAndSkate([19_000, 301_000], SPEECH_OPTIONS);

    expect(speech.state.utterances).toEqual([]);
  });

  it('does not read out the laps that fill in after an outage', async () => {
    const { speech, skater, timingFeed, clock } = await launchAndSkate([], SPEECH_OPTIONS);

    timingFeed.setOffline(true);
    await skater.skateLaps([35_200, 34_100, 36_000]);
    await clock.advance(16_000);
    timingFeed.setOffline(false);
    await skater.skateLaps([21_500]);

    expect(speech.state.utterances).toEqual(['thirty-seven five']);
  });

  it('goes on with the next lap after an utterance is refused', async () => {
    const speak = jest.fn().mockRejectedValue(new Error('A phone call holds the audio focus'));

    await launchAndSkate([34_100, 35_200], {
      ...SPEECH_OPTIONS,
      prepare: ({ speech }) => ({ speech: { ...speech, speak } }),
    });

    expect(speak.mock.calls).toEqual([['thirty-four one'], ['thirty-five two']]);
  });
});

describe('vibration', () => {
  it('marks each lap', async () => {
    const { vibration } = await launchAndSkate([34_100, 35_200]);

    expect(vibration.patterns).toHaveLength(2);
  });

  it('differs for a best lap', async () => {
    const { vibration } = await launchAndSkate([35_200, 34_100, 36_000]);

    const [first, best, last] = vibration.patterns;
    expect(best).not.toEqual(first);
    expect(last).toEqual(first);
  });

  it('can be switched off', async () => {
    const settings = { ...LINKED_SETTINGS, isVibrationEnabled: false };

    const { vibration } = await launchAndSkate([34_100], { settings });

    expect(vibration.patterns).toEqual([]);
  });
});
