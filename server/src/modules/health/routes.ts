import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { getHealth } from './service.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Respond with 200 when the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: ({ dependencies }) => getHealth(dependencies),
  }),
];
