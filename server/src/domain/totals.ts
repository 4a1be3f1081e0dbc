import { groupBy, sumBy } from './collections.js';
import { getWeekday } from './dates.js';
import { countKeptEntries, type DateResult, type HistoryEntry } from './history.js';
import { getBestStreakCount } from './streak.js';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

interface Totals {
  keptDayCount: number;
  missedDayCount: number;
  keptCount: number;
  dueCount: number;
  bestStreak: number;
}

/** `dates` are in order. */
export function computeTotals(dates: DateResult[]): Totals {
  const keptDayCount = dates.filter(({ outcome }) => outcome === 'kept').length;
  const keptCount = sumBy(dates, (date) => date.keptCount);
  return {
    keptDayCount,
    missedDayCount: dates.length - keptDayCount,
    keptCount,
    dueCount: keptCount + sumBy(dates, (date) => date.missCount),
    bestStreak: getBestStreakCount(dates),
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
