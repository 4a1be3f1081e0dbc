import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import { groupBy } from '../../domain/collections.js';
import {
  addDays,
  getMonth,
  getMonthRange,
  getYearRange,
  type DateRange,
} from '../../domain/dates.js';
import { hasCheckInOrMiss, listDateResults, type DateResult } from '../../domain/history.js';
import { assertPro } from '../../domain/plans.js';
import { computeTotals, computeWeekdayTotals } from '../../domain/totals.js';
import { findFirstYear, listHistoryPacts } from '../calendar/queries.js';
import type { HistoryPact } from '../calendar/schemas.js';
import { computeMonthlyTotals, summarizeDates } from '../calendar/years.js';
import { listHistory } from '../history/service.js';
import { getStreak } from '../streaks/service.js';
import type { Caller } from '../users/caller.js';
import { listSupporters } from './queries.js';
import type { Breakdown, MonthReport, YearReport } from './schemas.js';

interface Period extends Breakdown {
  firstYear: number | null;
  dates: DateResult[];
  pacts: (HistoryPact & { dates: DateResult[] })[];
}

async function readPeriod(
  database: Database,
  userId: string,
  range: DateRange,
  now: Date,
): Promise<Period> {
  const [history, supporters, firstYear] = await Promise.all([
    listHistory(database, userId, range, now),
    listSupporters(database, userId, range),
    findFirstYear(database, userId),
  ]);
  const entries = history.filter(hasCheckInOrMiss);
  const entriesByPact = groupBy(entries, (entry) => entry.pactId);
  const pacts = (await listHistoryPacts(database, userId, entries)).map((item) => ({
    ...item,
    dates: listDateResults(entriesByPact.get(item.pact.id) ?? []),
  }));
  const weekdays = computeWeekdayTotals(entries);
  return { firstYear, dates: listDateResults(entries), pacts, supporters, weekdays };
}

export async function getMonthReport(
  { pool, clock }: Dependencies,
  viewer: Caller,
  month: string,
): Promise<MonthReport> {
  const now = clock.now();
  assertPro(viewer.proUntil, now, 'pro_required_reports');
  const range = getMonthRange(month);
  const previousRange = getMonthRange(getMonth(addDays(range.startDate, -1)));
  const [{ dates, pacts, ...period }, previousHistory, streak] = await Promise.all([
    readPeriod(pool, viewer.id, range, now),
    listHistory(pool, viewer.id, previousRange, now),
    getStreak(pool, viewer.id, now),
  ]);
  return {
    ...period,
    month,
    ...summarizeDates(dates),
    previousTotals: computeTotals(listDateResults(previousHistory)),
    currentStreak: streak.count,
    pacts: pacts.map(({ dates: pactDates, ...pact }) => ({
      ...pact,
      totals: computeTotals(pactDates),
    })),
  };
}

export async function getYearReport(
  { pool, clock }: Dependencies,
  viewer: Caller,
  year: number,
): Promise<YearReport> {
  const now = clock.now();
  assertPro(viewer.proUntil, now, 'pro_required_reports');
  const { dates, pacts, ...period } = await readPeriod(pool, viewer.id, getYearRange(year), now);
  return {
    ...period,
    year,
    ...summarizeDates(dates),
    months: computeMonthlyTotals(year, dates),
    pacts: pacts.map(({ dates: pactDates, ...pact }) => ({
      ...pact,
      totals: computeTotals(pactDates),
      months: computeMonthlyTotals(year, pactDates),
    })),
  };
}
