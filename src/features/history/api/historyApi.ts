import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export type CalendarDay = Schemas['CalendarDay'];
export type CalendarEntry = Schemas['CalendarEntry'];
export type DateOutcome = Schemas['DateOutcome'];
export type YearSummary = Schemas['YearSummary'];

/** Returns every date from `from` to `to`, inclusive. */
export async function fetchCalendarDays(from: string, to: string): Promise<CalendarDay[]> {
  return (await callApi('get', '/calendar', { query: { from, to } })).days;
}

export function fetchYearSummary(year: number): Promise<YearSummary> {
  return callApi('get', '/calendar/years/{year}', { path: { year } });
}
