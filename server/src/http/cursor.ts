import { z } from 'zod';
import { IdSchema, InstantInputSchema } from './fields.js';

/** The sort key of the last item of a page that is ordered by instant and id. */
export interface Cursor {
  instant: Date;
  id: string;
}

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const CursorPartsSchema = z.tuple([InstantInputSchema, IdSchema]);

function encodeCursor({ instant, id }: Cursor): string {
  return Buffer.from(`${instant.toISOString()} ${id}`).toString('base64url');
}

const CursorSchema = z.string().transform((text, context): Cursor => {
  const parts = CursorPartsSchema.safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  if (parts.success) return { instant: parts.data[0], id: parts.data[1] };
  context.addIssue('must be the nextCursor of an earlier page');
  return z.NEVER;
});

export const PageQuerySchema = z.strictObject({ cursor: CursorSchema.optional() });

/** The statement's values for `cursor`. Those of the first page sort after every row. */
export function getCursorValues(cursor: Cursor | undefined): [Date | string, string] {
  return cursor ? [cursor.instant, cursor.id] : ['infinity', NIL_UUID];
}

/** `rows` holds up to `pageSize + 1` rows. The extra one shows that another page follows. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  pageSize: number,
  getInstant: (row: Row) => Date,
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, pageSize);
  const lastRow = rows.length > pageSize ? items.at(-1) : undefined;
  const nextCursor = lastRow && encodeCursor({ instant: getInstant(lastRow), id: lastRow.id });
  return { items, nextCursor: nextCursor ?? null };
}
