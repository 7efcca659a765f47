import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { LINKED_SETTINGS, SAMPLE_START_MS } from '../../../dev/sampleData';
import type { Settings } from '../../../src/models/Settings';
import { readSessionSamples } from '../../support/heartRate';

const BATCH = {
  isRecording: true,
  samples: [
    { timestampMs: SAMPLE_START_MS + 1000, bpm: 140 },
    { timestampMs: SAMPLE_START_MS + 2000, bpm: 142 },
  ],
  latestSampleAgeMs: 0,
};

async function startWatchSession(settings: Partial<Settings> = {}) {
  const app = await launchHeadlessApp({
    settings: { ...LINKED_SETTINGS, hrSource: 'watch', ...settings },
  });
  app.runtime.recorder.start();
  await app.services.clock.advance(5000);
  const { reading, receiveWatchUpdate } = app.runtime.heartRate;

  async function flushAndReadSamples() {
    await app.services.clock.advance(5000);
    return readSessionSamples(app);
  }

  return { clock: app.services.clock, reading, receiveWatchUpdate, flushAndReadSamples };
}

describe('the reading', () => {
  it('is the latest sample of a batch', async () => {
    const { reading, receiveWatchUpdate } = await startWatchSession();

    receiveWatchUpdate(BATCH);

    expect(reading.get()).toEqual({ status: 'live', bpm: 142 });
  });

  it('waits for the first sample once the watch starts recording', async () => {
    const { reading, receiveWatchUpdate } = await startWatchSession();

    receiveWatchUpdate({ isRecording: true, samples: [], latestSampleAgeMs: null });

    expect(reading.get()).toEqual({ status: 'watchSilent' });
  });

  it('is cleared when the watch stops recording', async () => {
    const { reading, receiveWatchUpdate } = await startWatchSession();

    receiveWatchUpdate(BATCH);
    receiveWatchUpdate({ isRecording: false, samples: [], latestSampleAgeMs: null });

    expect(reading.get()).toEqual({ status: 'watchNotRecording' });
  });

  it('is cleared when its sample becomes 15 s old', async () => {
    const { clock, reading, receiveWatchUpdate } = await startWatchSession();

    receiveWatchUpdate({ ...BATCH, latestSampleAgeMs: 10_000 });
    await clock.advance(5000);

    expect(reading.get()).toEqual({ status: 'watchSilent' });
  });

  it('is not taken from a batch that arrives late', async () => {
    const { reading, receiveWatchUpdate } = await startWatchSession();

    receiveWatchUpdate({ ...BATCH, latestSampleAgeMs: 60_000 });

    expect(reading.get()).toEqual({ status: 'watchSilent' });
  });

  it('treats the watch as stopped after 3 minutes without a message', async () => {
    const { clock, reading, receiveWatchUpdate } = await startWatchSession();

    receiveWatchUpdate(BATCH);
    await clock.advance(180_000);

    expect(reading.get()).toEqual({ status: 'watchNotRecording' });
  });
});

describe('the stored samples', () => {
  it("keep the watch's timestamps", async () => {
    const { receiveWatchUpdate, flushAndReadSamples } = await startWatchSession();

    receiveWatchUpdate(BATCH);

    expect(await flushAndReadSamples()).toEqual(
      BATCH.samples.map((sample) => ({ ...sample, source: 'watch' })),
    );
  });

  it('hold a repeated batch once', async () => {
    const { receiveWatchUpdate, flushAndReadSamples } = await startWatchSession();

    receiveWatchUpdate(BATCH);
    receiveWatchUpdate(BATCH);

    expect(await flushAndReadSamples()).toHaveLength(2);
  });

  it.each([
    ['from before the ride', { timestampMs: SAMPLE_START_MS - 1, bpm: 140 }],
    ['outside 30–240 bpm', { timestampMs: SAMPLE_START_MS, bpm: 0 }],
  ])('omit a sample %s', async (_description, sample) => {
    const { receiveWatchUpdate, flushAndReadSamples } = await startWatchSession();

    receiveWatchUpdate({ ...BATCH, samples: [sample] });

    expect(await flushAndReadSamples()).toEqual([]);
  });

  it.each([{ hrSource: 'none' }, { testMode: true }] as const)(
    'hold nothing from the watch with the setting %j',
    async (settings) => {
      const { receiveWatchUpdate, flushAndReadSamples } = await startWatchSession(settings);

      receiveWatchUpdate({
        ...BATCH,
        samples: [{ timestampMs: SAMPLE_START_MS + 1500, bpm: 140 }],
      });

      expect((await flushAndReadSamples()).map(({ source }) => source)).not.toContain('watch');
    },
  );
});
