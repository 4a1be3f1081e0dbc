import { defineRoute } from '../../http/route.js';
import { PactParamsSchema } from '../pacts/schemas.js';
import {
  RoundPreviewQuerySchema,
  RoundPreviewSchema,
  RoundSchema,
  StartRoundRequestSchema,
} from './schemas.js';
import { previewRound, startRound } from './service.js';

export const roundRoutes = [
  defineRoute({
    method: 'get',
    path: '/pacts/{pactId}/round-preview',
    operationId: 'previewRound',
    summary: 'Get the dates of a round that would start now (owner only)',
    access: 'onboarded',
    params: PactParamsSchema,
    query: RoundPreviewQuerySchema,
    response: RoundPreviewSchema,
    handle: ({ dependencies, caller, params, query }) =>
      previewRound(dependencies, caller, params.pactId, query.roundDays),
  }),
  defineRoute({
    method: 'post',
    path: '/pacts/{pactId}/rounds',
    operationId: 'startRound',
    summary: 'Start a round (owner only)',
    access: 'onboarded',
    params: PactParamsSchema,
    body: StartRoundRequestSchema,
    response: RoundSchema,
    handle: ({ dependencies, caller, params, body }) =>
      startRound(dependencies, caller, params.pactId, body.roundDays),
  }),
];
