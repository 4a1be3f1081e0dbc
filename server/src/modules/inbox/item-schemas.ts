import { z } from 'zod';
import { DateSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { ChallengeOutcomeSchema } from '../challenges/schemas.js';
import { PactSummarySchema } from '../pacts/summary.js';
import { PersonSchema } from '../users/schemas.js';

const ItemSchema = z.object({
  id: IdSchema,
  pact: PactSummarySchema,
  createdAt: InstantSchema,
  isRead: z.boolean(),
});

function defineItem<const Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  description: string,
  shape: Shape,
): z.ZodObject<typeof ItemSchema.shape & { type: z.ZodLiteral<Type> } & Shape> {
  return z.object({ type: z.literal(type), ...ItemSchema.shape, ...shape }).meta({ description });
}

const AccountItemSchema = ItemSchema.extend({ pact: z.null() });

const person = PersonSchema;
const round = { roundId: IdSchema, roundIndex: z.int() };
const dayOff = { person, dayOffRequestId: IdSchema, dates: z.array(DateSchema) };
const message = { seal: z.string(), text: z.string() };

/** All fields but ItemSchema's and `person` are stored as JSON, so an instant is a string here. */
export const InboxItemSchema = z
  .discriminatedUnion('type', [
    defineItem('join_requested', 'person asked to join a pact of the caller.', { person }),
    defineItem('join_approved', "The caller's request was approved.", {}),
    defineItem('join_denied', "The caller's request was denied. The pact cannot be opened.", {}),
    defineItem('round_started', 'The owner started a round.', {
      ...round,
      startDate: DateSchema,
      roundDays: z.int(),
    }),
    defineItem('cheer', "person cheered the caller's day. checkInId is null on a missed day.", {
      person,
      roundId: IdSchema,
      date: DateSchema,
      checkInId: IdSchema.nullable(),
      ...message,
    }),
    defineItem('help_requested', 'person asked for help.', { person, helpRequestId: IdSchema }),
    defineItem('help_replied', "person answered the caller's help request.", {
      person,
      helpRequestId: IdSchema,
      ...message,
    }),
    defineItem('vote_opened', 'A check-in of person, who can be the caller, was challenged.', {
      person,
      challengeId: IdSchema,
    }),
    defineItem('vote_resolved', 'The vote about person, who can be the caller, has a result.', {
      person,
      challengeId: IdSchema,
      outcome: ChallengeOutcomeSchema.exclude(['open']),
    }),
    defineItem('day_off_requested', 'person asked for dates off.', dayOff),
    defineItem('day_off_resolved', 'The request of person, who can be the caller, has a result.', {
      ...dayOff,
      isApproved: z.boolean(),
    }),
    defineItem('nudge', 'person nudged the caller to check in on date.', {
      person,
      roundId: IdSchema,
      date: DateSchema,
    }),
    defineItem('recap_ready', 'The recap began.', round),
    defineItem('recap_revised', 'A late check-in or a vote changed who treats.', round),
    defineItem('meal_proposed', 'The owner proposed meal times.', round),
    defineItem('meal_confirmed', 'The owner confirmed the meal time.', {
      ...round,
      mealTime: z.iso.datetime(),
    }),
    defineItem('ownership_received', 'The caller now owns the pact.', {}),
    defineItem('member_removed', 'The caller was removed. The pact cannot be opened.', {}),
    defineItem('pact_ended', 'The owner ended the pact.', {}),
    AccountItemSchema.extend({ type: z.literal('referral_joined'), person }).meta({
      description: "person redeemed the caller's personal code, and both have a postcard.",
    }),
    AccountItemSchema.extend({
      type: z.literal('referral_rewarded'),
      proUntil: z.iso.datetime(),
    }).meta({ description: 'Enough referred friends have checked in. The cached User is stale.' }),
  ])
  .meta({ id: 'InboxItem' });
export type InboxItem = z.infer<typeof InboxItemSchema>;

type PersonReference<Item> = 'person' extends keyof Item ? { personId: string } : unknown;

/** The fields of an item that its sender provides. */
export type Notice<Item = InboxItem> = Item extends unknown
  ? Omit<Item, keyof typeof ItemSchema.shape | 'person'> & PersonReference<Item>
  : never;
