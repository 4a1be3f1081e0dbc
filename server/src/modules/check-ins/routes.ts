import { defineRoute } from '../../http/route.js';
import { CheckInRequestSchema, CheckInSchema } from './schemas.js';
import { createCheckIn } from './service.js';

export const checkInRoutes = [
  defineRoute({
    method: 'post',
    path: '/checkins',
    operationId: 'createCheckIn',
    summary: 'Check in; a resend with the same id returns the first result',
    access: 'onboarded',
    body: CheckInRequestSchema,
    response: CheckInSchema,
    handle: ({ dependencies, caller, body }) => createCheckIn(dependencies, caller, body),
  }),
];
