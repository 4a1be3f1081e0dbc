import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export type MonthReport = Schemas['MonthReport'];
export type YearReport = Schemas['YearReport'];
export type WeekdayTotals = MonthReport['weekdays'][number];

export function fetchMonthReport(month: string): Promise<MonthReport> {
  return callApi('get', '/insights/months/{month}', { path: { month } });
}

export function fetchYearReport(year: number): Promise<YearReport> {
  return callApi('get', '/insights/years/{year}', { path: { year } });
}
