import type { CalendarEntry } from '@/features/history/api/historyApi';

const STATUS_ORDER: CalendarEntry['status'][] = ['kept', 'pending', 'missed', 'rest', 'off'];

/** Kept pacts come first and days off last. Within a status, the server's order by title stays. */
export function sortEntries(entries: readonly CalendarEntry[]): CalendarEntry[] {
  return [...entries].sort(
    (first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status),
  );
}
