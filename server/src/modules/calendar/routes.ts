import { defineRoute } from '../../http/route.js';
import {
  CalendarQuerySchema,
  CalendarSchema,
  YearParamsSchema,
  YearSummarySchema,
} from './schemas.js';
import { getCalendar } from './service.js';
import { getYearSummary } from './years.js';

export const calendarRoutes = [
  defineRoute({
    method: 'get',
    path: '/calendar',
    operationId: 'getCalendar',
    summary:
      "Get the caller's days with their check-ins and cheers, including pacts they have left",
    access: 'onboarded',
    query: CalendarQuerySchema,
    response: CalendarSchema,
    handle: ({ dependencies, caller, query }) =>
      getCalendar(dependencies, caller, { startDate: query.from, endDate: query.to }),
  }),
  defineRoute({
    method: 'get',
    path: '/calendar/years/{year}',
    operationId: 'getYearSummary',
    summary: 'Get the year so far, which is free, or a past year (Pro only)',
    access: 'onboarded',
    params: YearParamsSchema,
    response: YearSummarySchema,
    handle: ({ dependencies, caller, params }) => getYearSummary(dependencies, caller, params.year),
  }),
];
