import { z } from 'zod';

import type { RinkLayout } from '../../models/RinkLayout';
import { type Settings, settingsSchema } from '../../models/Settings';
import type { DeviceServices } from '../device/DeviceServices';
import { resolveFinishLoop } from '../timing/layout';
import { parseJson } from '../util/parseJson';
import { createState, type State, type Store } from '../util/state';
import { createWriteQueue } from './writeQueue';

export const SETTINGS_KEY = 'settings';
export const CORRUPT_SETTINGS_KEY = 'corruptSettings';
const SETTINGS_VERSION = 1;

export const SHARED_SETTING_NAMES = settingsSchema.shape.editedAt.keyof().options;

const envelopeSchema = z.object({ version: z.int() });
const storedSettingsSchema = z.object({
  version: z.literal(SETTINGS_VERSION),
  settings: settingsSchema,
});

export interface SettingsStore extends State<Settings> {
  isSaveFailing: State<boolean>;
  /**
   * Rejects when the stored settings have a newer version, and leaves them as they are. Corrupt
   * settings are copied to `CORRUPT_SETTINGS_KEY`, and the defaults apply.
   */
  load(): Promise<void>;
  /**
   * Applies `changes` at once and saves them, with retries. Stamps `editedAt` for each changed
   * shared setting, unless `changes` brings its own `editedAt`.
   */
  update(changes: Partial<Settings>): void;
}

function createDefaultSettings(layout: RinkLayout): Settings {
  return {
    transponderId: null,
    lane: 'inner',
    finishLoopId: resolveFinishLoop(layout, 'finish').id,
    editedAt: { transponderId: 0, lane: 0, finishLoopId: 0 },
    hrSource: 'none',
    strapDeviceId: null,
    strapName: null,
    testMode: false,
    theme: 'system',
    isSpeechEnabled: false,
    isVibrationEnabled: true,
    lastBackupAt: null,
    isFirstRunComplete: false,
  };
}

/** Returns null when `json` is corrupt. Throws when it has a newer version. */
function parseStoredSettings(json: string): Settings | null {
  const stored = parseJson(json);
  const version = envelopeSchema.safeParse(stored).data?.version;
  if (version !== undefined && version > SETTINGS_VERSION) {
    throw new Error(`Stored settings are at version ${version}, newer than ${SETTINGS_VERSION}`);
  }
  return storedSettingsSchema.safeParse(stored).data?.settings ?? null;
}

function stampEdits(current: Settings, changes: Partial<Settings>, wallTimeMs: number) {
  const editedAt = { ...current.editedAt };
  for (const name of SHARED_SETTING_NAMES) {
    if (name in changes && changes[name] !== current[name]) {
      editedAt[name] = Math.max(wallTimeMs, editedAt[name] + 1);
    }
  }
  return editedAt;
}

export function createSettingsStore(
  store: Store,
  { keyValueStore, clock }: DeviceServices,
  layout: RinkLayout,
): SettingsStore {
  const { set: setSettings, ...state } = createState(store, createDefaultSettings(layout));
  const writeQueue = createWriteQueue(store, clock);

  return {
    ...state,
    isSaveFailing: writeQueue.isFailing,

    async load() {
      const json = await keyValueStore.getItem(SETTINGS_KEY);
      if (json === null) {
        return;
      }
      const settings = parseStoredSettings(json);
      if (settings) {
        setSettings(settings);
      } else {
        await keyValueStore.setItem(CORRUPT_SETTINGS_KEY, json);
      }
    },

    update(changes) {
      const editedAt = stampEdits(state.get(), changes, clock.getWallTimeMs());
      setSettings({ ...state.get(), editedAt, ...changes });
      writeQueue.enqueue(() =>
        keyValueStore.setItem(
          SETTINGS_KEY,
          JSON.stringify({ version: SETTINGS_VERSION, settings: state.get() }),
        ),
      );
    },
  };
}
