import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

type Challenge = Schemas['Challenge'];

export function createChallenge(body: Schemas['ChallengeRequest']): Promise<Challenge> {
  return callApi('post', '/challenges', { body });
}

export function fetchChallenge(challengeId: string): Promise<Challenge> {
  return callApi('get', '/challenges/{challengeId}', { path: { challengeId } });
}

export function castVote(challengeId: string, choice: Schemas['VoteChoice']): Promise<Challenge> {
  return callApi('post', '/challenges/{challengeId}/vote', {
    path: { challengeId },
    body: { choice },
  });
}
