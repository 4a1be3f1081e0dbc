import { queuePactUpdate, runChange } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { createPactTypeEvent } from '../../domain/traits.js';
import { notifyMembers } from '../inbox/notify.js';
import { deleteJoinRequestItems } from '../inbox/queries.js';
import { requireInvitedPact } from '../invites/service.js';
import { assertPactOpen, isPactFull, lockOwnedPact } from '../pacts/access.js';
import { lockPact } from '../pacts/queries.js';
import type { Pact } from '../pacts/schemas.js';
import { getPact } from '../pacts/views.js';
import { referUser } from '../referrals/credits.js';
import { joinActiveRound } from '../rounds/participation.js';
import { recordTraitEvent } from '../traits/service.js';
import type { Caller } from '../users/caller.js';
import { findMembershipStatus, upsertMembership, type MembershipStatus } from './queries.js';
import type { MemberParams } from './schemas.js';

function assertPending(status: MembershipStatus | null): void {
  if (status !== 'requested') {
    throw new ApiError('request_not_found', 'The user has no pending request to this pact');
  }
}

/** A full pact still takes requests, because `maxMembers` is checked at approval. */
export async function requestToJoin(
  dependencies: Dependencies,
  caller: Caller,
  pactId: string,
  code: string,
): Promise<Pact> {
  const membership = { pactId, userId: caller.id };
  await runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    await lockPact(transaction, pactId);
    const pact = await requireInvitedPact(transaction, caller.id, code, pactId);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'requested' || status === 'active') return;
    assertPactOpen(pact);
    await upsertMembership(transaction, membership, 'requested', now);
    if (!caller.hasCheckedIn)
      await referUser(change, { inviteeId: caller.id, inviterId: pact.owner.id });
    const notice = { type: 'join_requested', personId: caller.id } as const;
    await notifyMembers(change, { pactId, userId: pact.owner.id }, notice);
    queuePactUpdate(change, pactId, [caller.id]);
  });
  return getPact(dependencies, caller, pactId);
}

export function cancelRequest(
  dependencies: Dependencies,
  caller: Caller,
  pactId: string,
): Promise<void> {
  const membership = { pactId, userId: caller.id };
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    await lockPact(transaction, pactId);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'cancelled') return;
    assertPending(status);
    await upsertMembership(transaction, membership, 'cancelled', now);
    await deleteJoinRequestItems(transaction, membership);
    queuePactUpdate(change, pactId, [caller.id]);
  });
}

export function approveRequest(
  dependencies: Dependencies,
  caller: Caller,
  membership: MemberParams,
): Promise<void> {
  const { pactId, userId } = membership;
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const pact = await lockOwnedPact(transaction, pactId, caller.id);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'active') return;
    assertPending(status);
    if (isPactFull(pact)) {
      throw new ApiError('pact_full', `The pact has its maximum of ${pact.memberCount} members`);
    }
    await upsertMembership(transaction, membership, 'active', now);
    await joinActiveRound(transaction, pact, userId, now);
    await recordTraitEvent(change, userId, createPactTypeEvent(pact));
    change.afterCommit((publisher) => publisher.subscribeToPact(userId, pactId));
    await notifyMembers(change, membership, { type: 'join_approved' });
    queuePactUpdate(change, pactId, [userId]);
  });
}

export function denyRequest(
  dependencies: Dependencies,
  caller: Caller,
  membership: MemberParams,
): Promise<void> {
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    await lockOwnedPact(transaction, membership.pactId, caller.id);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'denied') return;
    assertPending(status);
    await upsertMembership(transaction, membership, 'denied', now);
    await notifyMembers(change, { ...membership, status: 'denied' }, { type: 'join_denied' });
    queuePactUpdate(change, membership.pactId, [membership.userId]);
  });
}
