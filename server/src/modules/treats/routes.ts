import { defineRoute } from '../../http/route.js';
import { TreatPageSchema, TreatParamsSchema, TreatQuerySchema, TreatSchema } from './schemas.js';
import { getTreatPage, setTreatStatus } from './service.js';

const STATUS_ROUTE = {
  path: '/treats/{treatId}/done',
  access: 'onboarded',
  params: TreatParamsSchema,
  response: TreatSchema,
} as const;

export const treatRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/treats',
    operationId: 'getTreatPage',
    summary: 'Page through the treats that the caller owes and is owed, across all pacts',
    access: 'onboarded',
    query: TreatQuerySchema,
    response: TreatPageSchema,
    handle: ({ dependencies, caller, query }) => getTreatPage(dependencies, caller, query),
  }),
  defineRoute({
    ...STATUS_ROUTE,
    method: 'put',
    operationId: 'markTreatDone',
    summary: 'Mark a treat as done for everyone (recipients only); a repeat keeps the first mark',
    handle: ({ dependencies, caller, params }) =>
      setTreatStatus(dependencies, caller, { ...params, isDone: true }),
  }),
  defineRoute({
    ...STATUS_ROUTE,
    method: 'delete',
    operationId: 'reopenTreat',
    summary: 'Take the mark back, whoever set it (recipients only)',
    handle: ({ dependencies, caller, params }) =>
      setTreatStatus(dependencies, caller, { ...params, isDone: false }),
  }),
];
