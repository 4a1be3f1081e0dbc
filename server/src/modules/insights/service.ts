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
import { computeTotals, computeWeekdayTotals, listDecidedDates } from '../../domain/history.js';
import type { HistoryEntry } from '../../domain/history.js';
import { assertPro } from '../../domain/plans.js';
import { findFirstYear, listHistoryPacts } from '../calendar/queries.js';
import type { HistoryPact } from '../calendar/schemas.js';
import { computeMonthlyTotals, summarizeYear } from '../calendar/years.js';
import { getStreak, listHistory } from '../streaks/service.js';
import type { Caller } from '../users/caller.js';
import { listSupporters } from './queries.js';
import type { Breakdown, MonthReport, YearReport } from './schemas.js';

interface Period extends Breakdown {
  firstYear: number | null;
  history: HistoryEntry[];
  pacts: (HistoryPact & { history: HistoryEntry[] })[];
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
  const scored = history.filter((entry) => entry.status === 'kept' || entry.missCount > 0);
  const historyByPact = groupBy(scored, (entry) => entry.pactId);
  const pacts = (await listHistoryPacts(database, userId, scored)).map((item) => ({
    ...item,
    history: historyByPact.get(item.pact.id) ?? [],
  }));
  return { firstYear, history, pacts, supporters, weekdays: computeWeekdayTotals(history) };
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
  const [{ history, pacts, ...period }, previousHistory, streak] = await Promise.all([
    readPeriod(pool, viewer.id, range, now),
    listHistory(pool, viewer.id, previousRange, now),
    getStreak(pool, viewer.id, now),
  ]);
  return {
    ...period,
    month,
    days: listDecidedDates(history),
    totals: computeTotals(history),
    previousTotals: computeTotals(previousHistory),
    currentStreak: streak.count,
    pacts: pacts.map(({ history: entries, ...pact }) => ({
      ...pact,
      totals: computeTotals(entries),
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
  const period = await readPeriod(pool, viewer.id, getYearRange(year), now);
  const { firstYear, history, weekdays, supporters } = period;
  const pacts = period.pacts.map(({ history: entries, ...pact }) => ({
    ...pact,
    totals: computeTotals(entries),
    months: computeMonthlyTotals(year, entries),
  }));
  return { ...summarizeYear(year, firstYear, history), pacts, weekdays, supporters };
}
