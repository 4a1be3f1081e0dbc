import type { Change } from '../../change.js';
import type { InboxItem, Notice } from './item-schemas.js';
import {
  insertAccountItem,
  insertItems,
  type NewItem,
  type Recipients,
  type StoredItem,
} from './insert-queries.js';

type AccountItem = Extract<InboxItem, { pact: null }>;

/** Only the id is stored, so that an item shows the current name and pet. */
function toNewItem(notice: Notice): NewItem {
  const { personId, ...fields } = { personId: undefined, ...notice };
  return { personId, fields };
}

function queueItem(change: Change, { userId, item }: StoredItem): void {
  change.afterCommit((publisher) => publisher.publish({ userIds: [userId] }, 'inbox:new', item));
}

/** Stores one inbox item per recipient, and sends each as `inbox:new` after the commit. */
export async function notifyMembers(
  change: Change,
  recipients: Recipients,
  notice: Notice<Exclude<InboxItem, AccountItem>>,
): Promise<void> {
  const items = await insertItems(change.transaction, recipients, toNewItem(notice), change.now);
  for (const item of items) queueItem(change, item);
}

/** Like `notifyMembers`, for an item that belongs to no pact. */
export async function notifyUser(
  change: Change,
  userId: string,
  notice: Notice<AccountItem>,
): Promise<void> {
  queueItem(
    change,
    await insertAccountItem(change.transaction, userId, toNewItem(notice), change.now),
  );
}
