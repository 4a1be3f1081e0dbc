import type { Cheer, CheckIn, UndoneCheckIn } from '@/shared/api/types';

import type { CalendarDay, CalendarEntry, DateOutcome } from '../api/historyApi';

/** For a day on which an entry was just kept or reopened, so it cannot have nothing due. */
function getOutcome(entries: readonly CalendarEntry[]): DateOutcome {
  const hasMiss = entries.some(({ missCount }) => missCount > 0);
  if (entries.some(({ status }) => status === 'kept')) return hasMiss ? 'partial' : 'kept';
  return hasMiss ? 'missed' : 'pending';
}

/** Marks the entry of the viewer's `checkIn` as kept, unless the server already has a check-in. */
export function applyCheckInToDays(days: CalendarDay[], checkIn: CheckIn): CalendarDay[] {
  const isTarget = (entry: CalendarEntry): boolean =>
    entry.roundId === checkIn.roundId && entry.checkIn === null;
  return days.map((day) => {
    if (day.date !== checkIn.date || !day.entries.some(isTarget)) return day;
    const entries = day.entries.map((entry): CalendarEntry =>
      isTarget(entry)
        ? { ...entry, status: 'kept', missCount: Math.max(0, entry.missCount - 1), checkIn }
        : entry,
    );
    return { ...day, entries, outcome: getOutcome(entries) };
  });
}

/** Reopens the entry that shows the check-in. Its cheers go with it, as they do on the server. */
export function applyUndoToDays(days: CalendarDay[], undone: UndoneCheckIn): CalendarDay[] {
  const isTarget = (entry: CalendarEntry): boolean => entry.checkIn?.id === undone.id;
  return days.map((day) => {
    if (!day.entries.some(isTarget)) return day;
    const entries = day.entries.map((entry): CalendarEntry =>
      isTarget(entry) ? { ...entry, status: 'pending', checkIn: null, cheers: [] } : entry,
    );
    return { ...day, entries, outcome: getOutcome(entries) };
  });
}

/** Appends a cheer that the viewer received to its entry, unless the entry already has it. */
export function applyCheerToDays(days: CalendarDay[], cheer: Cheer): CalendarDay[] {
  const isTarget = (entry: CalendarEntry): boolean =>
    entry.roundId === cheer.roundId && !entry.cheers.some(({ id }) => id === cheer.id);
  return days.map((day) => {
    if (day.date !== cheer.date) return day;
    const entries = day.entries.map((entry) =>
      isTarget(entry) ? { ...entry, cheers: [...entry.cheers, cheer] } : entry,
    );
    return { ...day, entries };
  });
}
