import type { UseQueryOptions } from '@tanstack/react-query';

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

export function invalidatePolls(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [KEY_PREFIX] });
}
