import type { Transaction } from '../../db/transaction.js';
import { groupBy } from '../../domain/collections.js';
import { createSchedule, getMovedWindow, getRoundEnd } from '../../domain/schedule.js';
import { excuseApprovedDays } from '../days-off/queries.js';
import {
  cancelRemainingDays,
  insertParticipants,
  listLastDays,
  listMovableDays,
  updateWindows,
} from '../days/queries.js';
import type { Member } from '../memberships/queries.js';
import type { MemberParams } from '../memberships/schemas.js';
import type { PactRecord } from '../pacts/queries.js';
import { lockAccount } from '../users/queries.js';
import { markParticipantLeft } from './participant-queries.js';
import {
  lockActiveRounds,
  lockLatestRound,
  updateActiveRoundEnd,
  type RoundRecord,
} from './queries.js';

/** Stores a participant and one day per date of `round` for each of `members`. */
export async function enrollMembers(
  transaction: Transaction,
  pact: PactRecord,
  round: RoundRecord,
  members: Member[],
  now: Date,
): Promise<void> {
  const membersByZone = groupBy(members, (member) => pact.timeZone ?? member.timeZone);
  for (const [timeZone, zoneMembers] of membersByZone) {
    const userIds = zoneMembers.map((member) => member.id);
    const days = createSchedule(pact.terms, round, timeZone, now);
    await insertParticipants(transaction, round.id, userIds, days);
  }
}

async function recomputeRoundEnd(transaction: Transaction, round: RoundRecord): Promise<void> {
  const endsAt = getRoundEnd(await listLastDays(transaction, round));
  await updateActiveRoundEnd(transaction, round.id, endsAt);
}

/** Adds a newly approved member to the locked pact's running round, if it has one. */
export async function joinActiveRound(
  transaction: Transaction,
  pact: PactRecord,
  userId: string,
  now: Date,
): Promise<void> {
  const member = await lockAccount(transaction, userId);
  const round = await lockLatestRound(transaction, pact.id);
  if (round?.state !== 'active' || round.endsAt <= now) return;
  await enrollMembers(transaction, pact, round, [member], now);
  await excuseApprovedDays(transaction, { roundId: round.id, userId }, now);
  await recomputeRoundEnd(transaction, round);
}

/** The member stays in the locked pact's running round with the misses so far, and gains none. */
export async function leaveActiveRound(
  transaction: Transaction,
  { pactId, userId }: MemberParams,
  now: Date,
): Promise<void> {
  const round = await lockLatestRound(transaction, pactId);
  if (round?.state !== 'active') return;
  await markParticipantLeft(transaction, round.id, userId);
  await cancelRemainingDays(transaction, { roundId: round.id, userId }, 'not_member', now);
}

/** Applies a locked user's new zone to their running rounds. Returns the ids of those pacts. */
export async function moveUnopenedWindows(
  transaction: Transaction,
  userId: string,
  timeZone: string,
  now: Date,
): Promise<string[]> {
  const rounds = await lockActiveRounds(transaction, userId);
  const roundIds = rounds.map((round) => round.id);
  const days = await listMovableDays(transaction, userId, roundIds);
  const windows = days.flatMap((day) => {
    const window = getMovedWindow(day.habit, day, timeZone, now);
    return window ? { ...window, participantId: day.participantId } : [];
  });
  await updateWindows(transaction, windows);
  for (const round of rounds) await recomputeRoundEnd(transaction, round);
  return rounds.map((round) => round.pactId);
}
