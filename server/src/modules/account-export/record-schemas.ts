import { z } from 'zod';
import { createNullableSchema, DateSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { DaySchema } from '../days/schemas.js';
import { PactStateSchema } from '../pacts/schemas.js';
import { TermsSchema } from '../pacts/terms-schemas.js';
import { VoteChoiceSchema } from '../polls/schemas.js';
import { SubscriptionSchema } from '../purchases/schemas.js';
import { RoundSchema } from '../rounds/schemas.js';

function defineList<Shape extends z.ZodRawShape>(
  description: string,
  shape: Shape,
): z.ZodArray<z.ZodObject<Shape>> {
  return z.array(z.object(shape)).meta({ description });
}

const poll = {
  id: IdSchema,
  roundId: IdSchema,
  reason: z.string(),
  openedAt: InstantSchema,
  result: createNullableSchema(VoteChoiceSchema),
};

/** The lists whose shape no other route has. */
export const ExportRecordsSchema = z.object({
  sessions: defineList('Signed-in devices, without their tokens.', {
    createdAt: InstantSchema,
    expiresAt: InstantSchema,
  }),
  subscriptions: defineList("Without the store's ids.", SubscriptionSchema.shape),
  pacts: defineList('Every pact that the user joined or asked to join.', {
    id: IdSchema,
    state: PactStateSchema,
    terms: TermsSchema,
    isOwner: z.boolean(),
    membership: z.enum(['requested', 'active', 'left', 'denied', 'cancelled']),
    requestedAt: InstantSchema,
    joinedAt: InstantSchema.nullable(),
  }),
  rounds: defineList("The user's own part. The counts are null until the recap.", {
    ...RoundSchema.shape,
    pactId: IdSchema,
    keptCount: z.int().nullable(),
    missCount: z.int().nullable(),
    days: z.array(z.object({ date: DateSchema, offReason: DaySchema.shape.offReason })),
  }),
  undoneCheckIns: defineList('Only the id of an undone check-in is kept.', {
    id: IdSchema,
    createdAt: InstantSchema,
  }),
  photos: defineList('GET /photos/{photoId} returns each image.', {
    id: IdSchema,
    checkInId: IdSchema.nullable(),
    createdAt: InstantSchema,
  }),
  helpRequests: defineList("The user's own.", {
    id: IdSchema,
    pactId: IdSchema,
    createdAt: InstantSchema,
  }),
  helpReplies: defineList('Written by the user.', {
    id: IdSchema,
    helpRequestId: IdSchema,
    seal: z.string(),
    text: z.string(),
    createdAt: InstantSchema,
  }),
  challenges: defineList('Opened by the user.', poll),
  dayOffRequests: defineList("The user's own.", { ...poll, dates: z.array(DateSchema) }),
  votes: defineList('pollId is the id of a challenge or a day-off request.', {
    pollId: IdSchema,
    choice: VoteChoiceSchema,
  }),
  mealPicks: defineList('The meal times that the user picked.', {
    roundId: IdSchema,
    startsAt: InstantSchema,
  }),
});
