import { isApplause } from '@/features/cheers/model/applause';
import { getMoodName } from '@/features/mood/model/moodScale';
import type { MoodEntries } from '@/features/mood/model/moodStore';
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
  /** The cheers with words. */
  messageCount: number;
};

/** The seal of the first valid check-in. */
function findSeal(entries: readonly CalendarEntry[]): string | null {
  const checkIns = entries
    .flatMap(({ status, checkIn }) => (status === 'kept' && checkIn ? [checkIn] : []))
    .sort((first, second) => Date.parse(first.checkedInAt) - Date.parse(second.checkedInAt));
  return checkIns[0]?.seal ?? null;
}

export function getDayMarks(
  date: string,
  days: readonly CalendarDay[],
  moodEntries: MoodEntries,
): DayMarks {
  const day = days.find((candidate) => candidate.date === date);
  const entries = day?.entries ?? [];
  return {
    date,
    outcome: day?.outcome ?? null,
    seal: findSeal(entries),
    mood: moodEntries[date]?.mood ?? null,
    isExcused: entries.some(({ offReason }) => offReason === 'excused'),
    messageCount: entries.flatMap(({ cheers }) => cheers).filter((cheer) => !isApplause(cheer))
      .length,
  };
}

/** "Tuesday 19 January, kept, mood Good, 2 messages", for screen readers. */
export function describeDayMarks({
  date,
  outcome,
  mood,
  isExcused,
  messageCount,
}: DayMarks): string {
  return [
    formatDate(date, 'EEEE d MMMM'),
    outcome && t(`calendar.outcome.${outcome}`),
    isExcused && t('calendar.excusedLabel'),
    mood && t('calendar.moodLabel', { mood: getMoodName(mood) }),
    messageCount > 0 && t('calendar.messageCount', { count: messageCount }),
  ]
    .filter(Boolean)
    .join(', ');
}
