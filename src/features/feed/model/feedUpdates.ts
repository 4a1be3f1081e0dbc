// Pure, idempotent updates of a cached feed.
import type { InfiniteData } from '@tanstack/react-query';

import { LIMITS } from '@/shared/api/limits.gen';
import type { Cheer, FeedItem, Schemas } from '@/shared/api/types';

export type Feed = InfiniteData<Schemas['FeedPage'], string | null>;

/** Exceeds the member limit, so a trimmed feed keeps at least one whole date. */
export const MAX_STORED_ITEM_COUNT = 2 * LIMITS.proMaxMembers;

export function getFeedItems(feed: Feed): FeedItem[] {
  return feed.pages.flatMap((page) => page.items);
}

export function addFeedItem(feed: Feed, item: FeedItem): Feed {
  if (getFeedItems(feed).some(({ checkIn }) => checkIn.id === item.checkIn.id)) return feed;
  return {
    ...feed,
    pages: feed.pages.map((page, index) =>
      index === 0 ? { ...page, items: [item, ...page.items] } : page,
    ),
  };
}

export function removeFeedItem(feed: Feed, checkInId: string): Feed {
  return {
    ...feed,
    pages: feed.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ checkIn }) => checkIn.id !== checkInId),
    })),
  };
}

export function addCheerToItem(item: FeedItem, cheer: Cheer): FeedItem {
  const isNew =
    item.checkIn.id === cheer.checkInId && !item.cheers.some(({ id }) => id === cheer.id);
  return isNew ? { ...item, cheers: [...item.cheers, cheer] } : item;
}

export function addCheer(feed: Feed, cheer: Cheer): Feed {
  return {
    ...feed,
    pages: feed.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => addCheerToItem(item, cheer)),
    })),
  };
}

/** Keeps the newest whole dates. The cursor is dropped, and the next refetch supplies a new one. */
export function trimFeed(feed: Feed): Feed {
  const items = getFeedItems(feed);
  const firstDroppedItem = items[MAX_STORED_ITEM_COUNT];
  if (!firstDroppedItem) return feed;
  const keptItems = items
    .slice(0, MAX_STORED_ITEM_COUNT)
    .filter(({ checkIn }) => checkIn.date !== firstDroppedItem.checkIn.date);
  return { pages: [{ items: keptItems, nextCursor: null }], pageParams: [null] };
}
