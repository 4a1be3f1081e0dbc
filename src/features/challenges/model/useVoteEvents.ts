import { useSocketEvent } from '@/shared/api/socketEvents';

import { invalidateChallenges, updateCachedChallenge } from './challengeQuery';
import { getLatestTally } from './tally';

/** Keeps an open Vote screen live. A result arrives as `pact:update`, which also refetches the pact. */
export function useVoteEvents(): void {
  useSocketEvent('vote:update', ({ id, tally }) =>
    updateCachedChallenge(id, (challenge) => ({
      ...challenge,
      tally: getLatestTally(challenge.tally, tally),
    })),
  );
  useSocketEvent('pact:update', () => void invalidateChallenges());
}
