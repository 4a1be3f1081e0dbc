import type { InboxItem } from '@/features/notifications/model/inboxUpdates';
import { toDateString } from '@/shared/time/format';

type InboxRow =
  { kind: 'date'; key: string; date: string } | { kind: 'item'; key: string; item: InboxItem };

/** Puts a heading before the first item of each local date. */
export function buildInboxRows(newestFirst: readonly InboxItem[]): InboxRow[] {
  const rows: InboxRow[] = [];
  const headedDates = new Set<string>();
  for (const item of newestFirst) {
    const date = toDateString(new Date(item.createdAt));
    if (!headedDates.has(date)) rows.push({ kind: 'date', key: date, date });
    headedDates.add(date);
    rows.push({ kind: 'item', key: item.id, item });
  }
  return rows;
}
