import { z } from 'zod';
import { CursorSchema } from '../../http/cursor.js';
import { CheckInSchema } from '../check-ins/schemas.js';
import { CheerSchema } from '../cheers/schemas.js';
import { PersonSchema } from '../users/schemas.js';

export const FeedQuerySchema = z.strictObject({ cursor: CursorSchema.optional() });

export const FeedItemSchema = z
  .object({ checkIn: CheckInSchema, person: PersonSchema, cheers: z.array(CheerSchema) })
  .meta({ id: 'FeedItem' });

export const FeedPageSchema = z
  .object({ items: z.array(FeedItemSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'FeedPage' });
export type FeedPage = z.infer<typeof FeedPageSchema>;
