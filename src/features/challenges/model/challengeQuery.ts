import type { UseQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';
import type { Schemas } from '@/shared/api/types';

import { fetchChallenge } from '../api/challengesApi';

type Challenge = Schemas['Challenge'];

const KEY_PREFIX = 'challenge';

/** Dropped when no screen shows it, because its key lies outside the reach of `invalidatePact`. */
export function getChallengeQuery(challengeId: string): UseQueryOptions<Challenge> {
  return {
    queryKey: [KEY_PREFIX, challengeId],
    queryFn: () => fetchChallenge(challengeId),
    gcTime: 0,
  };
}

export function updateCachedChallenge(
  challengeId: string,
  update: (challenge: Challenge) => Challenge,
): void {
  const { queryKey } = getChallengeQuery(challengeId);
  queryClient.setQueryData<Challenge>(queryKey, (challenge) => challenge && update(challenge));
  restartActiveFetches(queryKey);
}

export function invalidateChallenges(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [KEY_PREFIX] });
}
