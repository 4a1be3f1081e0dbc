import { randomUUID } from 'node:crypto';
import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { countDaysBetween } from '../../domain/dates.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { assertPactWithinPlan, assertPro, getPlan, hasPro } from '../../domain/plans.js';
import { notifyMembers } from '../inbox/notify.js';
import { lockMembers } from '../memberships/queries.js';
import { assertPactOpen, createNotMemberError, lockOwnedPact } from '../pacts/access.js';
import { activatePact, countMoneyPacts, type PactRecord } from '../pacts/queries.js';
import type { Caller } from '../users/caller.js';
import { advanceRound } from './lifecycle.js';
import { enrollMembers } from './participation.js';
import { planRound, type NextRound } from './planning.js';
import { findLatestRound, findRound, insertRound, lockLatestRound, toRound } from './queries.js';
import type { Round } from './schemas.js';

async function assertRoundCanStart(
  transaction: Transaction,
  owner: Caller,
  { pact, members, previousRound, roundDays }: NextRound,
  now: Date,
): Promise<void> {
  assertPactOpen(pact);
  if (previousRound?.state === 'active' && previousRound.endsAt > now) {
    throw new ApiError('round_in_progress', `Round ${previousRound.index} is still active`);
  }
  if (members.length < LIMITS.minMembers) {
    throw new ApiError('not_enough_members', `A round needs ${LIMITS.minMembers} active members`);
  }
  assertPactWithinPlan(getPlan(owner.proUntil, now), {
    roundDays,
    maxMembers: pact.terms.maxMembers,
    hasMoney: pact.terms.stakes !== null,
    otherMoneyPactCount: await countMoneyPacts(transaction, owner.id, ['active'], pact.id),
  });
}

/** `pact` must be locked. */
async function createRound(
  change: Change,
  owner: Caller,
  pact: PactRecord,
  { id, roundDays }: { id: string; roundDays: number },
): Promise<Round> {
  const { transaction, now } = change;
  const pactId = pact.id;
  // Holds back zone changes, and the owner's other round starts that count against the plan.
  const members = await lockMembers(transaction, pactId);
  const previousRound = await lockLatestRound(transaction, pactId);
  const next = { pact, members, previousRound, roundDays };
  await assertRoundCanStart(transaction, owner, next, now);

  // The settle job can be up to a minute behind the previous round's end.
  if (previousRound) await advanceRound(change, previousRound);
  const index = (previousRound?.index ?? 0) + 1;
  const ownerHadPro = hasPro(owner.proUntil, now);
  const newRound = { ...planRound(next, now), id, pactId, index, ownerHadPro };
  const round = await insertRound(transaction, newRound, now);
  if (!round) throw createIdConflictError();
  await enrollMembers(transaction, pact, round, members, now);
  await activatePact(transaction, pactId, roundDays);

  const fields = { roundId: id, roundIndex: index, startDate: round.startDate, roundDays };
  await notifyMembers(
    change,
    { pactId, exceptUserId: owner.id },
    { type: 'round_started', ...fields },
  );
  queuePactUpdate(change, pactId);
  return toRound(round);
}

export function startRound(
  dependencies: Dependencies,
  caller: Caller,
  pactId: string,
  roundDays: number,
  id: string = randomUUID(),
): Promise<Round> {
  return runChange(dependencies, async (change) => {
    const pact = await lockOwnedPact(change.transaction, pactId, caller.id);
    const existingRound = await findRound(change.transaction, id);
    if (existingRound?.pactId === pactId) return toRound(existingRound);
    return createRound(change, caller, pact, { id, roundDays });
  });
}

/** Starts a round of the same length as `roundId`. A resend returns that round while it runs. */
export function startNextRound(
  dependencies: Dependencies,
  caller: Caller,
  roundId: string,
): Promise<Round> {
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const round = await findRound(transaction, roundId);
    if (!round) throw createNotMemberError();
    const pact = await lockOwnedPact(transaction, round.pactId, caller.id);
    assertPro(caller.proUntil, now, 'pro_required_next_round');
    const latestRound = await findLatestRound(transaction, pact.id);
    const isResend = latestRound?.index === round.index + 1 && latestRound.endsAt > now;
    if (isResend) return toRound(latestRound);

    const roundDays = countDaysBetween(round.startDate, round.endDate) + 1;
    return createRound(change, caller, pact, { id: randomUUID(), roundDays });
  });
}
