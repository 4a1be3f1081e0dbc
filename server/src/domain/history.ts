import { groupBy, sumBy } from './collections.js';
import { getWeekday, isInRange, type DateRange, type LocalDate } from './dates.js';
import type { DayStatus, OffReason, ScorableDay } from './days.js';
import { describeMisses } from './misses.js';
import type { Scorecard } from './scoring.js';

export const DATE_OUTCOMES = ['kept', 'partial', 'missed', 'pending', 'none'] as const;
type DateOutcome = (typeof DATE_OUTCOMES)[number];

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface ScoredRound {
  pactId: string;
  roundId: string;
  scorecard: Scorecard<ScorableDay>;
}

/** One user's result in one round on one date. */
export interface HistoryEntry {
  pactId: string;
  roundId: string;
  date: LocalDate;
  status: DayStatus;
  offReason: OffReason | null;
  /** Includes the shortfall of a workout week that ends on `date`. */
  missCount: number;
}

interface DatedOutcome {
  date: LocalDate;
  outcome: DateOutcome;
}

/** In date order. */
export function listHistoryEntries(rounds: ScoredRound[], range: DateRange): HistoryEntry[] {
  return rounds
    .flatMap(({ pactId, roundId, scorecard }) => {
      const missCounts = new Map(
        describeMisses(scorecard).map((miss) => [miss.date, miss.missCount]),
      );
      return scorecard.days.map(({ date, status, offReason }) => {
        return { pactId, roundId, date, status, offReason, missCount: missCounts.get(date) ?? 0 };
      });
    })
    .filter((entry) => isInRange(entry.date, range))
    .sort((first, second) => first.date.localeCompare(second.date));
}

function countKeptEntries(entries: HistoryEntry[]): number {
  return entries.filter((entry) => entry.status === 'kept').length;
}

function countMisses(entries: HistoryEntry[]): number {
  return sumBy(entries, (entry) => entry.missCount);
}

/** `entries` are those of one date. */
export function getDateOutcome(entries: HistoryEntry[]): DateOutcome {
  const hasMiss = countMisses(entries) > 0;
  if (countKeptEntries(entries) > 0) return hasMiss ? 'partial' : 'kept';
  if (hasMiss) return 'missed';
  return entries.some((entry) => entry.status === 'pending') ? 'pending' : 'none';
}

/** The dates with a check-in or a miss, in the order of `entries`. */
export function listDecidedDates(entries: HistoryEntry[]): DatedOutcome[] {
  return [...groupBy(entries, (entry) => entry.date)]
    .map(([date, dateEntries]) => ({ date, outcome: getDateOutcome(dateEntries) }))
    .filter(({ outcome }) => outcome !== 'pending' && outcome !== 'none');
}

interface Totals {
  keptDayCount: number;
  missedDayCount: number;
  keptCount: number;
  dueCount: number;
  bestStreak: number;
}

/** `entries` are in date order. */
export function computeTotals(entries: HistoryEntry[]): Totals {
  const dates = listDecidedDates(entries);
  let streak = 0;
  let bestStreak = 0;
  for (const { outcome } of dates) {
    streak = outcome === 'kept' ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  const keptDayCount = dates.filter(({ outcome }) => outcome === 'kept').length;
  const keptCount = countKeptEntries(entries);
  return {
    keptDayCount,
    missedDayCount: dates.length - keptDayCount,
    keptCount,
    dueCount: keptCount + countMisses(entries),
    bestStreak,
  };
}

/** A workout week's shortfall belongs to no weekday, so it is not counted. */
export function computeWeekdayTotals(
  entries: HistoryEntry[],
): { weekday: number; keptCount: number; dueCount: number }[] {
  const dueEntries = entries.filter(({ status }) => status === 'kept' || status === 'missed');
  const entriesByWeekday = groupBy(dueEntries, (entry) => getWeekday(entry.date));
  return WEEKDAYS_FROM_MONDAY.map((weekday) => {
    const weekdayEntries = entriesByWeekday.get(weekday) ?? [];
    return {
      weekday,
      keptCount: countKeptEntries(weekdayEntries),
      dueCount: weekdayEntries.length,
    };
  });
}
