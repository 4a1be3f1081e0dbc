import { defineRoute } from '../../http/route.js';
import { getPactDetail } from './detail.js';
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
      pacts: await listPacts(dependencies, caller, 'all'),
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
    summary: 'Get a pact with its day grid; a pending requester gets only the terms',
    access: 'onboarded',
    params: PactParamsSchema,
    response: PactDetailSchema,
    handle: ({ dependencies, caller, params }) =>
      getPactDetail(dependencies, caller, params.pactId),
  }),
];
