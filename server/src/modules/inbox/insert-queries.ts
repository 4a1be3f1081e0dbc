import { queryRow, queryRows } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { MembershipStatus } from '../memberships/queries.js';
import type { InboxItem } from './item-schemas.js';
import { SELECT_ITEMS, toItem, type ItemRow } from './queries.js';

export interface Recipients {
  pactId: string;
  /** The one recipient. By default, every member. */
  userId?: string;
  /** The status that a recipient's membership must have. By default, active. */
  status?: MembershipStatus;
  /** Usually the member who caused the item. */
  exceptUserId?: string;
}

export interface NewItem {
  personId: string | undefined;
  fields: object;
}

export interface StoredItem {
  userId: string;
  item: InboxItem;
}

function toStoredItem(row: ItemRow): StoredItem {
  return { userId: row.userId, item: toItem(row) };
}

/** Skips a recipient from whom `personId` is hidden. */
export async function insertItems(
  transaction: Transaction,
  { pactId, userId, status = 'active', exceptUserId }: Recipients,
  item: NewItem,
  now: Date,
): Promise<StoredItem[]> {
  const rows = await queryRows<ItemRow>(
    transaction,
    `WITH inbox_items AS (
       INSERT INTO inbox_items (user_id, pact_id, person_id, fields, created_at)
       SELECT user_id, pact_id, $5, $6, $7 FROM memberships
       WHERE pact_id = $1 AND status = $2 AND user_id = coalesce($3, user_id)
         AND user_id IS DISTINCT FROM $4 AND is_visible(user_id, $5)
       RETURNING *
     ) ${SELECT_ITEMS}`,
    [pactId, status, userId, exceptUserId, item.personId, item.fields, now],
  );
  return rows.map(toStoredItem);
}

/** Stores an item that belongs to no pact. */
export async function insertAccountItem(
  transaction: Transaction,
  userId: string,
  item: NewItem,
  now: Date,
): Promise<StoredItem> {
  const row = await queryRow<ItemRow>(
    transaction,
    `WITH inbox_items AS (
       INSERT INTO inbox_items (user_id, person_id, fields, created_at) VALUES ($1, $2, $3, $4)
       RETURNING *
     ) ${SELECT_ITEMS}`,
    [userId, item.personId, item.fields, now],
  );
  return toStoredItem(row);
}
