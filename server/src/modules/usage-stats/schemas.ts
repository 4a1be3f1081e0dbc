import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';

const ScreenViewsSchema = z.strictObject({
  // Without digits, a name cannot carry an id or a date.
  screen: z
    .string()
    .regex(/^[a-zA-Z_/()[\]+.-]{1,80}$/, 'must be a route pattern without digits')
    .meta({ description: 'A route pattern, such as /pacts/[pactId]. Never an actual path.' }),
  count: z.int().min(1).max(LIMITS.maxScreenViewCount),
});
export type ScreenViews = z.infer<typeof ScreenViewsSchema>;

export const UsageStatsRequestSchema = z
  .strictObject({ screenViews: z.array(ScreenViewsSchema).max(LIMITS.maxUsageStatsScreens) })
  .meta({ id: 'UsageStatsRequest' });
