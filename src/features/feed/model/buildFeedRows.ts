import type { FeedItem } from '@/shared/api/types';

export type FeedEntryRow = {
  kind: 'entry';
  key: string;
  item: FeedItem;
  isUnsent: boolean;
  /** The earliest check-in of its date, on a wall. */
  isFirst: boolean;
};

export type FeedRow = FeedEntryRow | { kind: 'date'; key: string; date: string };

type FeedSource = {
  items: readonly FeedItem[];
  unsentItems: readonly FeedItem[];
  hasNextPage: boolean;
  /** A wall lists each date in order of arrival. Any other feed lists the newest first. */
  isWall: boolean;
};

function groupByDate(items: readonly FeedItem[]): [string, FeedItem[]][] {
  const groups = new Map<string, FeedItem[]>();
  for (const item of items) {
    groups.set(item.checkIn.date, [...(groups.get(item.checkIn.date) ?? []), item]);
  }
  return [...groups].sort(([dateA], [dateB]) => (dateA < dateB ? 1 : -1));
}

function compareByTime(itemA: FeedItem, itemB: FeedItem): number {
  return Date.parse(itemA.checkIn.checkedInAt) - Date.parse(itemB.checkIn.checkedInAt);
}

export function buildFeedRows({ items, unsentItems, hasNextPage, isWall }: FeedSource): FeedRow[] {
  const sentIds = new Set(items.map(({ checkIn }) => checkIn.id));
  const itemsById = new Map([...unsentItems, ...items].map((item) => [item.checkIn.id, item]));
  const partialDate = hasNextPage ? items.at(-1)?.checkIn.date : undefined;

  return groupByDate([...itemsById.values()]).flatMap(
    ([date, dateItems], groupIndex): FeedRow[] => {
      const isPartial = date === partialDate;
      // The next page would insert rows at the top of this date, above the scroll position.
      if (isWall && isPartial && groupIndex > 0) return [];

      dateItems.sort(compareByTime);
      if (!isWall) dateItems.reverse();
      const entries = dateItems.map((item, index): FeedEntryRow => {
        const isUnsent = !sentIds.has(item.checkIn.id);
        const isFirst = isWall && index === 0 && !isPartial && !isUnsent;
        return { kind: 'entry', key: item.checkIn.id, item, isUnsent, isFirst };
      });
      return [{ kind: 'date', key: date, date }, ...entries];
    },
  );
}
