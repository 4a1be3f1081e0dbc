import { defineRoute } from '../../http/route.js';
import { NudgeRequestSchema, NudgeSchema } from './schemas.js';
import { createNudge } from './service.js';

export const nudgeRoutes = [
  defineRoute({
    method: 'post',
    path: '/nudges',
    operationId: 'createNudge',
    summary:
      'Nudge a friend whose window is open and unkept; a repeat for the same date returns the first nudge and sends nothing',
    access: 'onboarded',
    body: NudgeRequestSchema,
    response: NudgeSchema,
    handle: ({ dependencies, caller, body }) => createNudge(dependencies, caller, body),
  }),
];
