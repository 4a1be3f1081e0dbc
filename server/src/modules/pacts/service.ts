import { queuePactUpdate, runChange, type Change } from '../../change.js';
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
import { countOpenMoneyPacts, findPactWithMembership, insertPact } from './queries.js';
import type { CreatePactRequest, Pact } from './schemas.js';
import { getPact } from './views.js';

async function insertPactOnce(
  change: Change,
  owner: Account,
  request: CreatePactRequest,
): Promise<void> {
  const { transaction, now } = change;
  const { id, terms } = request;
  const existingPact = await findPactWithMembership(transaction, id, owner.id);
  if (existingPact?.owner.id === owner.id) return;
  if (existingPact) throw createIdConflictError();

  assertPactWithinPlan(getPlan(owner.proUntil, now), {
    ...terms,
    hasMoney: terms.stakes !== null,
    otherMoneyPactCount: await countOpenMoneyPacts(transaction, owner.id),
  });
  const timeZone = getHabitRules(terms.habit).hasSharedTimeZone ? owner.timeZone : null;
  const inviteCode = generateInviteCode(LIMITS.inviteCodeLength);
  const pact = { id, terms, timeZone, ownerId: owner.id, inviteCode };
  // A conflict is a collision of the random invite code, or of the id with a concurrent request.
  if (!(await insertPact(transaction, pact, now))) {
    return insertPactOnce(change, owner, request);
  }
  await upsertMembership(transaction, { pactId: id, userId: owner.id }, 'active', now);
  await recordTraitEvent(change, owner.id, createPactTypeEvent(pact));
  change.afterCommit((publisher) => publisher.subscribeToPact(owner.id, id));
  queuePactUpdate(change, id, [owner.id]);
}

export async function createPact(
  dependencies: Dependencies,
  caller: Caller,
  request: CreatePactRequest,
): Promise<Pact> {
  await runChange(dependencies, async (change) => {
    // The lock makes concurrent creations count each other against the plan.
    await insertPactOnce(change, await lockAccount(change.transaction, caller.id), request);
  });
  return getPact(dependencies, caller, request.id);
}
