import type { AxiosRequestConfig } from 'axios';
import { eachDayOfInterval, parseISO } from 'date-fns';

import type { Schemas } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';

/** Answers `GET /calendar` as the server does: `days`, and an empty day for every other date. */
export function createCalendarReply(days: Schemas['CalendarDay'][]) {
  return ({ params }: AxiosRequestConfig): [number, Schemas['Calendar']] => {
    const dates = eachDayOfInterval({ start: parseISO(params.from), end: parseISO(params.to) }).map(
      toDateString,
    );
    const findDay = (date: string): Schemas['CalendarDay'] =>
      days.find((day) => day.date === date) ?? { date, outcome: 'none', entries: [] };
    return [200, { days: dates.map(findDay) }];
  };
}
