import type { Dependencies } from '../../dependencies.js';
import { groupBy } from '../../domain/collections.js';
import { getLocalDate, getMonth, getYearRange, listMonths } from '../../domain/dates.js';
import { listDateResults, type DateResult } from '../../domain/history.js';
import { assertPro } from '../../domain/plans.js';
import { computeTotals } from '../../domain/totals.js';
import { listHistory } from '../history/service.js';
import type { Caller } from '../users/caller.js';
import { findFirstYear } from './queries.js';
import type { YearSummary } from './schemas.js';

export function computeMonthlyTotals(year: number, dates: DateResult[]): YearSummary['months'] {
  const datesByMonth = groupBy(dates, ({ date }) => getMonth(date));
  return listMonths(year).map((month) => ({
    month,
    totals: computeTotals(datesByMonth.get(month) ?? []),
  }));
}

export function summarizeDates(dates: DateResult[]): Pick<YearSummary, 'days' | 'totals'> {
  const days = dates.map(({ date, outcome }) => ({ date, outcome }));
  return { days, totals: computeTotals(dates) };
}

/** The year so far is free. A year that has ended in the viewer's zone requires Pro. */
export async function getYearSummary(
  { pool, clock }: Dependencies,
  viewer: Caller,
  year: number,
): Promise<YearSummary> {
  const now = clock.now();
  const range = getYearRange(year);
  if (range.endDate < getLocalDate(now, viewer.timeZone)) {
    assertPro(viewer.proUntil, now, 'pro_required_reports');
  }
  const [firstYear, history] = await Promise.all([
    findFirstYear(pool, viewer.id),
    listHistory(pool, viewer.id, range, now),
  ]);
  const dates = listDateResults(history);
  return { year, firstYear, ...summarizeDates(dates), months: computeMonthlyTotals(year, dates) };
}
