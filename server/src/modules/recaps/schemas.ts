import { z } from 'zod';
import { createNullableSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { ChallengeSchema } from '../challenges/schemas.js';
import { DayOffRequestSchema } from '../days-off/schemas.js';
import { MealSchema } from '../meals/schemas.js';
import { MissSchema } from '../misses/schemas.js';
import { PactSchema } from '../pacts/schemas.js';
import { RoundSchema } from '../rounds/schemas.js';
import { PersonSchema } from '../users/schemas.js';

const StandingSchema = z
  .object({
    participantId: IdSchema,
    person: createNullableSchema(PersonSchema),
    hasLeft: z.boolean(),
    rank: z.int(),
    keptCount: z.int(),
    dueCount: z.int(),
    missCount: z.int(),
    isTreater: z.boolean(),
    misses: z
      .array(MissSchema.pick({ date: true, kind: true, missCount: true }))
      .nullable()
      .meta({
        description:
          'In date order. They add up to missCount. Null for a deleted or hidden member.',
      }),
  })
  .meta({ id: 'Standing' });

export const RecapSchema = z
  .object({
    pact: PactSchema.pick({ id: true, state: true, terms: true, isOwner: true }),
    round: RoundSchema,
    outcome: z.enum(['treaters', 'nobody', 'everyone']),
    standings: z.array(StandingSchema),
    keptCount: z.int(),
    dueCount: z.int(),
    revisedAt: InstantSchema.nullable().meta({
      description: 'When a late check-in or a vote last changed who treats.',
    }),
    challenges: z.array(ChallengeSchema).meta({
      description:
        'The open challenges that hold the round in voting. It can be voting without any until round.settlesAt.',
    }),
    dayOffRequests: z.array(DayOffRequestSchema).meta({
      description: "The round's open requests, which hold it in voting as challenges do.",
    }),
    meal: MealSchema,
  })
  .meta({ id: 'Recap' });
export type Recap = z.infer<typeof RecapSchema>;
