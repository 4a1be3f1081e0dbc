import { defineRoute } from '../../http/route.js';
import { PactParamsSchema, PactSchema } from '../pacts/schemas.js';
import { JoinPactRequestSchema, MemberParamsSchema } from './schemas.js';
import { approveRequest, cancelRequest, denyRequest, requestToJoin } from './service.js';

export const membershipRoutes = [
  defineRoute({
    method: 'post',
    path: '/pacts/{pactId}/join',
    operationId: 'requestToJoin',
    summary: 'Ask to join a pact',
    access: 'onboarded',
    rateLimit: 'inviteLookup',
    params: PactParamsSchema,
    body: JoinPactRequestSchema,
    response: PactSchema,
    handle: ({ dependencies, caller, params, body }) =>
      requestToJoin(dependencies, caller, params.pactId, body.code),
  }),
  defineRoute({
    method: 'delete',
    path: '/pacts/{pactId}/join',
    operationId: 'cancelRequest',
    summary: "Cancel the caller's pending request",
    access: 'onboarded',
    params: PactParamsSchema,
    handle: ({ dependencies, caller, params }) =>
      cancelRequest(dependencies, caller, params.pactId),
  }),
  defineRoute({
    method: 'post',
    path: '/pacts/{pactId}/requests/{userId}/approve',
    operationId: 'approveRequest',
    summary: 'Approve a join request (owner only)',
    access: 'onboarded',
    params: MemberParamsSchema,
    handle: ({ dependencies, caller, params }) => approveRequest(dependencies, caller, params),
  }),
  defineRoute({
    method: 'post',
    path: '/pacts/{pactId}/requests/{userId}/deny',
    operationId: 'denyRequest',
    summary: 'Deny a join request (owner only)',
    access: 'onboarded',
    params: MemberParamsSchema,
    handle: ({ dependencies, caller, params }) => denyRequest(dependencies, caller, params),
  }),
];
