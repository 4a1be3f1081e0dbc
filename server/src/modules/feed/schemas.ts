import { z } from 'zod';
import { IdSchema, InstantSchema } from '../../http/fields.js';
import { ChallengeOutcomeSchema } from '../challenges/schemas.js';
import { CheckInSchema } from '../check-ins/schemas.js';
import { CheerSchema } from '../cheers/schemas.js';
import { PersonSchema } from '../users/schemas.js';

export const FeedItemSchema = z
  .object({
    checkIn: CheckInSchema,
    person: PersonSchema,
    cheers: z.array(CheerSchema),
    challenge: z.object({ id: IdSchema, outcome: ChallengeOutcomeSchema }).nullable(),
    challengeableUntil: InstantSchema.nullable().meta({
      description:
        'Any member but person can challenge until then. Null once challenged, and in a closed round.',
    }),
  })
  .meta({ id: 'FeedItem' });

export const FeedPageSchema = z
  .object({ items: z.array(FeedItemSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'FeedPage' });
export type FeedPage = z.infer<typeof FeedPageSchema>;
