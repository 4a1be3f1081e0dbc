import { getMoodName } from '@/features/mood/model/moodScale';
import type { CheckIn, UndoneCheckIn } from '@/shared/api/types';
import type { Mood } from '@/shared/art/moodColors';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';

import type { CalendarDay, CalendarEntry, DateOutcome } from '../api/historyApi';

/** What one cell of a month or a week shows. `outcome` is null until the day has loaded. */
export type DayMarks = {
  date: string;
  outcome: DateOutcome | null;
  seal: string | null;
  mood: Mood | null;
  isExcused: boolean;
};

/** The seal of the day's first valid check-in. */
export function getDaySeal({ entries }: CalendarDay): string | null {
  const checkIns = entries
    .flatMap(({ status, checkIn }) => (status === 'kept' && checkIn ? [checkIn] : []))
    .sort((first, second) => Date.parse(first.checkedInAt) - Date.parse(second.checkedInAt));
  return checkIns[0]?.seal ?? null;
}

export function hasExcusedEntry({ entries }: CalendarDay): boolean {
  return entries.some(({ offReason }) => offReason === 'excused');
}

/** "Tuesday 19 January, kept, mood Good", for screen readers. */
export function describeDayMarks({ date, outcome, mood, isExcused }: DayMarks): string {
  return [
    formatDate(date, 'EEEE d MMMM'),
    outcome && t(`calendar.outcome.${outcome}`),
    isExcused && t('calendar.excusedLabel'),
    mood && t('calendar.moodLabel', { mood: getMoodName(mood) }),
  ]
    .filter(Boolean)
    .join(', ');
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
    const hasMiss = entries.some(({ missCount }) => missCount > 0);
    return { ...day, entries, outcome: hasMiss ? 'partial' : 'kept' };
  });
}

function getOutcomeAfterUndo(entries: readonly CalendarEntry[]): DateOutcome {
  const hasMiss = entries.some(({ missCount }) => missCount > 0);
  if (entries.some(({ status }) => status === 'kept')) return hasMiss ? 'partial' : 'kept';
  return hasMiss ? 'missed' : 'pending';
}

/** Reopens the entry that shows the check-in. Its cheers go with it, as they do on the server. */
export function applyUndoToDays(days: CalendarDay[], undone: UndoneCheckIn): CalendarDay[] {
  const isTarget = (entry: CalendarEntry): boolean => entry.checkIn?.id === undone.id;
  return days.map((day) => {
    if (!day.entries.some(isTarget)) return day;
    const entries = day.entries.map((entry): CalendarEntry =>
      isTarget(entry) ? { ...entry, status: 'pending', checkIn: null, cheers: [] } : entry,
    );
    return { ...day, entries, outcome: getOutcomeAfterUndo(entries) };
  });
}
