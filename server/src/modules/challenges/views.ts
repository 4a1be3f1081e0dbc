import type { Dependencies } from '../../dependencies.js';
import { getChallengeOutcome } from '../../domain/challenges.js';
import { createNotMemberError } from '../pacts/access.js';
import { listPollViews, type PollFilter } from '../polls/view-queries.js';
import { listChallengedCheckIns } from './queries.js';
import type { Challenge } from './schemas.js';

export async function listChallenges(
  { pool, clock }: Dependencies,
  viewerId: string,
  filter: PollFilter,
): Promise<Challenge[]> {
  const polls = await listPollViews(pool, viewerId, { ...filter, kind: 'challenge' }, clock.now());
  if (polls.length === 0) return [];
  const pollIds = polls.map((poll) => poll.id);
  const rows = await listChallengedCheckIns(pool, pollIds);
  const checkInsByPoll = new Map(rows.map(({ pollId, ...checkIn }) => [pollId, checkIn]));
  return polls.flatMap(({ result, ...poll }) => {
    const checkIn = checkInsByPoll.get(poll.id);
    return checkIn ? { ...poll, checkIn, outcome: getChallengeOutcome(result) } : [];
  });
}

export async function getChallenge(
  dependencies: Dependencies,
  viewerId: string,
  challengeId: string,
): Promise<Challenge> {
  const [challenge] = await listChallenges(dependencies, viewerId, { pollId: challengeId });
  if (!challenge) throw createNotMemberError();
  return challenge;
}
