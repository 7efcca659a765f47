import { z } from 'zod';

import { timestampSchema } from './Passing';

const bpmSchema = z.int().min(30).max(240);

export function isPlausibleBpm(bpm: number): boolean {
  return bpmSchema.safeParse(bpm).success;
}

export const heartRateSampleSchema = z.object({
  timestampMs: timestampSchema,
  bpm: bpmSchema,
  source: z.enum(['strap', 'watch', 'simulated']),
});
export type HeartRateSample = z.infer<typeof heartRateSampleSchema>;
