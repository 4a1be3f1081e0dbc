import { defineRoute } from '../../http/route.js';
import { PactParamsSchema } from '../pacts/schemas.js';
import { previewRound } from './planning.js';
import {
  RoundParamsSchema,
  RoundPreviewQuerySchema,
  RoundPreviewSchema,
  RoundSchema,
  StartRoundRequestSchema,
} from './schemas.js';
import { startNextRound, startRound } from './service.js';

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
      startRound(dependencies, caller, params.pactId, body.roundDays, body.id),
  }),
  defineRoute({
    method: 'post',
    path: '/rounds/{roundId}/next',
    operationId: 'startNextRound',
    summary:
      'Start the next round with the length of this one (owner with Pro only); a resend returns it',
    access: 'onboarded',
    params: RoundParamsSchema,
    response: RoundSchema,
    handle: ({ dependencies, caller, params }) =>
      startNextRound(dependencies, caller, params.roundId),
  }),
];
