import { buildCheckIn, buildCheer, buildFeedItem } from '@test/builders';

import {
  addCheer,
  addFeedItem,
  getFeedItems,
  MAX_STORED_ITEM_COUNT,
  trimFeed,
  type Feed,
} from './feedUpdates';

const buildItem = (id: string, date = '2027-01-19') =>
  buildFeedItem({ checkIn: buildCheckIn({ id, date }) });
const buildItems = (count: number, date: string) =>
  Array.from({ length: count }, (_, index) => buildItem(`${date}/${index}`, date));

const feed: Feed = {
  pages: [
    { items: [buildItem('a')], nextCursor: 'cursor' },
    { items: [buildItem('b')], nextCursor: null },
  ],
  pageParams: [null, 'cursor'],
};

test('adds a new check-in to the first page', () => {
  const ids = getFeedItems(addFeedItem(feed, buildItem('c'))).map(({ checkIn }) => checkIn.id);
  expect(ids).toEqual(['c', 'a', 'b']);
});

test('ignores a check-in that any page already holds', () => {
  expect(addFeedItem(feed, buildItem('b'))).toBe(feed);
});

test('adds a repeated cheer once, to its own check-in', () => {
  const cheer = buildCheer({ checkInId: 'b' });
  const items = getFeedItems(addCheer(addCheer(feed, cheer), cheer));
  expect(items.map(({ cheers }) => cheers)).toEqual([[], [cheer]]);
});

test('leaves a feed within the limit untrimmed', () => {
  expect(trimFeed(feed)).toBe(feed);
});

test('trims a long feed to its newest whole dates', () => {
  const newestItems = buildItems(MAX_STORED_ITEM_COUNT - 5, '2027-01-19');
  const items = [...newestItems, ...buildItems(10, '2027-01-18')];
  const trimmedFeed = trimFeed({ pages: [{ items, nextCursor: 'cursor' }], pageParams: [null] });
  expect(trimmedFeed.pages).toEqual([{ items: newestItems, nextCursor: null }]);
});
