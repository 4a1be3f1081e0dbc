import { runTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createIdConflictError } from '../../domain/errors.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { LIMITS } from '../../domain/limits.js';
import { assertPactWithinPlan, getPlan } from '../../domain/plans.js';
import { createPactTypeEvent } from '../../domain/traits.js';
import { generateInviteCode } from '../invites/codes.js';
import { upsertMembership } from '../memberships/queries.js';
import { recordTraitEvent } from '../traits/service.js';
import type { Caller } from '../users/caller.js';
import { lockAccount, type Account } from '../users/queries.js';
import { countMoneyPacts, findPactWithMembership, insertPact } from './queries.js';
import type { CreatePactRequest, Pact } from './schemas.js';
import { getPact } from './views.js';

/** Returns false for a resend. */
async function insertPactOnce(
  transaction: Transaction,
  owner: Account,
  request: CreatePactRequest,
  now: Date,
): Promise<boolean> {
  const { id, terms } = request;
  const existingPact = await findPactWithMembership(transaction, id, owner.id);
  if (existingPact?.owner.id === owner.id) return false;
  if (existingPact) throw createIdConflictError();

  assertPactWithinPlan(getPlan(owner.proUntil, now), {
    ...terms,
    hasMoney: terms.stakes !== null,
    otherMoneyPactCount: await countMoneyPacts(transaction, owner.id, ['recruiting', 'active']),
  });
  const timeZone = getHabitRules(terms.habit).hasSharedTimeZone ? owner.timeZone : null;
  const inviteCode = generateInviteCode(LIMITS.inviteCodeLength);
  const pact = { id, terms, timeZone, ownerId: owner.id, inviteCode };
  // A conflict is a collision of the random invite code, or of the id with a concurrent request.
  if (!(await insertPact(transaction, pact, now))) {
    return insertPactOnce(transaction, owner, request, now);
  }
  await upsertMembership(transaction, { pactId: id, userId: owner.id }, 'active', now);
  await recordTraitEvent({ transaction, now }, owner.id, createPactTypeEvent(pact));
  return true;
}

export async function createPact(
  dependencies: Dependencies,
  caller: Caller,
  request: CreatePactRequest,
): Promise<Pact> {
  const { pool, clock, publisher } = dependencies;
  const isCreated = await runTransaction(pool, async (transaction) => {
    // The lock makes concurrent creations count each other against the plan.
    const owner = await lockAccount(transaction, caller.id);
    return insertPactOnce(transaction, owner, request, clock.now());
  });
  if (isCreated) {
    publisher.subscribeToPact(caller.id, request.id);
    publisher.publishPactUpdate(request.id, [caller.id]);
  }
  return getPact(dependencies, caller, request.id);
}
