import type { UseQueryOptions } from '@tanstack/react-query';

import { homeQuery } from '@/features/pacts/model/pactQueries';
import { queryClient } from '@/shared/api/queryClient';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';

import { fetchPoll } from '../api/pollsApi';
import type { Poll, PollKind } from './poll';

const KEY_PREFIX = 'poll';

/** Dropped when no screen shows it, because its key lies outside the reach of `invalidatePact`. */
export function getPollQuery(kind: PollKind, pollId: string): UseQueryOptions<Poll> {
  return { queryKey: [KEY_PREFIX, pollId], queryFn: () => fetchPoll(kind, pollId), gcTime: 0 };
}

export function updateCachedPoll(pollId: string, update: (poll: Poll) => Poll): void {
  const queryKey = [KEY_PREFIX, pollId];
  queryClient.setQueryData<Poll>(queryKey, (poll) => poll && update(poll));
  restartActiveFetches(queryKey);
}

/** Includes a poll that is still loading, because its pact is unknown. */
export function invalidatePolls(pactId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: [KEY_PREFIX],
    predicate: ({ state }) => !state.data || (state.data as Poll).pact.id === pactId,
  });
}

function putPoll<Item extends Poll>(polls: Item[], poll: Item): Item[] {
  return [...polls.filter(({ id }) => id !== poll.id), poll];
}

/** Adds a new poll to Home's cache, which the Vote screen shows until its own query has loaded. */
export function cacheOpenedPoll(poll: Poll): void {
  queryClient.setQueryData(homeQuery.queryKey, (home) => {
    if (!home) return home;
    return 'checkIn' in poll
      ? { ...home, challenges: putPoll(home.challenges, poll) }
      : { ...home, dayOffRequests: putPoll(home.dayOffRequests, poll) };
  });
}
