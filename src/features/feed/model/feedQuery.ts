import type { UseInfiniteQueryOptions } from '@tanstack/react-query';

import { cacheMissMessage, getPactQueryKey } from '@/features/pacts/model/pactQueries';
import { patchQuery } from '@/shared/api/patchQuery';
import { queryClient } from '@/shared/api/queryClient';
import type { Cheer, FeedItem, Schemas, UndoneCheckIn } from '@/shared/api/types';

import { fetchFeedPage } from '../api/feedApi';
import { addCheer, addFeedItem, removeFeedItem, trimFeed, type Feed } from './feedUpdates';

type FeedQuery = UseInfiniteQueryOptions<Schemas['FeedPage'], Error, Feed, string[], string | null>;

export function getFeedQuery(pactId: string): FeedQuery & { staleTime: number } {
  return {
    queryKey: getPactQueryKey(pactId, 'feed'),
    queryFn: ({ pageParam }) => fetchFeedPage(pactId, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Trimming resets the age of the data, so the age does not show that it is complete.
    staleTime: 0,
  };
}

/** Bounds the persisted size of a feed that no screen shows. */
export function trimCachedFeed(pactId: string): void {
  queryClient.setQueriesData<Feed>(
    { queryKey: getFeedQuery(pactId).queryKey, type: 'inactive' },
    (feed) => feed && trimFeed(feed),
  );
}

function updateCachedFeed(pactId: string, update: (feed: Feed) => Feed): void {
  patchQuery(getFeedQuery(pactId).queryKey, update);
  trimCachedFeed(pactId);
}

export function cacheFeedItem(item: FeedItem): void {
  updateCachedFeed(item.checkIn.pactId, (feed) => addFeedItem(feed, item));
}

export function evictFeedItem({ id, pactId }: UndoneCheckIn): void {
  updateCachedFeed(pactId, (feed) => removeFeedItem(feed, id));
}

export function cacheCheer(cheer: Cheer): void {
  updateCachedFeed(cheer.pactId, (feed) => addCheer(feed, cheer));
  cacheMissMessage(cheer);
}
