import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS, SAMPLE_TRANSPONDER_ID } from '../../../dev/sampleData';
import { encodeSettingsMessage } from '../../../dev/sampleWatchMessages';
import { skateSession } from '../../support/skateSession';
import {
  MINUTE_MS,
  pairWatch,
  receivePayload,
  takeSentMessages,
} from '../../support/watchSyncSupport';

const LATER_MS = SAMPLE_START_MS + 60 * MINUTE_MS;
const PHONE_TRANSPONDER = { value: SAMPLE_TRANSPONDER_ID, editedAt: SAMPLE_START_MS };

let app;

beforeEach(async () => {
  app = await launchHeadlessApp({ prepare: pairWatch });
  app.services.watch.takeSentPayloads();
});

function receiveSettings(edits) {
  return receivePayload(app, encodeSettingsMessage({ transponderId: PHONE_TRANSPONDER, ...edits }));
}

it('sends an edit of a shared setting at once', () => {
  app.runtime.settings.update({ lane: 'outer' });

  expect(takeSentMessages(app, 'settings')).toMatchObject([
    { transponderId: PHONE_TRANSPONDER, lane: { value: 'outer', editedAt: SAMPLE_START_MS } },
  ]);
});

it('sends nothing for a setting that the watch does not share', () => {
  app.runtime.settings.update({ theme: 'dark' });

  expect(app.services.watch.takeSentPayloads()).toEqual([]);
});

it('takes the later edit of each setting', async () => {
  await receiveSettings({
    transponderId: { value: 'CD67890', editedAt: SAMPLE_START_MS - 1 },
    finishLoopId: { value: 'corner2Exit', editedAt: LATER_MS },
  });

  expect(app.runtime.settings.get()).toMatchObject({
    transponderId: SAMPLE_TRANSPONDER_ID,
    finishLoopId: 'corner2Exit',
    editedAt: { transponderId: SAMPLE_START_MS, finishLoopId: LATER_MS },
  });
});

it('applies a later unlink, without returning to the first run', async () => {
  await receiveSettings({ transponderId: { value: null, editedAt: LATER_MS } });

  expect(app.runtime.settings.get()).toMatchObject({
    transponderId: null,
    isFirstRunComplete: true,
  });
});

it('wins a tie, and tells the watch', async () => {
  await receiveSettings({ transponderId: { value: 'CD67890', editedAt: SAMPLE_START_MS } });

  expect(app.runtime.settings.get().transponderId).toBe(SAMPLE_TRANSPONDER_ID);
  expect(takeSentMessages(app, 'settings')).toMatchObject([{ transponderId: PHONE_TRANSPONDER }]);
});

it('does not answer settings that equal its own', async () => {
  await receiveSettings({});

  expect(app.services.watch.takeSentPayloads()).toEqual([]);
});

it('completes the first run with a transponder from the watch', async () => {
  app = await launchHeadlessApp({ settings: {} });

  await receiveSettings({});

  expect(app.runtime.settings.get()).toMatchObject({
    transponderId: SAMPLE_TRANSPONDER_ID,
    isFirstRunComplete: true,
  });
});

it('stays on the first run when the watch has no transponder either', async () => {
  app = await launchHeadlessApp({ settings: {} });

  await receivePayload(app, encodeSettingsMessage({ lane: { value: 'outer', editedAt: 1 } }));

  expect(app.runtime.settings.get()).toMatchObject({ lane: 'outer', isFirstRunComplete: false });
});

it('leaves test mode for a transponder from the watch once the test session ends', async () => {
  app = await launchHeadlessApp({ settings: { testMode: true, isFirstRunComplete: true } });
  await receiveSettings({});

  await app.runtime.recorder.stop();

  expect(app.runtime.settings.get()).toMatchObject({
    transponderId: SAMPLE_TRANSPONDER_ID,
    testMode: false,
  });
});

it('keeps an edit that it cannot save in the inbox, and applies it later', async () => {
  app.services.keyValueStore.setFailing(true);
  await receiveSettings({ lane: { value: 'outer', editedAt: LATER_MS } });

  app = await launchHeadlessApp(app.terminate());

  expect(app.runtime.settings.get().lane).toBe('outer');
});

describe('an edit from the watch during a session', () => {
  beforeEach(async () => {
    await skateSession(app, [35_000]);
    await receiveSettings({ lane: { value: 'outer', editedAt: LATER_MS } });
  });

  async function stopAndGetLane() {
    await app.runtime.recorder.stop();
    return app.runtime.settings.get().lane;
  }

  it('does not change the running session', () => {
    expect(app.runtime.settings.get().lane).toBe('inner');
    expect(app.runtime.rides.sessionRecord.get().ride.laneChanges).toEqual([]);
  });

  it('is not answered, so the devices do not message each other without end', async () => {
    app.services.watch.takeSentPayloads();

    await receiveSettings({ lane: { value: 'outer', editedAt: LATER_MS } });

    expect(app.services.watch.takeSentPayloads()).toEqual([]);
  });

  it('takes effect when the session ends', async () => {
    expect(await stopAndGetLane()).toBe('outer');
  });

  it('survives a restart and still waits for the end of the session', async () => {
    app = await launchHeadlessApp(app.terminate());

    expect(app.runtime.settings.get().lane).toBe('inner');
    expect(await stopAndGetLane()).toBe('outer');
  });

  it('is not replaced by an older message that arrives late', async () => {
    await receiveSettings({ lane: { value: 'warmup', editedAt: LATER_MS - 1 } });

    expect(await stopAndGetLane()).toBe('outer');
  });

  it("yields to a later edit on the phone, although the watch's clock is ahead", async () => {
    app.runtime.settings.update({ lane: 'warmup' });

    expect(await stopAndGetLane()).toBe('warmup');
    expect(takeSentMessages(app, 'settings').at(-1).lane).toEqual({
      value: 'warmup',
      editedAt: LATER_MS + 1,
    });
  });
});
