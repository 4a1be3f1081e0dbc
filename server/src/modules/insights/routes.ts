import { defineRoute } from '../../http/route.js';
import { YearParamsSchema } from '../calendar/schemas.js';
import { MonthParamsSchema, MonthReportSchema, YearReportSchema } from './schemas.js';
import { getMonthReport, getYearReport } from './service.js';

export const insightRoutes = [
  defineRoute({
    method: 'get',
    path: '/insights/months/{month}',
    operationId: 'getMonthReport',
    summary: 'Get the monthly report of YYYY-MM (Pro only)',
    access: 'onboarded',
    params: MonthParamsSchema,
    response: MonthReportSchema,
    handle: ({ dependencies, caller, params }) =>
      getMonthReport(dependencies, caller, params.month),
  }),
  defineRoute({
    method: 'get',
    path: '/insights/years/{year}',
    operationId: 'getYearReport',
    summary: 'Get the full year view: the year so far, by pact and by weekday (Pro only)',
    access: 'onboarded',
    params: YearParamsSchema,
    response: YearReportSchema,
    handle: ({ dependencies, caller, params }) => getYearReport(dependencies, caller, params.year),
  }),
];
