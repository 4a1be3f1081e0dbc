import type { Schemas } from '@/shared/api/types';

export type WorkoutWeek = Schemas['WorkoutWeek'];

export function findWeek(weeks: readonly WorkoutWeek[], date: string): WorkoutWeek | undefined {
  return weeks.find((week) => week.startDate <= date && date <= week.endDate);
}

/** The week of `date`. Before the round it is the first week, and after it the last. */
export function findNearestWeek(
  weeks: readonly WorkoutWeek[],
  date: string,
): WorkoutWeek | undefined {
  return weeks.find((week) => date <= week.endDate) ?? weeks.at(-1);
}

export function countMissesBefore(weeks: readonly WorkoutWeek[], date: string): number {
  return weeks
    .filter((week) => week.endDate < date)
    .reduce((missCount, week) => missCount + week.missCount, 0);
}

export function isTargetMet({ sessionCount, requiredCount }: WorkoutWeek): boolean {
  return sessionCount >= requiredCount;
}
