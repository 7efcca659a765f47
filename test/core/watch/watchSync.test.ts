import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { encodeSettingsMessage } from '../../../dev/sampleWatchMessages';
import { SYNC_RECORD_KEY } from '../../../src/core/watch/syncRecord';
import { createPersistentState } from '../../fakes/createFakeServices';
import storedRecord from '../../fixtures/watch-sync-v1.json';
import { pairWatch, receivePayload, takeSentMessages } from '../../support/watchSyncSupport';
import vectors from '../../vectors/watch-messages.json';

describe('sync requests', () => {
  let app;

  beforeEach(async () => {
    app = await launchHeadlessApp({ prepare: pairWatch });
  });

  it('sends one at launch', () => {
    expect(takeSentMessages(app, 'syncRequest')).toEqual([
      { version: 1, type: 'syncRequest', isHeartRateRequested: false },
    ]);
  });

  it.each([
    ['the app returns to the foreground', () => app.services.appState.setForeground(true)],
    ['a session starts', () => app.runtime.recorder.start()],
    ['the skater asks for one', () => app.runtime.watchSync.syncNow()],
  ])('sends one when %s', async (_description, trigger) => {
    app.services.watch.takeSentPayloads();

    trigger();
    await app.services.clock.advance(0);

    expect(takeSentMessages(app, 'syncRequest')).toHaveLength(1);
  });

  it('sends one when the watch comes into range', async () => {
    app.services.watch.setPresence('outOfRange');
    await app.services.clock.advance(0);
    app.services.watch.takeSentPayloads();

    app.services.watch.setPresence('nearby');
    await app.services.clock.advance(0);

    expect(takeSentMessages(app, 'syncRequest')).toHaveLength(1);
  });

  it("sends none in response to the watch's answer", async () => {
    app.services.watch.takeSentPayloads();

    await receivePayload(app, encodeSettingsMessage());

    expect(takeSentMessages(app, 'syncRequest')).toEqual([]);
  });

  it('asks for heart rate only while the watch is its source', async () => {
    app.services.watch.takeSentPayloads();

    for (const hrSource of ['watch', 'none']) {
      app.runtime.settings.update({ hrSource });
      await app.services.clock.advance(0);
    }

    expect(takeSentMessages(app, 'syncRequest')).toMatchObject([
      { isHeartRateRequested: true },
      { isHeartRateRequested: false },
    ]);
  });
});

describe('live payloads', () => {
  it('passes heart rate to the monitor', async () => {
    const { runtime, services } = await launchHeadlessApp();

    services.watch.receiveLivePayload(JSON.stringify(vectors.heartRate));

    expect(runtime.heartRate.watchReading.get()).toMatchObject({ bpm: 150 });
  });

  it('ignores a corrupt one', async () => {
    const { runtime, services } = await launchHeadlessApp();
    const expected = runtime.heartRate.watchReading.get();

    services.watch.receiveLivePayload(JSON.stringify(vectors.heartRate).slice(0, -1));

    expect(runtime.heartRate.watchReading.get()).toBe(expected);
  });
});

describe('the stored record', () => {
  function launchWithRecord(json) {
    const persistentState = createPersistentState();
    persistentState.storedItems.set(SYNC_RECORD_KEY, json);
    return launchHeadlessApp({ settings: {}, persistentState });
  }

  it('opens the version 1 fixture', async () => {
    const { runtime } = await launchWithRecord(JSON.stringify(storedRecord));

    expect(runtime.watchSync.record.get()).toEqual(storedRecord.record);
    expect(runtime.settings.get()).toMatchObject({ transponderId: 'CD67890', lane: 'outer' });
  });

  it('keeps the time of the last sync across a restart', async () => {
    const app = await launchHeadlessApp();
    await receivePayload(app, encodeSettingsMessage());

    const { runtime } = await launchHeadlessApp(app.terminate(60_000));

    expect(runtime.watchSync.record.get().lastSyncAt).toBe(SAMPLE_START_MS);
  });

  it('is rebuilt by the next sync when it is unreadable', async () => {
    const app = await launchWithRecord('{"version":1,"rec');

    await receivePayload(app, encodeSettingsMessage());

    expect(app.runtime.watchSync.record.get().lastSyncAt).toBe(SAMPLE_START_MS);
  });
});

it('records laps as usual when every Data Layer call fails', async () => {
  const { runtime, skater } = await launchHeadlessApp({
    prepare: ({ watch }) => watch.setPresence('unavailable'),
  });

  await skater.crossLoop('finish');
  await skater.skateLaps([35_200]);

  expect(runtime.watchSync.presence.get()).toBe('none');
  expect(runtime.rides.sessionRecord.get().laps).toHaveLength(1);
});
