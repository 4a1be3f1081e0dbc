import type { UseQueryOptions } from '@tanstack/react-query';

import { homeQuery } from '@/features/pacts/model/pactQueries';
import { patchQuery } from '@/shared/api/patchQuery';
import { queryClient } from '@/shared/api/queryClient';
import type { Home } from '@/shared/api/types';

import { fetchPoll } from '../api/pollsApi';
import type { Poll, PollKind } from './poll';

const KEY_PREFIX = 'poll';

/** Dropped when no screen shows it, because its key lies outside the reach of `invalidatePact`. */
export function getPollQuery(kind: PollKind, pollId: string): UseQueryOptions<Poll> {
  return { queryKey: [KEY_PREFIX, pollId], queryFn: () => fetchPoll(kind, pollId), gcTime: 0 };
}

export function updateCachedPoll(pollId: string, update: (poll: Poll) => Poll): void {
  patchQuery([KEY_PREFIX, pollId], update);
}

/** Includes a poll that is still loading, because its pact is unknown. */
export function invalidatePolls(pactId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: [KEY_PREFIX],
    predicate: ({ state }) => !state.data || (state.data as Poll).pact.id === pactId,
  });
}

function addPoll<Item extends Poll>(polls: Item[], poll: Item): Item[] {
  return polls.some(({ id }) => id === poll.id) ? polls : [...polls, poll];
}

/** Adds a new poll to Home's cache, which the Vote screen shows until its own query has loaded. */
export function cacheOpenedPoll(poll: Poll): void {
  patchQuery<Home>(homeQuery.queryKey, (home) =>
    'checkIn' in poll
      ? { ...home, challenges: addPoll(home.challenges, poll) }
      : { ...home, dayOffRequests: addPoll(home.dayOffRequests, poll) },
  );
}
