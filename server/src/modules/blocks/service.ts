import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { createFieldError } from '../../domain/errors.js';
import { cancelHiddenRequests, listSharedPactIds } from '../memberships/queries.js';
import { createNotMemberError } from '../pacts/access.js';
import { lockPactsOfUsers } from '../pacts/management-queries.js';
import type { Caller } from '../users/caller.js';
import { incrementContentVersions } from '../users/queries.js';
import { deleteBlock, insertBlock, listBlocks } from './queries.js';
import type { Block } from './schemas.js';

/** Makes both apps drop cached data, now or when they reconnect, without telling them why. */
async function resetCaches(change: Change, pactIds: string[], userIds: string[]): Promise<void> {
  await incrementContentVersions(change.transaction, userIds);
  for (const pactId of pactIds) queuePactUpdate(change, pactId, userIds);
}

export async function getBlockList(
  { pool }: Dependencies,
  caller: Caller,
): Promise<{ blocks: Block[] }> {
  return { blocks: await listBlocks(pool, caller.id) };
}

export async function blockUser(
  dependencies: Dependencies,
  caller: Caller,
  userId: string,
): Promise<void> {
  if (userId === caller.id) throw createFieldError('userId', 'must not be the caller');
  await runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    // Holds back join requests and approvals between the two.
    await lockPactsOfUsers(transaction, [caller.id, userId]);
    const pactIds = await listSharedPactIds(transaction, caller.id, userId);
    if (pactIds.length === 0) throw createNotMemberError();
    if (!(await insertBlock(transaction, caller.id, userId, now))) return;
    await cancelHiddenRequests(transaction, pactIds);
    await resetCaches(change, pactIds, [caller.id, userId]);
  });
}

export function unblockUser(
  dependencies: Dependencies,
  caller: Caller,
  userId: string,
): Promise<void> {
  return runChange(dependencies, async (change) => {
    if (!(await deleteBlock(change.transaction, caller.id, userId))) return;
    const pactIds = await listSharedPactIds(change.transaction, caller.id, userId);
    await resetCaches(change, pactIds, [caller.id, userId]);
  });
}
