import { isInRange, type DateRange, type LocalDate } from './dates.js';
import type { ScorableDay } from './days.js';
import type { Scorecard } from './scoring.js';

interface StreakSegment {
  /** The kept dates after the latest miss, newest first. */
  keptDates: LocalDate[];
  /** Whether the range contains a miss, so that earlier dates cannot extend the streak. */
  isBroken: boolean;
}

/**
 * The part of a streak within `range`, across all of a user's pacts. A date counts when it has a
 * valid check-in and no miss. A date with neither leaves the streak as it is.
 */
export function getStreakSegment(
  scorecards: Scorecard<ScorableDay>[],
  range: DateRange,
): StreakSegment {
  const lastMissedDate = scorecards
    .flatMap((scorecard) => scorecard.missedDates)
    .filter((date) => isInRange(date, range))
    .sort()
    .at(-1);
  const keptDates = scorecards
    .flatMap((scorecard) => scorecard.days)
    .filter((day) => day.status === 'kept' && isInRange(day.date, range))
    .map((day) => day.date)
    .filter((date) => lastMissedDate === undefined || date > lastMissedDate);
  return {
    keptDates: [...new Set(keptDates)].sort().reverse(),
    isBroken: lastMissedDate !== undefined,
  };
}
