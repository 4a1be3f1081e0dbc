import { defineRoute } from '../../http/route.js';
import {
  CheckInParamsSchema,
  CheckInRequestSchema,
  CheckInSchema,
  UndoQuerySchema,
} from './schemas.js';
import { createCheckIn } from './service.js';
import { undoCheckIn } from './undo.js';

export const checkInRoutes = [
  defineRoute({
    method: 'post',
    path: '/checkins',
    operationId: 'createCheckIn',
    summary:
      'Check in; a resend with the same id returns the first result, or check_in_undone after an undo',
    access: 'onboarded',
    body: CheckInRequestSchema,
    response: CheckInSchema,
    handle: ({ dependencies, caller, body }) => createCheckIn(dependencies, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/checkins/{checkInId}',
    operationId: 'undoCheckIn',
    summary:
      "Take back the caller's unchallenged check-in inside its window; succeeds on a repeat and for an id that has not arrived, and a redo needs a new id",
    access: 'onboarded',
    rateLimit: 'undo',
    params: CheckInParamsSchema,
    query: UndoQuerySchema,
    handle: ({ dependencies, caller, params, query }) =>
      undoCheckIn(dependencies, caller, { ...params, ...query }),
  }),
];
