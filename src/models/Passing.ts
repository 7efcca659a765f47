import { z } from 'zod';

/** The largest value that a JavaScript Date accepts. */
const MAX_TIMESTAMP_MS = 8.64e15;

export const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP_MS).transform(Math.round);

/** A passing as stored with a ride, which holds the transponder ID once. */
export const ridePassingSchema = z.object({
  loopId: z.string().min(1),
  timestampMs: timestampSchema,
  passingId: z.string().min(1),
});
export type RidePassing = z.infer<typeof ridePassingSchema>;

export const passingSchema = ridePassingSchema.extend({ transponderId: z.string() });
export type Passing = z.infer<typeof passingSchema>;
