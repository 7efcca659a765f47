import { z } from 'zod';

import type { Lap } from './Lap';
import { type RidePassing, timestampSchema } from './Passing';
import { laneSchema, rinkLayoutSchema } from './RinkLayout';
import { transponderIdSchema } from './Settings';

/** In code points. */
export const MAX_NOTE_LENGTH = 500;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export const rideSchema = z.object({
  id: z.string().min(1),
  /** Null for a test ride. */
  transponderId: transponderIdSchema.nullable(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  state: z.enum(['active', 'finished']),
  /** The lane at `startedAt`. */
  lane: laneSchema,
  laneChanges: z.array(z.object({ timestampMs: timestampSchema, lane: laneSchema })),
  finishLoopId: z.string(),
  layout: rinkLayoutSchema,
  /** The `endMs` of each lap that the skater excluded. */
  excludedLapEndsMs: z.array(timestampSchema),
  note: z
    .string()
    .refine(
      (note) => countCodePoints(note) <= MAX_NOTE_LENGTH,
      `Expected at most ${MAX_NOTE_LENGTH} code points`,
    ),
  iceQuality: z.int().min(1).max(5).nullable(),
  isTest: z.boolean(),
  /** True until the feed has confirmed that the finished ride holds every passing. */
  needsBackfill: z.boolean(),
  recordedBy: z.enum(['phone', 'watch', 'both']),
});
export type Ride = z.infer<typeof rideSchema>;

/** The fields of a ride that, together with its passings, determine its laps. */
export type RideConfig = Pick<
  Ride,
  'layout' | 'finishLoopId' | 'lane' | 'laneChanges' | 'excludedLapEndsMs'
>;

export interface RideRecord {
  ride: Ride;
  /** In ascending time order, duplicate reads included. */
  passings: RidePassing[];
  laps: Lap[];
}
