import { atom } from 'jotai/vanilla';

import { isWatchPaired } from '../core/device/WatchTransport';
import type { RejectionReason } from '../core/watch/protocol';
import { listLaterWatchEdits } from '../core/watch/sharedSettings';
import { createRuntimeAtom, settingsAtom } from './runtimeAtoms';

export type WatchProblem = RejectionReason | 'saveFailed' | 'noAnswer';

const syncRecordAtom = createRuntimeAtom(({ watchSync }) => watchSync.record);
const manualSyncAtom = createRuntimeAtom(({ watchSync }) => watchSync.manualSync);
const isImportFailingAtom = createRuntimeAtom(({ watchSync }) => watchSync.isImportFailing);

export const watchPresenceAtom = createRuntimeAtom(({ watchSync }) => watchSync.presence);
export const lastWatchSyncAtom = atom((get) => get(syncRecordAtom).lastSyncAt);
export const isWatchSyncingAtom = atom((get) => get(manualSyncAtom) === 'waiting');

export const watchProblemAtom = atom((get): WatchProblem | null => {
  if (get(isImportFailingAtom)) {
    return 'saveFailed';
  }
  // Advice about a refused payload is of no use once the watch, or its app, is gone.
  const isPaired = isWatchPaired(get(watchPresenceAtom));
  const rejectionReason = isPaired ? get(syncRecordAtom).rejectionReason : null;
  return rejectionReason ?? (get(manualSyncAtom) === 'unanswered' ? 'noAnswer' : null);
});

/** True while a running session defers a setting that was changed on the watch. */
export const hasPendingWatchEditsAtom = atom((get) => {
  const { watchSettings } = get(syncRecordAtom);
  const settings = get(settingsAtom);
  return (
    watchSettings !== null &&
    listLaterWatchEdits(settings, watchSettings).some(
      (name) => watchSettings[name].value !== settings[name],
    )
  );
});
