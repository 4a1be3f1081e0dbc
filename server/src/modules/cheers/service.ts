import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { LocalDate } from '../../domain/dates.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { listDaysByParticipant } from '../days/queries.js';
import { requireRoundMember } from '../rounds/access.js';
import { findParticipantId } from '../rounds/participant-queries.js';
import type { RoundRecord } from '../rounds/queries.js';
import type { Caller } from '../users/caller.js';
import { findCheer, insertCheer } from './queries.js';
import type { Cheer, CheerRequest } from './schemas.js';

async function hasCheckInOrMiss(
  database: Database,
  round: RoundRecord,
  { participantId, date }: { participantId: string; date: LocalDate },
  now: Date,
): Promise<boolean> {
  const days = (await listDaysByParticipant(database, [participantId])).get(participantId) ?? [];
  const { missedDates } = getHabitRules(round.habit).scoreDays(days, round.startDate, now);
  return missedDates.includes(date) || days.some((day) => day.date === date && day.checkIn);
}

export async function createCheer(
  { pool, clock, publisher }: Dependencies,
  caller: Caller,
  request: CheerRequest,
): Promise<Cheer> {
  const { round, pact } = await requireRoundMember(pool, request.roundId, caller.id);
  const participantId = await findParticipantId(pool, round.id, request.targetUserId);
  if (participantId === null || request.targetUserId === caller.id) {
    const message = 'targetUserId: must be another participant of the round';
    throw new ApiError('cheer_not_allowed', message, { field: 'targetUserId' });
  }
  const newCheer = { ...request, participantId, pactId: pact.id, fromUserId: caller.id };
  const now = clock.now();
  if (!(await hasCheckInOrMiss(pool, round, newCheer, now))) {
    const message = `date: ${request.date} has neither a check-in nor a miss`;
    throw new ApiError('cheer_not_allowed', message, { field: 'date' });
  }

  const isCreated = await insertCheer(pool, newCheer, now);
  const cheer = await findCheer(pool, request.id);
  if (cheer?.from.id !== caller.id) throw createIdConflictError();
  if (isCreated) publisher.publish({ pactId: pact.id }, 'cheer:new', cheer);
  return cheer;
}
