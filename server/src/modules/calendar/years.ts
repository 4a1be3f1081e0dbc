import type { Dependencies } from '../../dependencies.js';
import { groupBy } from '../../domain/collections.js';
import { getMonth, getYearRange, listMonths } from '../../domain/dates.js';
import { computeTotals, listDecidedDates, type HistoryEntry } from '../../domain/history.js';
import { listHistory } from '../streaks/service.js';
import type { Caller } from '../users/caller.js';
import { findFirstYear } from './queries.js';
import type { YearSummary } from './schemas.js';

export function computeMonthlyTotals(year: number, history: HistoryEntry[]): YearSummary['months'] {
  const historyByMonth = groupBy(history, (entry) => getMonth(entry.date));
  return listMonths(year).map((month) => ({
    month,
    totals: computeTotals(historyByMonth.get(month) ?? []),
  }));
}

/** `history` is the user's within `year`. */
export function summarizeYear(
  year: number,
  firstYear: number | null,
  history: HistoryEntry[],
): YearSummary {
  const months = computeMonthlyTotals(year, history);
  return {
    year,
    firstYear,
    days: listDecidedDates(history),
    totals: computeTotals(history),
    months,
  };
}

export async function getYearSummary(
  { pool, clock }: Dependencies,
  viewer: Caller,
  year: number,
): Promise<YearSummary> {
  const [firstYear, history] = await Promise.all([
    findFirstYear(pool, viewer.id),
    listHistory(pool, viewer.id, getYearRange(year), clock.now()),
  ]);
  return summarizeYear(year, firstYear, history);
}
