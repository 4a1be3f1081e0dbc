import { defineRoute } from '../../http/route.js';
import { PactParamsSchema } from '../pacts/schemas.js';
import {
  CreateHelpRequestSchema,
  HelpReplyRequestSchema,
  HelpReplySchema,
  HelpRequestListSchema,
  HelpRequestParamsSchema,
  HelpRequestSchema,
} from './schemas.js';
import { createHelpReply, createHelpRequest } from './service.js';
import { getHelpRequest, listPactHelpRequests } from './views.js';

export const helpRoutes = [
  defineRoute({
    method: 'post',
    path: '/pacts/{pactId}/help-requests',
    operationId: 'createHelpRequest',
    summary: "Ask a quit pact's members for help; a resend returns the first result",
    access: 'onboarded',
    params: PactParamsSchema,
    body: CreateHelpRequestSchema,
    response: HelpRequestSchema,
    handle: ({ dependencies, caller, params, body }) =>
      createHelpRequest(dependencies, caller, params.pactId, body.id),
  }),
  defineRoute({
    method: 'get',
    path: '/pacts/{pactId}/help-requests',
    operationId: 'listHelpRequests',
    summary: "List a pact's latest helpListSize requests with their replies, newest first",
    access: 'onboarded',
    params: PactParamsSchema,
    response: HelpRequestListSchema,
    handle: async ({ dependencies, caller, params }) => ({
      requests: await listPactHelpRequests(dependencies.pool, caller.id, params.pactId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/help-requests/{helpRequestId}',
    operationId: 'getHelpRequest',
    summary: 'Get a help request with its replies',
    access: 'onboarded',
    params: HelpRequestParamsSchema,
    response: HelpRequestSchema,
    handle: ({ dependencies, caller, params }) =>
      getHelpRequest(dependencies.pool, caller.id, params.helpRequestId),
  }),
  defineRoute({
    method: 'post',
    path: '/help-requests/{helpRequestId}/replies',
    operationId: 'createHelpReply',
    summary:
      "Answer a friend's help request, any number of times; a resend returns the first result",
    access: 'onboarded',
    rateLimit: 'helpReply',
    params: HelpRequestParamsSchema,
    body: HelpReplyRequestSchema,
    response: HelpReplySchema,
    handle: ({ dependencies, caller, params, body }) =>
      createHelpReply(dependencies, caller, params.helpRequestId, body),
  }),
];
