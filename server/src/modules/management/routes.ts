import { defineRoute } from '../../http/route.js';
import { MemberParamsSchema, TransferRequestSchema } from '../memberships/schemas.js';
import { PactParamsSchema, PactSchema } from '../pacts/schemas.js';
import { leavePact, removeMember } from './departures.js';
import { archivePact, endPact, rotateInviteCode, transferPact } from './service.js';

const PACT_ACTION = {
  method: 'post',
  access: 'onboarded',
  rateLimit: 'pactManagement',
  params: PactParamsSchema,
} as const;

export const managementRoutes = [
  defineRoute({
    ...PACT_ACTION,
    path: '/pacts/{pactId}/leave',
    operationId: 'leavePact',
    summary: 'Leave a pact, keeping the misses so far; the owner must transfer it first',
    handle: ({ dependencies, caller, params }) => leavePact(dependencies, caller, params.pactId),
  }),
  defineRoute({
    method: 'delete',
    path: '/pacts/{pactId}/members/{userId}',
    operationId: 'removeMember',
    summary: 'Remove a member, who keeps the misses so far (owner only)',
    access: 'onboarded',
    params: MemberParamsSchema,
    handle: ({ dependencies, caller, params }) => removeMember(dependencies, caller, params),
  }),
  defineRoute({
    ...PACT_ACTION,
    path: '/pacts/{pactId}/invite-code',
    operationId: 'rotateInviteCode',
    summary: 'Replace the invite code and link; pending requests stay (owner only)',
    response: PactSchema,
    handle: ({ dependencies, caller, params }) =>
      rotateInviteCode(dependencies, caller, params.pactId),
  }),
  defineRoute({
    ...PACT_ACTION,
    path: '/pacts/{pactId}/transfer',
    operationId: 'transferPact',
    summary: 'Make another active member the owner (owner only); a resend changes nothing',
    body: TransferRequestSchema,
    response: PactSchema,
    handle: ({ dependencies, caller, params, body }) =>
      transferPact(dependencies, caller, { ...params, ...body }),
  }),
  defineRoute({
    ...PACT_ACTION,
    path: '/pacts/{pactId}/end',
    operationId: 'endPact',
    summary: 'End a pact; a running round gets a recap of the days so far (owner only)',
    response: PactSchema,
    handle: ({ dependencies, caller, params }) => endPact(dependencies, caller, params.pactId),
  }),
  defineRoute({
    ...PACT_ACTION,
    path: '/pacts/{pactId}/archive',
    operationId: 'archivePact',
    summary: 'Archive an ended pact for all of its members, who can still read it (owner only)',
    response: PactSchema,
    handle: ({ dependencies, caller, params }) => archivePact(dependencies, caller, params.pactId),
  }),
];
