import type { LocalDate } from './dates.js';
import type { ScorableDay } from './days.js';
import type { Scorecard } from './scoring.js';

export interface Streak {
  count: number;
  lastKeptDate: LocalDate | null;
}

/** The streak as it stood at the end of `throughDate`. */
export interface StreakCheckpoint extends Streak {
  throughDate: LocalDate;
}

export const INITIAL_CHECKPOINT: StreakCheckpoint = {
  throughDate: '1970-01-01',
  count: 0,
  lastKeptDate: null,
};

/**
 * Continues `checkpoint` through `throughDate`, across all of a user's pacts. A date counts when it
 * has a valid check-in and no miss. A date with neither leaves the streak as it is.
 */
export function extendStreak(
  checkpoint: StreakCheckpoint,
  scorecards: Scorecard<ScorableDay>[],
  throughDate: LocalDate,
): StreakCheckpoint {
  const missedDates = new Set(scorecards.flatMap((scorecard) => scorecard.missedDates));
  const keptDates = scorecards.flatMap(({ days }) =>
    days.filter((day) => day.status === 'kept').map((day) => day.date),
  );
  const newDates = [...new Set([...missedDates, ...keptDates])].filter(
    (date) => checkpoint.throughDate < date && date <= throughDate,
  );

  let { count, lastKeptDate } = checkpoint;
  for (const date of newDates.sort()) {
    count = missedDates.has(date) ? 0 : count + 1;
    lastKeptDate = count > 0 ? date : null;
  }
  return { throughDate, count, lastKeptDate };
}
