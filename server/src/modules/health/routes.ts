import { z } from 'zod';
import { execute } from '../../db/queries.js';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Respond with 200 when the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle({ dependencies }) {
      await execute(dependencies.pool, 'SELECT 1');
      return { status: 'ok' as const };
    },
  }),
];
