import { infiniteQueryOptions } from '@tanstack/react-query';

import { homeQuery } from '@/features/pacts/model/pactQueries';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';

import { fetchInboxPage } from '../api/inboxApi';
import type { Inbox } from './inboxUpdates';

export const inboxQuery = infiniteQueryOptions<
  Schemas['InboxPage'],
  Error,
  Inbox,
  string[],
  string | null
>({
  queryKey: ['inbox'],
  queryFn: ({ pageParam }) => fetchInboxPage(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  // A live update resets the age of the data, so the age does not show that it is complete.
  staleTime: 0,
});

export function updateCachedInbox(update: (inbox: Inbox) => Inbox): void {
  queryClient.setQueryData<Inbox>(inboxQuery.queryKey, (inbox) => inbox && update(inbox));
}

/** The bell reads its count from Home's response. */
export function updateUnreadCount(update: (unreadCount: number) => number): void {
  queryClient.setQueryData(
    homeQuery.queryKey,
    (home) => home && { ...home, unreadCount: Math.max(0, update(home.unreadCount)) },
  );
}
