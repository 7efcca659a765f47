import { z } from 'zod';

import { parseOrThrow } from '../../models/parseOrThrow';
import { type Passing, passingSchema } from '../../models/Passing';
import { parseTransponderId } from '../transponder/transponderId';

/** Converts an ID as it is printed, such as `AB-12345`, to the stored form. Keeps any other text. */
export const feedTransponderIdSchema = z
  .string()
  .transform((text) => parseTransponderId(text).transponderId ?? text);

export const feedPassingSchema = passingSchema.extend({ transponderId: feedTransponderIdSchema });

const replySchema = z.object({ passings: z.array(z.unknown()), cursor: z.string() });

export interface FeedReply {
  passings: Passing[];
  cursor: string;
}

/** Drops each record that is malformed or has another `transponderId`. Throws on any other fault. */
export function parseFeedReply(body: string, transponderId: string): FeedReply {
  const { passings, cursor } = parseOrThrow(replySchema, JSON.parse(body), 'The feed reply');
  return {
    cursor,
    passings: passings.flatMap((record) => {
      const passing = feedPassingSchema.safeParse(record).data;
      return passing?.transponderId === transponderId ? [passing] : [];
    }),
  };
}
