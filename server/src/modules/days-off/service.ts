import { runChange } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { getLocalDate } from '../../domain/dates.js';
import { assertRequestableDate } from '../../domain/days-off.js';
import { ApiError } from '../../domain/errors.js';
import type { VoteChoice } from '../../domain/polls.js';
import { listParticipantDays } from '../days/queries.js';
import { notifyMembers } from '../inbox/notify.js';
import { findPoll } from '../polls/queries.js';
import { castVote, openPoll } from '../polls/service.js';
import { lockMemberRound } from '../rounds/access.js';
import { findParticipantId } from '../rounds/participant-queries.js';
import type { Caller } from '../users/caller.js';
import { insertDayOffRecord, listRequestedDates } from './queries.js';
import type { CreateDayOffRequest, DayOffRequest } from './schemas.js';
import { getDayOffRequest } from './views.js';

export async function createDayOffRequest(
  dependencies: Dependencies,
  caller: Caller,
  { id, roundId, dates, reason }: CreateDayOffRequest,
): Promise<DayOffRequest> {
  await runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const { round, pact } = await lockMemberRound(transaction, roundId, caller.id);
    const existingPoll = await findPoll(transaction, id);
    if (existingPoll?.kind === 'day_off' && existingPoll.subjectId === caller.id) return;

    const participantId = await findParticipantId(transaction, roundId, caller.id);
    if (!participantId) {
      const message = 'roundId: the caller has no days in this round';
      throw new ApiError('day_off_not_due', message, { field: 'roundId' });
    }
    const requester = {
      today: getLocalDate(now, caller.timeZone),
      days: await listParticipantDays(transaction, participantId),
      requestedDates: await listRequestedDates(transaction, participantId),
    };
    for (const date of dates) assertRequestableDate(date, requester);

    const poll = { id, subjectId: caller.id, openedBy: caller.id, reason };
    await openPoll(change, round, { ...poll, kind: 'day_off' }, async () => {
      await insertDayOffRecord(transaction, { pollId: id, participantId, dates });
      const fields = { personId: caller.id, dayOffRequestId: id, dates };
      const recipients = { pactId: pact.id, exceptUserId: caller.id };
      await notifyMembers(change, recipients, { type: 'day_off_requested', ...fields });
    });
  });
  return getDayOffRequest(dependencies, caller.id, id);
}

export async function voteOnDayOffRequest(
  dependencies: Dependencies,
  caller: Caller,
  pollId: string,
  choice: VoteChoice,
): Promise<DayOffRequest> {
  await castVote(dependencies, { kind: 'day_off', pollId, userId: caller.id, choice });
  return getDayOffRequest(dependencies, caller.id, pollId);
}
