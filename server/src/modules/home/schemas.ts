import { z } from 'zod';
import { DateSchema } from '../../http/fields.js';
import { ChallengeSchema } from '../challenges/schemas.js';
import { DayOffRequestSchema } from '../days-off/schemas.js';
import { HelpRequestSchema } from '../help/schemas.js';
import { JoinRequestSchema } from '../memberships/schemas.js';
import { PactSchema } from '../pacts/schemas.js';
import { PetSummarySchema } from '../pets/schemas.js';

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
    pet: PetSummarySchema,
    pacts: z.array(PactSchema),
    joinRequests: z.array(JoinRequestSchema),
    helpRequests: z.array(HelpRequestSchema).meta({
      description:
        "Each friend's latest request of the last helpWaitingHours, unless the caller has answered it. Newest first.",
    }),
    challenges: z.array(ChallengeSchema).meta({
      description: "The open challenges in all of the caller's pacts, closing soonest first.",
    }),
    dayOffRequests: z.array(DayOffRequestSchema).meta({
      description:
        "The open requests in all of the caller's pacts, including their own, closing soonest first.",
    }),
    hasUnseenMiss: z.boolean().meta({ description: 'Whether GET /me/misses lists any.' }),
    unreadCount: z.int().meta({ description: 'Unread inbox items.' }),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof HomeSchema>;
