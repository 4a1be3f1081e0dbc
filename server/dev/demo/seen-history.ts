import { executeSql } from '../../src/db/query.js';
import { getInboxPage, markItemsRead } from '../../src/modules/inbox/service.js';
import { listOwnUnseenMisses, markMissesSeen } from '../../src/modules/misses/service.js';
import type { DemoSetting } from './demo.js';

const UNREAD_COUNT = 3;

/**
 * Everyone has seen their postcards and read all but their newest inbox items. Only Remy has a miss
 * left to see.
 */
export async function markHistorySeen(demo: DemoSetting): Promise<void> {
  const { dependencies, users } = demo;
  const userIds = Object.values(users).map((user) => user.id);
  await executeSql(
    dependencies.pool,
    'UPDATE postcards SET is_seen = true WHERE user_id = ANY ($1) AND arrives_at <= $2',
    [userIds, demo.now],
  );
  for (const user of Object.values(users)) {
    const { items } = await getInboxPage(dependencies, user, undefined);
    const upTo = items[UNREAD_COUNT]?.createdAt;
    if (upTo) await markItemsRead(dependencies, user, { upTo });
    if (user === users.remy) continue;
    await markMissesSeen(dependencies, user, await listOwnUnseenMisses(dependencies, user));
  }
}
