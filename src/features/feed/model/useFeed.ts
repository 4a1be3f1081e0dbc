import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useUnsentCheckIns, useUnsentUndos } from '@/features/check-ins/model/useQueuedViews';
import { hideBlockedContent } from '@/features/safety/model/blockChange';
import { usePendingBlockChanges } from '@/features/safety/model/useBlocks';
import type { Pact } from '@/shared/api/types';

import { buildFeedRows, type FeedRow } from './buildFeedRows';
import { getFeedQuery, trimCachedFeed } from './feedQuery';
import { getFeedItems, type Feed } from './feedUpdates';

export type FeedState = {
  query: UseInfiniteQueryResult<Feed>;
  rows: FeedRow[];
  /** False before the first round, and for a viewer who is not a member yet. */
  hasFeed: boolean;
  loadNextPage: () => void;
};

export function useFeed(pact: Pact): FeedState {
  const hasFeed = pact.membership === 'active' && pact.round !== null;
  const query = useInfiniteQuery({ ...getFeedQuery(pact.id), enabled: hasFeed });
  const { data: feed, hasNextPage, fetchNextPage } = query;
  const unsentCheckIns = useUnsentCheckIns();
  const unsentUndos = useUnsentUndos();
  const blockChanges = usePendingBlockChanges();
  const isWall = pact.round?.days.some((day) => day.targetAt !== null) ?? false;

  const rows = useMemo(() => {
    const unsentItems = unsentCheckIns.flatMap((checkIn) => {
      const person = pact.members.find(({ id }) => id === checkIn.userId);
      if (!person || checkIn.pactId !== pact.id) return [];
      return [{ checkIn, person, cheers: [], challenge: null, challengeableUntil: null }];
    });
    const items = hideBlockedContent(feed ? getFeedItems(feed) : [], blockChanges).filter(
      ({ checkIn }) => !unsentUndos.some(({ id }) => id === checkIn.id),
    );
    return buildFeedRows({ items, unsentItems, hasNextPage, isWall });
  }, [blockChanges, feed, hasNextPage, isWall, pact.id, pact.members, unsentCheckIns, unsentUndos]);

  const canLoadNextPage = hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  // A wall starts with the earliest check-in, which is on the second page of a large pact.
  const isNewestDatePartial = isWall && rows.filter(({ kind }) => kind === 'date').length === 1;
  useEffect(() => {
    if (canLoadNextPage && isNewestDatePartial) void fetchNextPage();
  }, [canLoadNextPage, fetchNextPage, isNewestDatePartial]);

  useEffect(() => () => trimCachedFeed(pact.id), [pact.id]);

  function loadNextPage(): void {
    if (canLoadNextPage) void fetchNextPage();
  }

  return { query, rows, hasFeed, loadNextPage };
}
