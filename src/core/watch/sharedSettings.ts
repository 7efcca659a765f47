import { z } from 'zod';

import { timestampSchema } from '../../models/Passing';
import { type Settings, settingsSchema } from '../../models/Settings';
import { SHARED_SETTING_NAMES } from '../storage/settingsStore';

function createEditSchema<Value extends z.ZodType>(value: Value) {
  return z.object({ value, editedAt: timestampSchema });
}

/** The settings that either device can edit, each with the time of its latest edit. */
export const sharedSettingsSchema = z.object({
  transponderId: createEditSchema(settingsSchema.shape.transponderId),
  lane: createEditSchema(settingsSchema.shape.lane),
  finishLoopId: createEditSchema(settingsSchema.shape.finishLoopId),
});
export type SharedSettings = z.infer<typeof sharedSettingsSchema>;

export function selectSharedSettings(settings: Settings): SharedSettings {
  const { transponderId, lane, finishLoopId, editedAt } = settings;
  return {
    transponderId: { value: transponderId, editedAt: editedAt.transponderId },
    lane: { value: lane, editedAt: editedAt.lane },
    finishLoopId: { value: finishLoopId, editedAt: editedAt.finishLoopId },
  };
}

/** Takes the later edit of each setting. `preferred` wins a tie. */
export function mergeSharedSettings(
  preferred: SharedSettings,
  other: SharedSettings,
): SharedSettings {
  function selectLaterEdit<Name extends keyof SharedSettings>(name: Name): SharedSettings[Name] {
    return other[name].editedAt > preferred[name].editedAt ? other[name] : preferred[name];
  }
  return {
    transponderId: selectLaterEdit('transponderId'),
    lane: selectLaterEdit('lane'),
    finishLoopId: selectLaterEdit('finishLoopId'),
  };
}

/** Returns the names of the settings that the watch has edited later than the phone. */
export function listLaterWatchEdits(settings: Settings, watchSettings: SharedSettings) {
  return SHARED_SETTING_NAMES.filter(
    (name) => watchSettings[name].editedAt > settings.editedAt[name],
  );
}

/** Returns the update that gives the phone the watch's later edits. */
export function createSettingsChanges(
  settings: Settings,
  watchSettings: SharedSettings,
): Partial<Settings> {
  const { transponderId, lane, finishLoopId } = mergeSharedSettings(
    selectSharedSettings(settings),
    watchSettings,
  );
  const isNewlyLinked =
    transponderId.value !== null && transponderId.value !== settings.transponderId;
  return {
    transponderId: transponderId.value,
    lane: lane.value,
    finishLoopId: finishLoopId.value,
    editedAt: {
      transponderId: transponderId.editedAt,
      lane: lane.editedAt,
      finishLoopId: finishLoopId.editedAt,
    },
    ...(isNewlyLinked && { testMode: false, isFirstRunComplete: true }),
  };
}
