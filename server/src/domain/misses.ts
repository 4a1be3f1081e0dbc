import type { LocalDate } from './dates.js';
import type { ScorableDay } from './days.js';
import type { Scorecard } from './scoring.js';

export const MISS_KINDS = ['missed_day', 'weekly_shortfall', 'rejected_check_in'] as const;

export interface DatedMiss {
  date: LocalDate;
  kind: (typeof MISS_KINDS)[number];
  missCount: number;
}

/** Explains each of the scorecard's missed dates. */
export function describeMisses({ missedDates, weeks, days }: Scorecard<ScorableDay>): DatedMiss[] {
  return missedDates.map((date) => {
    const week = weeks.find(({ endDate }) => endDate === date);
    if (week) return { date, kind: 'weekly_shortfall', missCount: week.missCount };
    const hasCheckIn = days.some((day) => day.date === date && day.checkIn);
    return { date, kind: hasCheckIn ? 'rejected_check_in' : 'missed_day', missCount: 1 };
  });
}
