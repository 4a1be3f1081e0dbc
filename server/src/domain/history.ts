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

/** One user's result on one date, across all rounds. */
export interface DateResult {
  date: LocalDate;
  outcome: DateOutcome;
  keptCount: number;
  missCount: number;
}

/** In the order of `rounds`, and within a round by date. */
export function listHistoryEntries(rounds: ScoredRound[], range: DateRange): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  for (const { pactId, roundId, scorecard } of rounds) {
    const misses = describeMisses(scorecard);
    for (const { date, status, offReason } of scorecard.days) {
      if (!isInRange(date, range)) continue;
      const missCount = misses.find((miss) => miss.date === date)?.missCount ?? 0;
      entries.push({ pactId, roundId, date, status, offReason, missCount });
    }
  }
  return entries;
}

function countKeptEntries(entries: HistoryEntry[]): number {
  return sumBy(entries, (entry) => Number(entry.status === 'kept'));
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

export function hasCheckInOrMiss(entry: HistoryEntry): boolean {
  return entry.status === 'kept' || entry.missCount > 0;
}

/** The dates with a check-in or a miss, in order. */
export function listDateResults(entries: HistoryEntry[]): DateResult[] {
  const entriesByDate = groupBy(entries.filter(hasCheckInOrMiss), (entry) => entry.date);
  return Array.from(entriesByDate, ([date, dateEntries]) => ({
    date,
    outcome: getDateOutcome(dateEntries),
    keptCount: countKeptEntries(dateEntries),
    missCount: countMisses(dateEntries),
  })).sort((first, second) => (first.date < second.date ? -1 : 1));
}

interface Totals {
  keptDayCount: number;
  missedDayCount: number;
  keptCount: number;
  dueCount: number;
  bestStreak: number;
}

/** `dates` are in order. */
export function computeTotals(dates: DateResult[]): Totals {
  let streak = 0;
  let bestStreak = 0;
  for (const { outcome } of dates) {
    streak = outcome === 'kept' ? streak + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  const keptDayCount = dates.filter(({ outcome }) => outcome === 'kept').length;
  const keptCount = sumBy(dates, (date) => date.keptCount);
  return {
    keptDayCount,
    missedDayCount: dates.length - keptDayCount,
    keptCount,
    dueCount: keptCount + sumBy(dates, (date) => date.missCount),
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
