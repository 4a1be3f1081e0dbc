import { defineRoute } from '../../http/route.js';
import { CheerRequestSchema, CheerSchema } from './schemas.js';
import { createCheer } from './service.js';

export const cheerRoutes = [
  defineRoute({
    method: 'post',
    path: '/cheers',
    operationId: 'createCheer',
    summary: "Cheer a friend's check-in or missed day; a resend returns the first result",
    access: 'onboarded',
    rateLimit: 'cheer',
    body: CheerRequestSchema,
    response: CheerSchema,
    handle: ({ dependencies, caller, body }) => createCheer(dependencies, caller, body),
  }),
];
