import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { DailyHealth } from '@/features/health/model/dailyHealth';
import type { CalendarDay, CalendarEntry, DateOutcome } from '@/features/history/api/historyApi';
import type { MoodEntry } from '@/features/mood/model/moodStore';

import type { ClueDay } from './factors';

/** A workout pact has no missed dates, so its rest days are the side without a check-in. */
const DECIDED_STATUSES: CalendarEntry['status'][] = ['kept', 'missed', 'rest'];

const ALL_KEPT_BY_OUTCOME: Record<DateOutcome, boolean | null> = {
  kept: true,
  partial: false,
  missed: false,
  pending: null,
  none: null,
};

/** Joins the three sources by date. The result has one day for each mood entry. */
export function buildClueDays(
  moodEntries: readonly MoodEntry[],
  calendarDays: readonly CalendarDay[],
  healthByDate: Record<string, DailyHealth>,
): ClueDay[] {
  const calendarByDate = new Map(calendarDays.map((day) => [day.date, day]));
  return moodEntries.map(({ date, mood, tags }) => {
    const calendarDay = calendarByDate.get(date);
    return {
      dayIndex: differenceInCalendarDays(parseISO(date), 0),
      mood,
      tags,
      pacts: (calendarDay?.entries ?? [])
        .filter(({ status }) => DECIDED_STATUSES.includes(status))
        .map(({ pact, status }) => ({ pact, isKept: status === 'kept' })),
      areAllPactsKept: ALL_KEPT_BY_OUTCOME[calendarDay?.outcome ?? 'none'],
      sleepMinutes: healthByDate[date]?.sleepMinutes ?? null,
      stepCount: healthByDate[date]?.stepCount ?? null,
    };
  });
}
