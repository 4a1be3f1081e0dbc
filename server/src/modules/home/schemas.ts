import { z } from 'zod';
import { DateSchema } from '../../http/fields.js';
import { JoinRequestSchema } from '../memberships/schemas.js';
import { PactSchema } from '../pacts/schemas.js';

const StreakSchema = z
  .object({
    count: z.int(),
    lastKeptDate: DateSchema.nullable().meta({
      description: 'The latest date that count includes.',
    }),
  })
  .meta({ id: 'Streak' });

export const HomeSchema = z
  .object({
    streak: StreakSchema,
    pacts: z.array(PactSchema),
    joinRequests: z.array(JoinRequestSchema),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof HomeSchema>;
