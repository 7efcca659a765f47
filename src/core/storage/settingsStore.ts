import { z } from 'zod';

import { parseOrThrow } from '../../models/parseOrThrow';
import { type RinkLayout } from '../../models/RinkLayout';
import { type Settings, settingsSchema } from '../../models/Settings';
import type { DeviceServices } from '../device/DeviceServices';
import { resolveFinishLoop } from '../timing/layout';
import { createState, type State, type Store } from '../util/state';
import { createWriteQueue } from './writeQueue';

export const SETTINGS_KEY = 'settings';
const SETTINGS_VERSION = 1;

export const SHARED_SETTING_NAMES = settingsSchema.shape.editedAt.keyof().options;

const storedSettingsSchema = z.object({
  version: z.literal(SETTINGS_VERSION),
  settings: settingsSchema,
});

export interface SettingsStore extends State<Settings> {
  isSaveFailing: State<boolean>;
  /** Rejects when the stored settings are unreadable, and leaves them as they are. */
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
      if (json !== null) {
        setSettings(
          parseOrThrow(storedSettingsSchema, JSON.parse(json), 'Stored settings').settings,
        );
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
