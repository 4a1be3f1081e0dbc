import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { listOpenPolls, type Poll, type PollKind } from '@/features/polls/model/poll';
import { getPollQuery } from '@/features/polls/model/pollQuery';
import { isRefusal } from '@/shared/api/ApiError';

/** `poll` comes from Home's cache until the query has loaded, and is undefined after a refusal. */
export function usePoll(
  kind: PollKind,
  pollId: string,
): { query: UseQueryResult<Poll>; poll: Poll | undefined } {
  const query = useQuery(getPollQuery(kind, pollId));
  const home = useHome().data;
  const homePoll = home && listOpenPolls(home).find(({ id }) => id === pollId);
  return { query, poll: isRefusal(query.error) ? undefined : (query.data ?? homePoll) };
}
