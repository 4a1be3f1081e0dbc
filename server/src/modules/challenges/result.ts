import type { Change } from '../../change.js';
import { CHALLENGE_OUTCOMES } from '../../domain/challenges.js';
import type { VoteChoice } from '../../domain/polls.js';
import { notifyMembers } from '../inbox/notify.js';
import type { PollRecord } from '../polls/queries.js';
import { updateCheckInStatus } from './queries.js';

export async function applyChallengeResult(
  change: Change,
  { id, pactId, subjectId }: PollRecord,
  result: VoteChoice,
): Promise<void> {
  const outcome = CHALLENGE_OUTCOMES[result];
  await updateCheckInStatus(change.transaction, id, outcome === 'upheld' ? 'valid' : 'rejected');
  const notice = { type: 'vote_resolved', personId: subjectId, challengeId: id, outcome } as const;
  await notifyMembers(change, { pactId }, notice);
}
