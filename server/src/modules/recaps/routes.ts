import { defineRoute } from '../../http/route.js';
import { RoundParamsSchema } from '../rounds/schemas.js';
import { RecapSchema } from './schemas.js';
import { getRecap } from './service.js';

export const recapRoutes = [
  defineRoute({
    method: 'get',
    path: '/rounds/{roundId}/recap',
    operationId: 'getRecap',
    summary: 'Get the standings and treaters, which are provisional while the round is active',
    access: 'onboarded',
    params: RoundParamsSchema,
    response: RecapSchema,
    handle: ({ dependencies, caller, params }) => getRecap(dependencies, caller, params.roundId),
  }),
];
