import type { Dependencies } from '../../dependencies.js';
import { LIMITS } from '../../domain/limits.js';
import { toPage, type Cursor } from '../../http/cursor.js';
import type { Caller } from '../users/caller.js';
import { getUnreadCount, listItems, updateItemsAsRead } from './queries.js';
import type { InboxPage, UnreadCount } from './schemas.js';

export async function getInboxPage(
  { pool }: Dependencies,
  caller: Caller,
  cursor: Cursor | undefined,
): Promise<InboxPage> {
  const [rows, { unreadCount }] = await Promise.all([
    listItems(pool, caller.id, cursor, LIMITS.inboxPageSize + 1),
    getUnreadCount(pool, caller.id),
  ]);
  return { unreadCount, ...toPage(rows, LIMITS.inboxPageSize, (item) => item.createdAt) };
}

/** An unknown `itemId` changes nothing, because an item can expire while it is on screen. */
export async function markItemsRead(
  { pool }: Dependencies,
  caller: Caller,
  selection: { upTo: Date } | { itemId: string },
): Promise<UnreadCount> {
  await updateItemsAsRead(pool, caller.id, selection);
  return getUnreadCount(pool, caller.id);
}
