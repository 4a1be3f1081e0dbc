import type { CalendarEntry } from '@/features/history/api/historyApi';

const STATUS_ORDER: CalendarEntry['status'][] = ['kept', 'missed', 'pending', 'rest', 'off'];

function getCheckInTimeMs({ checkIn }: CalendarEntry): number {
  return checkIn ? Date.parse(checkIn.checkedInAt) : 0;
}

/** Orders by status, then by check-in time. Ties keep the server's order by title. */
export function sortEntries(entries: readonly CalendarEntry[]): CalendarEntry[] {
  return [...entries].sort(
    (first, second) =>
      STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
      getCheckInTimeMs(first) - getCheckInTimeMs(second),
  );
}
