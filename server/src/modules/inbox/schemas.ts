import { z } from 'zod';
import { IdSchema, InstantInputSchema } from '../../http/fields.js';
import { InboxItemSchema } from './item-schemas.js';

export const InboxItemParamsSchema = z.object({ itemId: IdSchema });

export const UnreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof UnreadCountSchema>;

export const InboxPageSchema = z
  .object({
    items: z.array(InboxItemSchema),
    nextCursor: z.string().nullable(),
    ...UnreadCountSchema.shape,
  })
  .meta({ id: 'InboxPage' });
export type InboxPage = z.infer<typeof InboxPageSchema>;

export const ReadInboxRequestSchema = z
  .strictObject({
    upTo: InstantInputSchema.meta({ description: 'The createdAt of the newest item shown.' }),
  })
  .meta({ id: 'ReadInboxRequest' });
