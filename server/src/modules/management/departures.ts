import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { notifyMembers } from '../inbox/notify.js';
import { deletePactItems } from '../inbox/queries.js';
import { findMembershipStatus, upsertMembership } from '../memberships/queries.js';
import type { MemberParams } from '../memberships/schemas.js';
import { createMemberNotFoundError, lockOwnedPact, requireMember } from '../pacts/access.js';
import { lockPact, type PactRecord } from '../pacts/queries.js';
import { leaveActiveRound } from '../rounds/participation.js';
import type { Caller } from '../users/caller.js';

async function endMembership(change: Change, pact: PactRecord, userId: string): Promise<void> {
  if (userId === pact.owner.id) {
    throw new ApiError('owner_cannot_leave', 'The owner must transfer the pact before leaving');
  }
  const { transaction, now } = change;
  const membership = { pactId: pact.id, userId };
  await leaveActiveRound(transaction, membership, now);
  await upsertMembership(transaction, membership, 'left', now);
  // Their subjects can no longer be opened.
  await deletePactItems(transaction, membership);
  change.afterCommit((publisher) => publisher.unsubscribeFromPact(userId, pact.id));
  queuePactUpdate(change, pact.id, [userId]);
}

export function leavePact(
  dependencies: Dependencies,
  caller: Caller,
  pactId: string,
): Promise<void> {
  return runChange(dependencies, async (change) => {
    const { transaction } = change;
    await lockPact(transaction, pactId);
    if ((await findMembershipStatus(transaction, { pactId, userId: caller.id })) === 'left') return;
    await endMembership(change, await requireMember(transaction, pactId, caller.id), caller.id);
  });
}

export function removeMember(
  dependencies: Dependencies,
  caller: Caller,
  membership: MemberParams,
): Promise<void> {
  return runChange(dependencies, async (change) => {
    const pact = await lockOwnedPact(change.transaction, membership.pactId, caller.id);
    const status = await findMembershipStatus(change.transaction, membership);
    if (status === 'left') return;
    if (status !== 'active') throw createMemberNotFoundError();
    await endMembership(change, pact, membership.userId);
    await notifyMembers(change, { ...membership, status: 'left' }, { type: 'member_removed' });
  });
}
