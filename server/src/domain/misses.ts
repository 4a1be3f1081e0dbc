import { addDays, type LocalDate } from './dates.js';
import type { ScorableDay } from './days.js';
import { LIMITS } from './limits.js';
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

/** The earliest date on which a miss still counts as recent. */
export function getRecentMissStartDate(today: LocalDate): LocalDate {
  return addDays(today, -LIMITS.recentMissDays);
}

interface OwnRound {
  isMember: boolean;
  seenDates: LocalDate[] | null;
  scorecard: Scorecard<ScorableDay>;
}

/** The misses that the missed-day screen has yet to show. Leaving a pact drops them. */
export function listUnseenMisses(round: OwnRound, startDate: LocalDate): DatedMiss[] {
  if (!round.isMember) return [];
  return describeMisses(round.scorecard).filter(
    ({ date }) => date >= startDate && !round.seenDates?.includes(date),
  );
}
