import { z } from 'zod';

import { rinkLayoutSchema } from './RinkLayout';

export const rinkConfigSchema = z.object({
  name: z.string().trim().min(1),
  timingFeedUrl: z
    .string()
    .trim()
    .regex(/^https:\/\/[^\s/?#]+[^\s?#]*$/, 'Expected an https:// URL without a query, or null')
    .nullable(),
  layout: rinkLayoutSchema,
});
export type RinkConfig = z.infer<typeof rinkConfigSchema>;
