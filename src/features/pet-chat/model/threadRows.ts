import type { Schemas } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';

type ThreadItem = Schemas['PetThreadItem'];

export type ThreadRow = { key: string } & (ThreadItem | { type: 'date'; date: string });

/** The device's date when the chat started. After a move west, `chat.date` can be in the future. */
export function getChatDate(chat: Schemas['PetChat']): string {
  return toDateString(new Date(chat.createdAt));
}

function getItemDate(item: ThreadItem): string {
  return item.type === 'chat'
    ? getChatDate(item.chat)
    : toDateString(new Date(item.postcard.arrivedAt));
}

/**
 * The rows of an inverted list, from `items` in newest-first order. A date's chat is its lowest row,
 * so that a postcard never separates a question from its replies.
 */
export function buildThreadRows(items: readonly ThreadItem[]): ThreadRow[] {
  const itemsByDate = new Map<string, ThreadItem[]>();
  for (const item of items) {
    const date = getItemDate(item);
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  return [...itemsByDate].flatMap(([date, dateItems]): ThreadRow[] => [
    ...dateItems
      .filter((item) => item.type === 'chat')
      .map((item) => ({ ...item, key: item.chat.id })),
    ...dateItems
      .filter((item) => item.type === 'postcard')
      .map((item) => ({ ...item, key: item.postcard.id })),
    { type: 'date', date, key: date },
  ]);
}
