import { dequal } from 'dequal';

import type { Settings } from '../../models/Settings';
import type { SessionContext } from '../runtime';
import { isSessionRunning } from '../session/recorder';
import type { PhoneMessage } from './protocol';
import {
  createSettingsChanges,
  listLaterWatchEdits,
  mergeSharedSettings,
  selectSharedSettings,
  type SharedSettings,
} from './sharedSettings';
import type { SyncRecordStore } from './syncRecord';

export interface SettingsSync {
  /** Call once, after the sync record is loaded. */
  launch(): void;
  sendSettings(): void;
  /** Rejects when the watch's edits cannot be saved. */
  receiveSettings(received: SharedSettings): Promise<void>;
}

/** Sends the phone's edits at once, and applies the watch's edits while no session is running. */
export function createSettingsSync(
  { settings, recorder }: SessionContext,
  syncRecord: SyncRecordStore,
  sendMessage: (message: PhoneMessage) => void,
): SettingsSync {
  function sendSettings(): void {
    sendMessage({ type: 'settings', ...selectSharedSettings(settings.get()) });
  }

  function applyWatchEdits(): void {
    const { watchSettings } = syncRecord.get();
    if (
      watchSettings &&
      listLaterWatchEdits(settings.get(), watchSettings).length > 0 &&
      !isSessionRunning(recorder.phase.get())
    ) {
      settings.update(createSettingsChanges(settings.get(), watchSettings));
    }
  }

  /** A new edit supersedes a pending one from the watch, also when the watch's clock is ahead. */
  function supersedePendingEdits(current: Settings, previous: Settings): void {
    const { watchSettings } = syncRecord.get();
    if (!watchSettings) {
      return;
    }
    for (const name of listLaterWatchEdits(current, watchSettings)) {
      if (current.editedAt[name] !== previous.editedAt[name]) {
        const editedAt = { ...settings.get().editedAt, [name]: watchSettings[name].editedAt + 1 };
        settings.update({ editedAt });
      }
    }
  }

  return {
    sendSettings,

    launch() {
      applyWatchEdits();
      recorder.phase.subscribe(applyWatchEdits);
      settings.subscribe((current, previous) => {
        if (!dequal(current.editedAt, previous.editedAt)) {
          supersedePendingEdits(current, previous);
          sendSettings();
        }
      });
    },

    async receiveSettings(received) {
      // Messages can arrive out of order, so an older one must not replace a pending edit.
      const known = syncRecord.get().watchSettings ?? received;
      await syncRecord.save({ watchSettings: mergeSharedSettings(received, known) });
      const merged = mergeSharedSettings(selectSharedSettings(settings.get()), received);
      if (!dequal(merged, received)) {
        sendSettings();
      }
      applyWatchEdits();
    },
  };
}
