import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { CORRUPT_SETTINGS_KEY, SETTINGS_KEY } from '../../../src/core/storage/settingsStore';
import { createPersistentState } from '../../fakes/createFakeServices';
import fixture from '../../fixtures/settings-v1.json';

function launchWithStoredSettings(json) {
  const persistentState = createPersistentState();
  persistentState.storedItems.set(SETTINGS_KEY, json);
  return launchHeadlessApp({ persistentState, settings: {} });
}

it('opens version 1 settings', async () => {
  const { runtime } = await launchWithStoredSettings(JSON.stringify(fixture));

  expect(runtime.settings.get()).toMatchObject(fixture.settings);
});

it('does not launch over settings from a newer version', async () => {
  const { runtime } = await launchWithStoredSettings(JSON.stringify({ ...fixture, version: 99 }));

  expect(runtime.launchState.get().errorMessage).toContain('at version');
});

it('saves a change once a failing store works again', async () => {
  const app = await launchHeadlessApp();
  app.services.keyValueStore.setFailing(true);
  app.runtime.settings.update({ lane: 'outer' });
  await app.services.clock.advance(0);

  app.services.keyValueStore.setFailing(false);
  await app.services.clock.advance(2000);

  expect((await launchHeadlessApp(app.terminate())).runtime.settings.get().lane).toBe('outer');
});

it('dates a later edit later, also after the device clock was set back', async () => {
  const { runtime, services } = await launchHeadlessApp();
  runtime.settings.update({ lane: 'outer' });

  services.clock.shiftWallTime(-60_000);
  runtime.settings.update({ lane: 'warmup' });

  expect(runtime.settings.get().editedAt.lane).toBe(SAMPLE_START_MS + 1);
});

describe.each([
  ['truncated JSON', '{"version":1,"sett'],
  ['an invalid field', JSON.stringify({ ...fixture, settings: { ...fixture.settings, lane: 7 } })],
])('settings with %s', (_description, json) => {
  it('launch with the defaults', async () => {
    const { runtime } = await launchWithStoredSettings(json);

    expect(runtime.launchState.get().status).toBe('ready');
    expect(runtime.settings.get().isFirstRunComplete).toBe(false);
  });

  it('are kept under another key', async () => {
    const { persistentState } = await launchWithStoredSettings(json);

    expect(persistentState.storedItems.get(CORRUPT_SETTINGS_KEY)).toBe(json);
  });
});
