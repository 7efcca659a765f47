import { z } from 'zod';

import { isPlausibleBpm } from '../../models/HeartRateSample';
import { ridePassingSchema, timestampSchema } from '../../models/Passing';
import { rideSchema } from '../../models/Ride';
import { parseJson } from '../util/parseJson';
import { type SharedSettings, sharedSettingsSchema } from './sharedSettings';

const PROTOCOL_VERSION = 1;
export const MAX_RIDE_BYTES = 8_000_000;
export const MAX_MESSAGE_BYTES = 65_536;

/** An implausible reading is discarded; it does not invalidate the ride that holds it. */
const samplesSchema = z
  .array(z.object({ timestampMs: timestampSchema, bpm: z.int() }))
  .transform((samples) => samples.filter(({ bpm }) => isPlausibleBpm(bpm)));

const watchRideSchema = rideSchema
  .pick({
    id: true,
    transponderId: true,
    startedAt: true,
    lane: true,
    laneChanges: true,
    finishLoopId: true,
    layout: true,
    isTest: true,
  })
  .extend({
    endedAt: timestampSchema,
    passings: z.array(ridePassingSchema),
    heartRateSamples: samplesSchema,
  })
  .refine((ride) => ride.startedAt <= ride.endedAt)
  .refine((ride) => ride.isTest || ride.transponderId !== null);
export type WatchRide = z.infer<typeof watchRideSchema>;
export type WatchSample = WatchRide['heartRateSamples'][number];

const envelopeSchema = z.object({ version: z.int().positive() });

const watchMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ride'), revision: z.int32(), ride: watchRideSchema }),
  sharedSettingsSchema.extend({ type: z.literal('settings') }),
  z.object({
    type: z.literal('heartRate'),
    isRecording: z.boolean(),
    samples: samplesSchema,
    latestSampleAgeMs: z.int().nonnegative().nullable(),
  }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

export type PhoneMessage =
  | { type: 'rideAck'; rideId: string; revision: number }
  | ({ type: 'settings' } & SharedSettings)
  | { type: 'syncRequest'; isHeartRateRequested: boolean };

export const rejectionReasonSchema = z.enum(['corrupt', 'tooLarge', 'newerVersion']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export type DecodedPayload = WatchMessage | { type: 'rejected'; reason: RejectionReason };

/** Never throws. The caller refuses a payload above `MAX_RIDE_BYTES` without reading it. */
export function decodeWatchPayload(payload: string, byteCount: number): DecodedPayload {
  const json = parseJson(payload);
  const version = envelopeSchema.safeParse(json).data?.version;
  if (version !== PROTOCOL_VERSION) {
    return { type: 'rejected', reason: version === undefined ? 'corrupt' : 'newerVersion' };
  }
  const message = watchMessageSchema.safeParse(json).data;
  if (!message) {
    return { type: 'rejected', reason: 'corrupt' };
  }
  if (message.type !== 'ride' && byteCount > MAX_MESSAGE_BYTES) {
    return { type: 'rejected', reason: 'tooLarge' };
  }
  return message;
}

export function encodePhoneMessage(message: PhoneMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, ...message });
}
