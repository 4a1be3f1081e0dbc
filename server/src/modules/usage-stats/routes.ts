import { defineRoute } from '../../http/route.js';
import { UsageStatsRequestSchema } from './schemas.js';
import { recordScreenViews } from './service.js';

export const usageStatsRoutes = [
  defineRoute({
    method: 'post',
    path: '/usage-stats',
    operationId: 'recordScreenViews',
    summary: "Add to the day's screen-view totals, which hold no user id; needs usageStats",
    access: 'session',
    rateLimit: 'usageStats',
    body: UsageStatsRequestSchema,
    handle: ({ dependencies, caller, body }) =>
      recordScreenViews(dependencies, caller, body.screenViews),
  }),
];
