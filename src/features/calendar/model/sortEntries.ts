import type { CalendarEntry } from '@/features/history/api/historyApi';

const STATUS_ORDER: CalendarEntry['status'][] = ['kept', 'missed', 'pending', 'rest', 'off'];

/** Kept and missed pacts come first. Within a status, the server's order by title stays. */
export function sortEntries(entries: readonly CalendarEntry[]): CalendarEntry[] {
  return [...entries].sort(
    (first, second) => STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status),
  );
}
