import { useSocketEvent } from '@/shared/api/socketEvents';

import { invalidatePolls, updateCachedPoll } from './pollQuery';
import { getLatestTally } from './tally';

/** Keeps an open Vote screen live. A result arrives as `pact:update`, which also refetches the pact. */
export function useVoteEvents(): void {
  useSocketEvent('vote:update', ({ id, tally }) =>
    updateCachedPoll(id, (poll) => ({ ...poll, tally: getLatestTally(poll.tally, tally) })),
  );
  useSocketEvent('pact:update', ({ pactId }) => void invalidatePolls(pactId));
}
