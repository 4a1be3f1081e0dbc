import { z } from 'zod';
import { IdSchema, InstantInputSchema } from './fields.js';

/** The sort key of the last item of a page that is ordered by instant and id. */
export interface Cursor {
  instant: Date;
  id: string;
}

const CursorPartsSchema = z.tuple([InstantInputSchema, IdSchema]);

export function encodeCursor({ instant, id }: Cursor): string {
  return Buffer.from(`${instant.toISOString()} ${id}`).toString('base64url');
}

export const CursorSchema = z.string().transform((text, context): Cursor => {
  const parts = CursorPartsSchema.safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  if (parts.success) return { instant: parts.data[0], id: parts.data[1] };
  context.addIssue('must be the nextCursor of an earlier page');
  return z.NEVER;
});
