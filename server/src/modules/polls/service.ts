import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, HOUR_MS } from '../../domain/dates.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import type { VoteChoice } from '../../domain/polls.js';
import { createNotMemberError } from '../pacts/access.js';
import { lockRound, type RoundRecord } from '../rounds/queries.js';
import { findPoll, insertPoll, insertVote, type NewPoll } from './queries.js';
import { evaluatePoll } from './resolution.js';
import { listPollViews, type PollView } from './view-queries.js';

/** Opens a poll in a locked round. `storeSubject` stores the rows of the poll's own kind. */
export async function openPoll(
  change: Change,
  round: RoundRecord,
  poll: NewPoll,
  storeSubject: () => Promise<void>,
): Promise<void> {
  const closesAt = addMilliseconds(change.now, LIMITS.voteHours * HOUR_MS);
  const record = { ...poll, pactId: round.pactId, roundId: round.id, closesAt };
  if (!(await insertPoll(change.transaction, record, change.now))) throw createIdConflictError();
  await storeSubject();
  await evaluatePoll(change, round, poll.id);
  queuePactUpdate(change, round.pactId);
}

function assertCanVote(view: PollView, now: Date): void {
  if (view.viewerVote) throw new ApiError('already_voted', 'The caller has cast a final vote');
  if (view.result || now >= view.closesAt) throw new ApiError('vote_closed', 'The vote has closed');
  if (!view.canVote) throw new ApiError('vote_not_allowed', 'The caller is not an eligible voter');
}

/** The round's lock serializes votes, so exactly one of them resolves the poll. */
export function castVote(
  dependencies: Dependencies,
  vote: { kind: NewPoll['kind']; pollId: string; userId: string; choice: VoteChoice },
): Promise<void> {
  const { kind, pollId, userId, choice } = vote;
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const poll = await findPoll(transaction, pollId);
    const round = poll && (await lockRound(transaction, poll.roundId));
    const [view] = await listPollViews(transaction, userId, { kind, pollId }, now);
    if (!round || !view) throw createNotMemberError();
    if (view.viewerVote === choice) return;
    assertCanVote(view, now);
    await insertVote(transaction, vote);
    await evaluatePoll(change, round, pollId);
  });
}
