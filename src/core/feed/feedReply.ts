import { z } from 'zod';

import { parseOrThrow } from '../../models/parseOrThrow';
import { type Passing, passingSchema } from '../../models/Passing';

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
      const passing = passingSchema.safeParse(record).data;
      return passing?.transponderId === transponderId ? [passing] : [];
    }),
  };
}
