import { runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { getDayStatus } from '../../domain/days.js';
import { ApiError } from '../../domain/errors.js';
import { listParticipantDays } from '../days/queries.js';
import { notifyMembers } from '../inbox/notify.js';
import {
  createNotFriendError,
  findFriendParticipantId,
  lockMemberRound,
} from '../rounds/access.js';
import type { Caller } from '../users/caller.js';
import { findNudge, insertNudge, type NudgeKey } from './queries.js';
import type { Nudge, NudgeRequest } from './schemas.js';

async function assertWindowOpen({ transaction, now }: Change, key: NudgeKey): Promise<void> {
  const days = await listParticipantDays(transaction, key.participantId);
  const day = days.find(({ date }) => date === key.date);
  if (day && day.opensAt <= now && getDayStatus(day, now, 'missed') === 'pending') return;
  const message = `date: ${key.date} has no open window without a check-in`;
  throw new ApiError('nudge_not_due', message, { field: 'date' });
}

/** The round's lock serializes repeats, and the check-in that would make the nudge needless. */
export function createNudge(
  dependencies: Dependencies,
  caller: Caller,
  request: NudgeRequest,
): Promise<Nudge> {
  const { roundId, targetUserId, date } = request;
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const { pact } = await lockMemberRound(transaction, roundId, caller.id);
    const participantId = await findFriendParticipantId(transaction, caller.id, request);
    if (!participantId) throw createNotFriendError('nudge_not_allowed');
    const key = { participantId, date, fromUserId: caller.id };
    const existingNudge = await findNudge(transaction, key);
    if (existingNudge) return existingNudge;

    await assertWindowOpen(change, key);
    await insertNudge(transaction, { ...key, targetUserId }, now);
    // A block may have been committed since the first check.
    const nudge = await findNudge(transaction, key);
    if (!nudge) throw createNotFriendError('nudge_not_allowed');
    const notice = { type: 'nudge', personId: caller.id, roundId, date } as const;
    await notifyMembers(change, { pactId: pact.id, userId: targetUserId }, notice);
    change.afterCommit((publisher) =>
      publisher.publish({ userIds: [targetUserId] }, 'nudge:new', nudge),
    );
    return nudge;
  });
}
