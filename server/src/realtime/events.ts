import { z } from 'zod';
import { IdSchema } from '../http/fields.js';
import { CheerSchema } from '../modules/cheers/schemas.js';
import { FeedItemSchema } from '../modules/feed/schemas.js';

export const SocketEventsSchema = z
  .object({
    'checkin:new': FeedItemSchema,
    'cheer:new': CheerSchema,
    'pact:update': z.object({ pactId: IdSchema }),
  })
  .meta({ id: 'SocketEvents', description: 'The payload of each Socket.IO event, by name.' });

export type SocketEvents = z.infer<typeof SocketEventsSchema>;
