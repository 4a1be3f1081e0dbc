import { z } from 'zod';
import { IdSchema } from '../http/fields.js';
import { CheerSchema } from '../modules/cheers/schemas.js';
import { FeedItemSchema } from '../modules/feed/schemas.js';
import { HelpReplySchema, HelpRequestSchema } from '../modules/help/schemas.js';
import { InboxItemSchema } from '../modules/inbox/item-schemas.js';
import { VoteUpdateSchema } from '../modules/polls/schemas.js';

export const SocketEventsSchema = z
  .object({
    'checkin:new': FeedItemSchema,
    'cheer:new': CheerSchema,
    'help:new': HelpRequestSchema,
    'help:reply': HelpReplySchema,
    'vote:update': VoteUpdateSchema,
    'meal:update': z.object({ pactId: IdSchema, roundId: IdSchema }),
    'inbox:new': InboxItemSchema,
    'pact:update': z.object({ pactId: IdSchema }).meta({
      description:
        "Anything cached about the pact may be stale or no longer visible: its detail, feed, recaps, challenges, help requests and photos, and the caller's Home and inbox. Also sent to a user who has just lost access.",
    }),
  })
  .meta({ id: 'SocketEvents', description: 'The payload of each Socket.IO event, by name.' });

export type SocketEvents = z.infer<typeof SocketEventsSchema>;
