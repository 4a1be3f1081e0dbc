// A grid row's `statuses` and `weightPctChanges` have one element per date of the round.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { Day, Round, Schemas } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';

export type GridRow = Schemas['GridRow'];

/** The Monday on or before `date`. */
export function getWeekStartDate(date: string): string {
  return toDateString(startOfWeek(parseISO(date), { weekStartsOn: 1 }));
}

export function getDayIndex({ startDate }: Round, date: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(startDate));
}

export function getDateAtIndex({ startDate }: Round, dayIndex: number): string {
  return toDateString(addDays(parseISO(startDate), dayIndex));
}

export function setDayResult(
  row: GridRow,
  dayIndex: number,
  status: Day['status'],
  weightPctChange: number | null,
): GridRow {
  return {
    ...row,
    statuses: row.statuses.map((value, index) => (index === dayIndex ? status : value)),
    weightPctChanges: row.weightPctChanges.map((value, index) =>
      index === dayIndex ? weightPctChange : value,
    ),
  };
}
