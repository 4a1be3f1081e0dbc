import { runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { getChallengeDeadline } from '../../domain/challenges.js';
import { ApiError } from '../../domain/errors.js';
import type { VoteChoice } from '../../domain/polls.js';
import { isVisible } from '../blocks/queries.js';
import { findCheckIn } from '../check-ins/queries.js';
import type { CheckIn } from '../check-ins/schemas.js';
import { notifyMembers } from '../inbox/notify.js';
import { createNotMemberError, requireMember } from '../pacts/access.js';
import { castVote, openPoll } from '../polls/service.js';
import { advanceRound } from '../rounds/lifecycle.js';
import { lockRound, type RoundRecord } from '../rounds/queries.js';
import type { Caller } from '../users/caller.js';
import { findChallengeId, insertChallenge, updateCheckInStatus } from './queries.js';
import type { Challenge, ChallengeRequest } from './schemas.js';
import { getChallenge } from './views.js';

const FIELD = { field: 'checkInId' };

/** A hidden check-in is refused like one that does not exist. */
async function lockCheckInRound(
  change: Change,
  callerId: string,
  checkInId: string,
): Promise<{ checkIn: CheckIn; round: RoundRecord }> {
  const { transaction } = change;
  const checkIn = await findCheckIn(transaction, checkInId);
  const round = checkIn && (await lockRound(transaction, checkIn.roundId));
  if (!round || !(await isVisible(transaction, callerId, checkIn.userId))) {
    throw createNotMemberError();
  }
  await requireMember(transaction, round.pactId, callerId);
  // The settle job can be up to a minute behind the round's closing.
  return { checkIn, round: await advanceRound(change, round) };
}

function assertChallengeable(checkIn: CheckIn, round: RoundRecord, now: Date): void {
  const deadline = getChallengeDeadline({ ...checkIn, roundState: round.state });
  if (deadline === null || now > deadline) {
    throw new ApiError('challenge_too_late', 'checkInId: can no longer be challenged', FIELD);
  }
}

export async function createChallenge(
  dependencies: Dependencies,
  caller: Caller,
  { id, checkInId, reason }: ChallengeRequest,
): Promise<Challenge> {
  await runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const { checkIn, round } = await lockCheckInRound(change, caller.id, checkInId);
    const { pactId, userId: subjectId } = checkIn;
    if (subjectId === caller.id) {
      throw new ApiError('challenge_not_allowed', "checkInId: is the caller's own", FIELD);
    }
    const existingId = await findChallengeId(transaction, checkInId);
    if (existingId === id) return;
    if (existingId) throw new ApiError('already_challenged', 'checkInId: has a challenge', FIELD);
    assertChallengeable(checkIn, round, now);

    const poll = { id, kind: 'challenge', subjectId, openedBy: caller.id, reason } as const;
    await openPoll(change, round, poll, async () => {
      await insertChallenge(transaction, id, checkInId);
      await updateCheckInStatus(transaction, id, 'challenged');
      const notice = { type: 'vote_opened', personId: subjectId, challengeId: id } as const;
      await notifyMembers(change, { pactId, exceptUserId: caller.id }, notice);
    });
  });
  return getChallenge(dependencies, caller.id, id);
}

export async function voteOnChallenge(
  dependencies: Dependencies,
  caller: Caller,
  challengeId: string,
  choice: VoteChoice,
): Promise<Challenge> {
  await castVote(dependencies, {
    kind: 'challenge',
    pollId: challengeId,
    userId: caller.id,
    choice,
  });
  return getChallenge(dependencies, caller.id, challengeId);
}
