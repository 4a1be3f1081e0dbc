import { sumBy } from './collections.js';
import { addDays, countDaysBetween, type LocalDate } from './dates.js';
import { getDayStatus, hasClosed, isExcused, type DayStatus, type ScorableDay } from './days.js';

export const DAYS_PER_WEEK = 7;

interface Week {
  startDate: LocalDate;
  endDate: LocalDate;
  requiredCount: number;
  sessionCount: number;
  missCount: number;
}

/** One participant's result in one round, so far. */
export interface Scorecard<Day> {
  days: (Day & { status: DayStatus })[];
  weeks: Week[];
  keptCount: number;
  missCount: number;
  /** The dates that break the streak. */
  missedDates: LocalDate[];
}

/** `days` are consecutive dates of one participant, in order. */
export type ScoringRule = <Day extends ScorableDay>(
  days: Day[],
  roundStartDate: LocalDate,
  now: Date,
) => Scorecard<Day>;

function filterByStatus<Day extends { status: DayStatus }>(days: Day[], status: DayStatus): Day[] {
  return days.filter((day) => day.status === status);
}

function assignStatuses<Day extends ScorableDay>(
  days: Day[],
  now: Date,
  unkeptStatus: 'missed' | 'rest',
): (Day & { status: DayStatus })[] {
  // In Node 20, a property after the spread makes the copy 7 times slower.
  return days.map((day) => ({ status: getDayStatus(day, now, unkeptStatus), ...day }));
}

/** Every due date without a valid check-in is one miss. */
export const scoreDaily: ScoringRule = (storedDays, _roundStartDate, now) => {
  const days = assignStatuses(storedDays, now, 'missed');
  const missedDates = filterByStatus(days, 'missed').map((day) => day.date);
  const keptCount = filterByStatus(days, 'kept').length;
  return { days, weeks: [], keptCount, missCount: missedDates.length, missedDates };
};

function isDue(day: ScorableDay): boolean {
  return day.offReason === null || (day.offReason === 'excused' && !isExcused(day));
}

/** Rounded down, so that even one excused date lowers `target`. */
function prorateByExcusedDays(target: number, days: ScorableDay[]): number {
  const excusedCount = days.filter(isExcused).length;
  if (excusedCount === 0) return target;
  const dueCount = days.filter(isDue).length;
  return Math.floor((target * dueCount) / (dueCount + excusedCount));
}

/**
 * An absence, or the end of the pact, takes away the dates on which earlier rest days could be made
 * up. Up to the last such date, only the sessions that took place can be required.
 */
function countAttainableSessions(days: (ScorableDay & { status: DayStatus })[]): number {
  const resumeIndex =
    days.findLastIndex(({ offReason }) => offReason === 'not_member' || offReason === 'ended') + 1;
  const eligibleDays = days.slice(resumeIndex).filter(isDue);
  return filterByStatus(days.slice(0, resumeIndex), 'kept').length + eligibleDays.length;
}

function scoreWeek(
  startDate: LocalDate,
  days: (ScorableDay & { status: DayStatus })[],
  weeklyTarget: number,
  now: Date,
): Week {
  const proratedTarget = Math.round((weeklyTarget * days.length) / DAYS_PER_WEEK);
  const sessionCount = filterByStatus(days, 'kept').length;
  const requiredCount = Math.min(
    prorateByExcusedDays(proratedTarget, days),
    countAttainableSessions(days),
  );
  const hasEnded = days.every((day) => hasClosed(day, now));
  return {
    startDate,
    endDate: days.at(-1)?.date ?? startDate,
    requiredCount,
    sessionCount,
    missCount: hasEnded ? Math.max(0, requiredCount - sessionCount) : 0,
  };
}

/** `days` can start inside a week, which then holds only its later days. */
function splitIntoWeeks<Day extends ScorableDay>(
  days: Day[],
  roundStartDate: LocalDate,
): { startDate: LocalDate; weekDays: Day[] }[] {
  const [firstDay] = days;
  if (!firstDay) return [];
  const offset = countDaysBetween(roundStartDate, firstDay.date) % DAYS_PER_WEEK;
  const weeks = [];
  for (let index = -offset; index < days.length; index += DAYS_PER_WEEK) {
    weeks.push({
      startDate: days[index]?.date ?? addDays(firstDay.date, index),
      weekDays: days.slice(Math.max(index, 0), index + DAYS_PER_WEEK),
    });
  }
  return weeks;
}

/**
 * Weeks are 7-day blocks from the round's start. When a week ends, its shortfall counts as misses
 * on its last date. Sessions above a week's requirement do not add to `keptCount`.
 */
export function createWeeklyScoringRule(weeklyTarget: number): ScoringRule {
  return (storedDays, roundStartDate, now) => {
    const days = assignStatuses(storedDays, now, 'rest');
    const weeks = splitIntoWeeks(days, roundStartDate).map(({ startDate, weekDays }) =>
      scoreWeek(startDate, weekDays, weeklyTarget, now),
    );
    return {
      days,
      weeks,
      keptCount: sumBy(weeks, (week) => Math.min(week.sessionCount, week.requiredCount)),
      missCount: sumBy(weeks, (week) => week.missCount),
      missedDates: weeks.filter((week) => week.missCount > 0).map((week) => week.endDate),
    };
  };
}
