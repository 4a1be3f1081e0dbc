import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { castVote } from '@/features/challenges/api/challengesApi';
import {
  getChallengeQuery,
  invalidateChallenges,
  updateCachedChallenge,
} from '@/features/challenges/model/challengeQuery';
import { getLatestTally } from '@/features/challenges/model/tally';
import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { isRefusal } from '@/shared/api/ApiError';
import type { Schemas } from '@/shared/api/types';

import type { VoteChoice } from './poll';

type Challenge = Schemas['Challenge'];

/** `challenge` comes from Home's cache until the query has loaded, and is undefined after a refusal. */
export function useChallenge(challengeId: string): {
  query: UseQueryResult<Challenge>;
  challenge: Challenge | undefined;
} {
  const query = useQuery(getChallengeQuery(challengeId));
  const homeChallenge = useHome().data?.challenges.find(({ id }) => id === challengeId);
  return { query, challenge: isRefusal(query.error) ? undefined : (query.data ?? homeChallenge) };
}

export function useCastVote({
  id,
  pact,
}: Challenge): UseMutationResult<Challenge, Error, VoteChoice> {
  const { haptics } = useAdapters();
  return useMutation({
    mutationFn: (choice: VoteChoice) => castVote(id, choice),
    onSuccess: (challenge) => {
      haptics.playEffect('success');
      // Later votes, and the result, can arrive on the socket before this response.
      updateCachedChallenge(id, (cached) =>
        cached.resolvedAt === null
          ? { ...challenge, tally: getLatestTally(cached.tally, challenge.tally) }
          : cached,
      );
      void invalidatePact(pact.id);
    },
    onError: () => void invalidateChallenges(),
  });
}
