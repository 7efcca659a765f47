import { z } from 'zod';

import { parseOrThrow } from '../../src/models/parseOrThrow';
import { rinkLayoutSchema } from '../../src/models/RinkLayout';

const permissionListSchema = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(z.enum(['camera', 'bluetooth', 'notifications'])));

const parametersSchema = z.object({
  /** `scripted` also stops the clock and keeps nothing across a reload. */
  feed: z.enum(['rink', 'scripted', 'none']).default('rink'),
  qrText: z.string().optional(),
  strapBpm: z.coerce.number().optional(),
  deny: permissionListSchema.default([]),
  seed: z.literal('season').optional(),
  layout: z
    .string()
    .transform((json): unknown => JSON.parse(json))
    .pipe(rinkLayoutSchema)
    .optional(),
});

export function readPreviewParameters() {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  return parseOrThrow(parametersSchema, query, 'The query string');
}
