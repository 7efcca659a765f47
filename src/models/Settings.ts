import { z } from 'zod';

import { laneSchema } from './RinkLayout';

export const transponderIdSchema = z.string().regex(/^[A-Z0-9]{7}$/);

export const settingsSchema = z.object({
  transponderId: transponderIdSchema.nullable(),
  lane: laneSchema,
  /** May name a loop that the layout no longer has: read it through `resolveFinishLoop`. */
  finishLoopId: z.string(),
  /** The epoch ms of the latest edit of each field that the watch shares; 0 when never edited. */
  editedAt: z.object({ transponderId: z.number(), lane: z.number(), finishLoopId: z.number() }),
  hrSource: z.enum(['none', 'strap', 'watch']),
  strapDeviceId: z.string().nullable(),
  strapName: z.string().nullable(),
  testMode: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  isSpeechEnabled: z.boolean(),
  isVibrationEnabled: z.boolean(),
  lastBackupAt: z.number().nullable(),
  isFirstRunComplete: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;
