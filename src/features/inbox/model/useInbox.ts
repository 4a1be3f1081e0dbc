import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { inboxQuery, updateCachedInbox } from '@/features/notifications/model/inboxQuery';
import type { Inbox } from '@/features/notifications/model/inboxUpdates';

/** A refetch requests every cached page in turn, so only the first outlives the screen. */
function trimCachedInbox(): void {
  updateCachedInbox(({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));
}

export function useInbox(): UseInfiniteQueryResult<Inbox> {
  useEffect(() => trimCachedInbox, []);
  return useInfiniteQuery(inboxQuery);
}
