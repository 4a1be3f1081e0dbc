import { groupBy, sumBy } from './collections.js';
import { isInRange, type DateRange, type LocalDate } from './dates.js';
import type { DayStatus, OffReason, ScorableDay } from './days.js';
import { describeMisses } from './misses.js';
import type { Scorecard } from './scoring.js';

export const DATE_OUTCOMES = ['kept', 'partial', 'missed', 'pending', 'none'] as const;
type DateOutcome = (typeof DATE_OUTCOMES)[number];

export interface ScoredRound {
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

export function countKeptEntries(entries: HistoryEntry[]): number {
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
