import { defineRoute } from '../../http/route.js';
import { MissListSchema, SeenMissesRequestSchema } from './schemas.js';
import { listOwnUnseenMisses, markMissesSeen } from './service.js';

export const missRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/misses',
    operationId: 'listOwnUnseenMisses',
    summary: "List the caller's unseen misses of the last recentMissDays, newest first",
    access: 'onboarded',
    response: MissListSchema,
    handle: async ({ dependencies, caller }) => ({
      misses: await listOwnUnseenMisses(dependencies, caller),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/misses/seen',
    operationId: 'markMissesSeen',
    summary: 'Mark misses as seen',
    access: 'onboarded',
    body: SeenMissesRequestSchema,
    handle: ({ dependencies, caller, body }) => markMissesSeen(dependencies, caller, body.misses),
  }),
];
