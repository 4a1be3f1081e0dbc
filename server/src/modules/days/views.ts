import type { LocalDate } from '../../domain/dates.js';
import { getHabitRules, type Habit } from '../../domain/habits/registry.js';
import type { Day, WorkoutWeek } from './schemas.js';
import type { UnscoredDay } from './view-queries.js';

/** Adds its status to each of `days`, in place, because copying them costs more than scoring. */
export function addStatuses(
  days: UnscoredDay[],
  round: { habit: Habit; startDate: LocalDate },
  now: Date,
): { days: Day[]; weeks: WorkoutWeek[] } {
  const scorableDays = days.map(({ date, closesAt, offReason, checkIn }) => {
    return { date, closesAt: new Date(closesAt), offReason, checkIn };
  });
  const scorecard = getHabitRules(round.habit).scoreDays(scorableDays, round.startDate, now);
  return {
    days: scorecard.days.map(({ status }, index) => Object.assign(days[index]!, { status })),
    weeks: scorecard.weeks,
  };
}
