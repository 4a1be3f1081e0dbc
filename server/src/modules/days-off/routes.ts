import { defineRoute } from '../../http/route.js';
import { VoteRequestSchema } from '../polls/schemas.js';
import { CreateDayOffRequestSchema, DayOffParamsSchema, DayOffRequestSchema } from './schemas.js';
import { createDayOffRequest, voteOnDayOffRequest } from './service.js';
import { getDayOffRequest } from './views.js';

export const dayOffRoutes = [
  defineRoute({
    method: 'post',
    path: '/day-off-requests',
    operationId: 'createDayOffRequest',
    summary: 'Ask the other members to excuse some dates; a resend returns the request',
    access: 'onboarded',
    rateLimit: 'dayOffRequest',
    body: CreateDayOffRequestSchema,
    response: DayOffRequestSchema,
    handle: ({ dependencies, caller, body }) => createDayOffRequest(dependencies, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/day-off-requests/{dayOffRequestId}',
    operationId: 'getDayOffRequest',
    summary: 'Get a day-off request with its tally',
    access: 'onboarded',
    params: DayOffParamsSchema,
    response: DayOffRequestSchema,
    handle: ({ dependencies, caller, params }) =>
      getDayOffRequest(dependencies, caller.id, params.dayOffRequestId),
  }),
  defineRoute({
    method: 'post',
    path: '/day-off-requests/{dayOffRequestId}/vote',
    operationId: 'voteOnDayOffRequest',
    summary: 'Cast a final vote, by the rules of a challenge; a resend changes nothing',
    access: 'onboarded',
    params: DayOffParamsSchema,
    body: VoteRequestSchema,
    response: DayOffRequestSchema,
    handle: ({ dependencies, caller, params, body }) =>
      voteOnDayOffRequest(dependencies, caller, params.dayOffRequestId, body.choice),
  }),
];
