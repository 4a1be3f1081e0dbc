import { executeSql, queryRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { LIMITS } from '../../domain/limits.js';
import { getCursorValues, type Cursor } from '../../http/cursor.js';
import { selectPactSummary } from '../pacts/summary.js';
import type { InboxItem } from './item-schemas.js';
import type { UnreadCount } from './schemas.js';

export interface ItemRow extends Pick<InboxItem, 'id' | 'createdAt' | 'isRead'> {
  userId: string;
  fields: object;
}

export const SELECT_ITEMS = `
  SELECT inbox_items.id, inbox_items.user_id AS "userId", inbox_items.created_at AS "createdAt",
    inbox_items.is_read AS "isRead",
    inbox_items.fields || jsonb_build_object('pact', ${selectPactSummary('inbox_items.pact_id')})
      || jsonb_strip_nulls(jsonb_build_object(
        'person', (SELECT person FROM people WHERE id = inbox_items.person_id))) AS fields
  FROM inbox_items`;

/** The unread count of the user `$1`. */
export const SELECT_UNREAD_COUNT = `
  SELECT count(*)::int AS "unreadCount" FROM inbox_items
  WHERE user_id = $1 AND NOT is_read AND (person_id IS NULL OR is_visible($1, person_id))`;

export function toItem({ userId, fields, ...columns }: ItemRow): InboxItem {
  return { ...columns, ...fields } as InboxItem;
}

/** Newest first. */
export async function listItems(
  database: Database,
  userId: string,
  cursor: Cursor | undefined,
  limit: number | null,
): Promise<InboxItem[]> {
  const rows = await queryRows<ItemRow>(
    database,
    `${SELECT_ITEMS}
     WHERE inbox_items.user_id = $1 AND (inbox_items.created_at, inbox_items.id) < ($2, $3)
       AND is_visible($1, inbox_items.person_id)
     ORDER BY inbox_items.created_at DESC, inbox_items.id DESC LIMIT $4`,
    [userId, ...getCursorValues(cursor), limit],
  );
  return rows.map(toItem);
}

export function getUnreadCount(database: Database, userId: string): Promise<UnreadCount> {
  return queryRow(database, SELECT_UNREAD_COUNT, [userId]);
}

export async function updateItemsAsRead(
  database: Database,
  userId: string,
  selection: { upTo?: Date; itemId?: string },
): Promise<void> {
  await executeSql(
    database,
    `UPDATE inbox_items SET is_read = true
     WHERE user_id = $1 AND NOT is_read AND (created_at <= $2 OR id = $3)`,
    [userId, selection.upTo, selection.itemId],
  );
}

export async function deletePactItems(
  transaction: Transaction,
  { pactId, userId }: { pactId: string; userId: string },
): Promise<void> {
  const text = 'DELETE FROM inbox_items WHERE user_id = $1 AND pact_id = $2';
  await executeSql(transaction, text, [userId, pactId]);
}

export async function deleteJoinRequestItems(
  transaction: Transaction,
  requester: { pactId: string; userId: string },
): Promise<void> {
  const text = `DELETE FROM inbox_items
    WHERE person_id = $1 AND pact_id = $2 AND fields->>'type' = 'join_requested'`;
  await executeSql(transaction, text, [requester.userId, requester.pactId]);
}

export async function deleteExpiredItems(database: Database, now: Date): Promise<void> {
  await executeSql(
    database,
    'DELETE FROM inbox_items WHERE created_at < $1::timestamptz - make_interval(days => $2)',
    [now, LIMITS.inboxRetentionDays],
  );
}
