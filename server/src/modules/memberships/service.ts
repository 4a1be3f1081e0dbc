import { runTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { requireInvitedPact } from '../invites/service.js';
import { assertPactOpen, isPactFull, lockOwnedPact } from '../pacts/access.js';
import { lockPact } from '../pacts/queries.js';
import type { Pact } from '../pacts/schemas.js';
import { getPact } from '../pacts/views.js';
import { joinActiveRound } from '../rounds/participation.js';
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
  const { pool, clock, publisher } = dependencies;
  const membership = { pactId, userId: caller.id };
  const isRequested = await runTransaction(pool, async (transaction) => {
    await lockPact(transaction, pactId);
    const pact = await requireInvitedPact(transaction, code, pactId);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'requested' || status === 'active') return false;
    assertPactOpen(pact);
    await upsertMembership(transaction, membership, 'requested', clock.now());
    return true;
  });
  if (isRequested) publisher.publishPactUpdate(pactId, [caller.id]);
  return getPact(dependencies, caller, pactId);
}

export async function cancelRequest(
  { pool, clock, publisher }: Dependencies,
  caller: Caller,
  pactId: string,
): Promise<void> {
  const membership = { pactId, userId: caller.id };
  const isCancelled = await runTransaction(pool, async (transaction) => {
    await lockPact(transaction, pactId);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'cancelled') return false;
    assertPending(status);
    await upsertMembership(transaction, membership, 'cancelled', clock.now());
    return true;
  });
  if (isCancelled) publisher.publishPactUpdate(pactId, [caller.id]);
}

export async function approveRequest(
  { pool, clock, publisher }: Dependencies,
  caller: Caller,
  membership: MemberParams,
): Promise<void> {
  const { pactId, userId } = membership;
  const isApproved = await runTransaction(pool, async (transaction) => {
    const pact = await lockOwnedPact(transaction, pactId, caller.id);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'active') return false;
    assertPending(status);
    assertPactOpen(pact);
    if (isPactFull(pact)) {
      throw new ApiError('pact_full', `The pact has its maximum of ${pact.memberCount} members`);
    }
    const now = clock.now();
    await upsertMembership(transaction, membership, 'active', now);
    await joinActiveRound(transaction, pact, userId, now);
    return true;
  });
  if (!isApproved) return;
  publisher.subscribeToPact(userId, pactId);
  publisher.publishPactUpdate(pactId, [userId]);
}

export async function denyRequest(
  { pool, clock, publisher }: Dependencies,
  caller: Caller,
  membership: MemberParams,
): Promise<void> {
  const isDenied = await runTransaction(pool, async (transaction) => {
    await lockOwnedPact(transaction, membership.pactId, caller.id);
    const status = await findMembershipStatus(transaction, membership);
    if (status === 'denied') return false;
    assertPending(status);
    await upsertMembership(transaction, membership, 'denied', clock.now());
    return true;
  });
  if (isDenied) publisher.publishPactUpdate(membership.pactId, [membership.userId]);
}
