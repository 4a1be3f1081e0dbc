import { defineRoute } from '../../http/route.js';
import { RoundParamsSchema } from '../rounds/schemas.js';
import { getPactDetail } from './detail.js';
import { GridWeekQuerySchema, GridWeekSchema } from './grid-schemas.js';
import { getGridWeek } from './grid.js';
import {
  CreatePactRequestSchema,
  PactDetailSchema,
  PactListSchema,
  PactParamsSchema,
  PactSchema,
} from './schemas.js';
import { createPact } from './service.js';
import { listPacts } from './views.js';

export const pactRoutes = [
  defineRoute({
    method: 'get',
    path: '/pacts',
    operationId: 'listPacts',
    summary: "List the caller's pacts, including ended and requested ones",
    access: 'onboarded',
    response: PactListSchema,
    handle: async ({ dependencies, caller }) => ({
      pacts: await listPacts(dependencies, caller),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/pacts',
    operationId: 'createPact',
    summary: 'Create a pact; a resend with the same id returns it again',
    access: 'onboarded',
    rateLimit: 'pactCreation',
    body: CreatePactRequestSchema,
    response: PactSchema,
    handle: ({ dependencies, caller, body }) => createPact(dependencies, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/pacts/{pactId}',
    operationId: 'getPactDetail',
    summary: 'Get a pact with its totals and current week; a pending requester gets only the terms',
    access: 'onboarded',
    params: PactParamsSchema,
    response: PactDetailSchema,
    handle: ({ dependencies, caller, params }) =>
      getPactDetail(dependencies, caller, params.pactId),
  }),
  defineRoute({
    method: 'get',
    path: '/rounds/{roundId}/grid',
    operationId: 'getGridWeek',
    summary: "Get seven dates of a round's day grid",
    access: 'onboarded',
    params: RoundParamsSchema,
    query: GridWeekQuerySchema,
    response: GridWeekSchema,
    handle: ({ dependencies, caller, params, query }) =>
      getGridWeek(dependencies, caller, params.roundId, query.startDate),
  }),
];
