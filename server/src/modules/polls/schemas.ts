import { z } from 'zod';
import { VOTE_CHOICES } from '../../domain/polls.js';
import { createNullableSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { PactSummarySchema } from '../pacts/summary.js';
import { PersonSchema } from '../users/schemas.js';

export const VoteChoiceSchema = z.enum(VOTE_CHOICES).meta({
  id: 'VoteChoice',
  description:
    'In a challenge, yes is Valid and no is Invalid. In a day-off request, yes excuses the dates.',
});

const TallySchema = z
  .object({
    yesCount: z.int(),
    noCount: z.int(),
    remainingCount: z.int().meta({ description: 'Eligible members who have not voted.' }),
  })
  .meta({ id: 'Tally' });

/** The fields that every kind of poll shows. `person` is the member whom the vote is about. */
export const PollSchema = z.object({
  id: IdSchema,
  pact: PactSummarySchema,
  roundId: IdSchema,
  person: PersonSchema,
  openedBy: createNullableSchema(PersonSchema).meta({
    description: 'Null when that member is deleted or hidden from the caller.',
  }),
  reason: z.string().nullable().meta({ description: 'Null whenever openedBy is null.' }),
  openedAt: InstantSchema,
  closesAt: InstantSchema.meta({ description: 'The vote resolves then, or earlier once decided.' }),
  resolvedAt: InstantSchema.nullable(),
  tally: TallySchema,
  viewerVote: createNullableSchema(VoteChoiceSchema),
  canVote: z.boolean().meta({
    description:
      'False once the caller has voted or the vote has resolved, for person, and for a member who joined after openedAt.',
  }),
});
export type Poll = z.infer<typeof PollSchema>;

export const VoteRequestSchema = z
  .strictObject({ choice: VoteChoiceSchema })
  .meta({ id: 'VoteRequest' });

export const VoteUpdateSchema = z
  .object({
    id: IdSchema.meta({ description: 'The id of the challenge or the day-off request.' }),
    pactId: IdSchema,
    roundId: IdSchema,
    tally: TallySchema,
    isResolved: z.boolean(),
  })
  .meta({
    id: 'VoteUpdate',
    description:
      'Sent when a vote opens, after each vote cast, and when it resolves. Opening and resolving also send pact:update.',
  });
