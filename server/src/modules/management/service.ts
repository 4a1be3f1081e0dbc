import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { notifyMembers } from '../inbox/notify.js';
import { generateInviteCode } from '../invites/codes.js';
import {
  cancelHiddenRequests,
  cancelPactRequests,
  findMembershipStatus,
} from '../memberships/queries.js';
import type { MemberParams } from '../memberships/schemas.js';
import {
  assertOwner,
  assertPactOpen,
  createMemberNotFoundError,
  hasPactEnded,
  lockOwnedPact,
  requireMember,
} from '../pacts/access.js';
import { updateInviteCode, updateOwner, updatePactState } from '../pacts/management-queries.js';
import { lockPact, type PactRecord } from '../pacts/queries.js';
import type { Pact } from '../pacts/schemas.js';
import { getPact } from '../pacts/views.js';
import { endActiveRound } from '../rounds/lifecycle.js';
import type { Caller } from '../users/caller.js';

type PactAction = (dependencies: Dependencies, caller: Caller, pactId: string) => Promise<Pact>;

/** Runs `action` under the lock of a pact that `caller` owns, and returns the resulting pact. */
async function changeOwnedPact(
  dependencies: Dependencies,
  caller: Caller,
  pactId: string,
  action: (change: Change, pact: PactRecord) => Promise<void>,
): Promise<Pact> {
  await runChange(dependencies, async (change) => {
    await action(change, await lockOwnedPact(change.transaction, pactId, caller.id));
    queuePactUpdate(change, pactId);
  });
  return getPact(dependencies, caller, pactId);
}

function notifyCancelledRequesters(change: Change, pactId: string, userIds: string[]): void {
  change.afterCommit((publisher) => publisher.publish({ userIds }, 'pact:update', { pactId }));
}

export const rotateInviteCode: PactAction = (dependencies, caller, pactId) =>
  changeOwnedPact(dependencies, caller, pactId, async ({ transaction }, pact) => {
    assertPactOpen(pact);
    let isUpdated = false;
    while (!isUpdated) {
      const code = generateInviteCode(LIMITS.inviteCodeLength);
      isUpdated = await updateInviteCode(transaction, pactId, code);
    }
  });

/** The plan's limits apply to the new owner only at the next round start. */
export async function transferPact(
  dependencies: Dependencies,
  caller: Caller,
  membership: MemberParams,
): Promise<Pact> {
  const { pactId, userId } = membership;
  await runChange(dependencies, async (change) => {
    const { transaction } = change;
    await lockPact(transaction, pactId);
    const pact = await requireMember(transaction, pactId, caller.id);
    const isResend = userId === pact.owner.id && userId !== caller.id;
    if (isResend) return;

    assertOwner(pact, caller.id);
    const status = await findMembershipStatus(transaction, membership);
    if (status !== 'active' || userId === caller.id) throw createMemberNotFoundError();
    await updateOwner(transaction, pactId, userId);
    notifyCancelledRequesters(change, pactId, await cancelHiddenRequests(transaction, [pactId]));
    await notifyMembers(change, membership, { type: 'ownership_received' });
    queuePactUpdate(change, pactId);
  });
  return getPact(dependencies, caller, pactId);
}

export const endPact: PactAction = (dependencies, caller, pactId) =>
  changeOwnedPact(dependencies, caller, pactId, async (change, pact) => {
    if (hasPactEnded(pact)) return;
    await updatePactState(change.transaction, pactId, 'ended');
    notifyCancelledRequesters(change, pactId, await cancelPactRequests(change.transaction, pactId));
    await notifyMembers(change, { pactId, exceptUserId: caller.id }, { type: 'pact_ended' });
    await endActiveRound(change, pactId);
  });

export const archivePact: PactAction = (dependencies, caller, pactId) =>
  changeOwnedPact(dependencies, caller, pactId, async ({ transaction }, pact) => {
    if (!hasPactEnded(pact)) throw new ApiError('pact_not_ended', `The pact is ${pact.state}`);
    await updatePactState(transaction, pactId, 'archived');
  });
