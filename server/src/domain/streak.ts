import { addDays, type LocalDate } from './dates.js';
import {
  listDateResults,
  listHistoryEntries,
  type DateResult,
  type ScoredRound,
} from './history.js';

export interface Streak {
  count: number;
  lastKeptDate: LocalDate | null;
}

/** The streak as it stood at the end of `throughDate`. */
export interface StreakCheckpoint extends Streak {
  throughDate: LocalDate;
}

const EMPTY_STREAK: Streak = { count: 0, lastKeptDate: null };

export const INITIAL_CHECKPOINT: StreakCheckpoint = { throughDate: '1970-01-01', ...EMPTY_STREAK };

/**
 * A date with a valid check-in and no miss adds one, and a date with a miss resets the streak. A date
 * with neither has no DateResult, and so leaves the streak as it is.
 */
function applyDateResult({ count }: Streak, { date, outcome }: DateResult): Streak {
  return outcome === 'kept' ? { count: count + 1, lastKeptDate: date } : EMPTY_STREAK;
}

/** Continues `checkpoint` through `throughDate`, across all of a user's `rounds`. */
export function extendStreak(
  checkpoint: StreakCheckpoint,
  rounds: ScoredRound[],
  throughDate: LocalDate,
): StreakCheckpoint {
  const range = { startDate: addDays(checkpoint.throughDate, 1), endDate: throughDate };
  const dates = listDateResults(listHistoryEntries(rounds, range));
  const { count, lastKeptDate } = dates.reduce(applyDateResult, checkpoint);
  return { throughDate, count, lastKeptDate };
}

/** The longest streak within `dates`, which are in order. */
export function getBestStreakCount(dates: DateResult[]): number {
  let streak = EMPTY_STREAK;
  let bestCount = 0;
  for (const date of dates) {
    streak = applyDateResult(streak, date);
    bestCount = Math.max(bestCount, streak.count);
  }
  return bestCount;
}
