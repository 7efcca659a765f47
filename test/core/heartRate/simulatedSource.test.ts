import { extent } from 'd3-array';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { PAIRED_STRAP_OPTIONS, readSessionSamples } from '../../support/heartRate';

const TEST_MODE_OPTIONS = { settings: { testMode: true } };

describe('a test session', () => {
  it('stores a simulated heart rate from 120 to 175 bpm', async () => {
    const app = await launchHeadlessApp(TEST_MODE_OPTIONS);

    await app.services.clock.advance(130_000);

    const samples = await readSessionSamples(app);
    expect(extent(samples, ({ bpm }) => bpm)).toEqual([120, 175]);
    expect(samples.every(({ source }) => source === 'simulated')).toBe(true);
  });

  it('clears the reading when it stops', async () => {
    const { runtime } = await launchHeadlessApp(TEST_MODE_OPTIONS);

    await runtime.recorder.stop();

    expect(runtime.heartRate.reading.get()).toEqual({ status: 'off' });
  });

  it('is simulated again when it follows another', async () => {
    const { runtime, services } = await launchHeadlessApp(TEST_MODE_OPTIONS);

    await services.clock.advance(40_000);
    await runtime.recorder.stop();
    runtime.recorder.start();
    await services.clock.advance(0);

    expect(runtime.heartRate.reading.get().bpm).toBe(120);
  });

  it('resumes the simulation after process death', async () => {
    const app = await launchHeadlessApp(TEST_MODE_OPTIONS);

    const { runtime } = await launchHeadlessApp(app.terminate(120_000));

    expect(runtime.heartRate.reading.get().bpm).toBe(175);
  });

  it('is simulated while the paired strap is out of range', async () => {
    const app = await launchHeadlessApp({ ...PAIRED_STRAP_OPTIONS, strapBpm: undefined });

    app.runtime.settings.update({ testMode: true });
    await app.services.clock.advance(1000);

    expect(app.runtime.heartRate.reading.get().bpm).toBe(120);
  });

  it('shows a strap that is worn in place of the simulation', async () => {
    const { runtime, services } = await launchHeadlessApp(PAIRED_STRAP_OPTIONS);

    runtime.settings.update({ testMode: true });
    await services.clock.advance(40_000);

    expect(runtime.heartRate.reading.get().bpm).toBe(150);
  });
});

it('simulates nothing in a real session', async () => {
  const app = await launchHeadlessApp();

  app.runtime.recorder.start();
  await app.services.clock.advance(10_000);

  expect(await readSessionSamples(app)).toEqual([]);
});
