import { runChange, type Change } from '../../change.js';
import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { LocalDate } from '../../domain/dates.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { createCheerEvent } from '../../domain/traits.js';
import { listParticipantDays } from '../days/queries.js';
import { notifyMembers } from '../inbox/notify.js';
import {
  createNotFriendError,
  findFriendParticipantId,
  lockMemberRound,
} from '../rounds/access.js';
import type { RoundRecord } from '../rounds/queries.js';
import { recordTraitEvent } from '../traits/service.js';
import type { Caller } from '../users/caller.js';
import { findCheer, insertCheer } from './queries.js';
import type { Cheer, CheerRequest } from './schemas.js';

async function hasCheckInOrMiss(
  database: Database,
  round: RoundRecord,
  { participantId, date }: { participantId: string; date: LocalDate },
  now: Date,
): Promise<boolean> {
  const days = await listParticipantDays(database, participantId);
  const { missedDates } = getHabitRules(round.habit).scoreDays(days, round.startDate, now);
  return missedDates.includes(date) || days.some((day) => day.date === date && day.checkIn);
}

async function publishCheer(change: Change, cheer: Cheer): Promise<void> {
  const { pactId, roundId, date, checkInId, targetUserId, from, seal, text } = cheer;
  const fields = { personId: from.id, roundId, date, checkInId, seal, text };
  await notifyMembers(change, { pactId, userId: targetUserId }, { type: 'cheer', ...fields });
  change.afterCommit((publisher) =>
    publisher.publishContent({ pactId, authorIds: [from.id, targetUserId] }, 'cheer:new', cheer),
  );
}

export function createCheer(
  dependencies: Dependencies,
  caller: Caller,
  request: CheerRequest,
): Promise<Cheer> {
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    // The lock holds back an undo, which deletes the cheers of its check-in.
    const { round, pact } = await lockMemberRound(transaction, request.roundId, caller.id);
    const participantId = await findFriendParticipantId(transaction, caller.id, request);
    if (!participantId) throw createNotFriendError('cheer_not_allowed');
    const newCheer = { ...request, participantId, pactId: pact.id, fromUserId: caller.id };
    if (!(await hasCheckInOrMiss(transaction, round, newCheer, now))) {
      const message = `date: ${request.date} has neither a check-in nor a miss`;
      throw new ApiError('cheer_not_allowed', message, { field: 'date' });
    }

    const isCreated = await insertCheer(transaction, newCheer, now);
    const cheer = await findCheer(transaction, request.id);
    if (cheer?.from.id !== caller.id) throw createIdConflictError();
    if (!isCreated) return cheer;

    await recordTraitEvent(change, caller.id, createCheerEvent(cheer));
    await publishCheer(change, cheer);
    return cheer;
  });
}
