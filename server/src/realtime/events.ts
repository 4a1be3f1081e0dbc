import { z } from 'zod';
import { IdSchema } from '../http/fields.js';
import { UndoneCheckInSchema } from '../modules/check-ins/schemas.js';
import { CheerSchema } from '../modules/cheers/schemas.js';
import { FeedItemSchema } from '../modules/feed/schemas.js';
import { HelpReplySchema, HelpRequestSchema } from '../modules/help/schemas.js';
import { InboxItemSchema } from '../modules/inbox/item-schemas.js';
import { NudgeSchema } from '../modules/nudges/schemas.js';
import { VoteUpdateSchema } from '../modules/polls/schemas.js';

export const SocketEventsSchema = z
  .object({
    'checkin:new': FeedItemSchema,
    'checkin:undone': UndoneCheckInSchema,
    'nudge:new': NudgeSchema.meta({ description: 'Sent only to the target, as is its inbox:new.' }),
    'cheer:new': CheerSchema,
    'help:new': HelpRequestSchema,
    'help:reply': HelpReplySchema,
    'vote:update': VoteUpdateSchema,
    'meal:update': z.object({ pactId: IdSchema, roundId: IdSchema }),
    'treat:update': z.object({ pactId: IdSchema, roundId: IdSchema }).meta({
      description:
        'A treat was marked done or reopened. The treat list is also stale after pact:update and meal:update.',
    }),
    'inbox:new': InboxItemSchema,
    'pact:update': z.object({ pactId: IdSchema }).meta({
      description:
        "Anything cached about the pact may be stale or no longer visible: its detail, feed, recaps, challenges, day-off requests, help requests and photos, and the caller's Home and inbox. Also sent to a user who has just lost access.",
    }),
  })
  .meta({ id: 'SocketEvents', description: 'The payload of each Socket.IO event, by name.' });

export type SocketEvents = z.infer<typeof SocketEventsSchema>;
