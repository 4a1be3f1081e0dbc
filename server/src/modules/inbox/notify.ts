import type { Change } from '../../change.js';
import type { Notice } from './item-schemas.js';
import { insertItems, type Recipients } from './queries.js';

/** Stores one inbox item per recipient, and sends each as `inbox:new` after the commit. */
export async function notify(
  change: Change,
  recipients: Recipients,
  notice: Notice,
): Promise<void> {
  // Only the id is stored, so that an item shows the current name and pet.
  const { personId, ...fields } = { personId: undefined, ...notice };
  const items = await insertItems(change.transaction, recipients, { personId, fields }, change.now);
  change.afterCommit((publisher) => {
    for (const { userId, item } of items) {
      publisher.publish({ userIds: [userId] }, 'inbox:new', item);
    }
  });
}
