import { defineRoute } from '../../http/route.js';
import { ReportListSchema, ReportRequestSchema, ReportSchema } from './schemas.js';
import { createReport, getReportList } from './service.js';

export const reportRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report a member or their content to the operator; a resend returns the first result',
    access: 'onboarded',
    rateLimit: 'report',
    body: ReportRequestSchema,
    response: ReportSchema,
    handle: ({ dependencies, caller, body }) => createReport(dependencies, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/reports',
    operationId: 'listReports',
    summary: "List the caller's reports, newest first",
    access: 'onboarded',
    response: ReportListSchema,
    handle: ({ dependencies, caller }) => getReportList(dependencies, caller),
  }),
];
