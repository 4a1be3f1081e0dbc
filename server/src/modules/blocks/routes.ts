import { defineRoute } from '../../http/route.js';
import { BlockListSchema, BlockParamsSchema } from './schemas.js';
import { blockUser, getBlockList, unblockUser } from './service.js';

export const blockRoutes = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlocks',
    summary: 'List the people whom the caller has blocked, newest first',
    access: 'onboarded',
    response: BlockListSchema,
    handle: ({ dependencies, caller }) => getBlockList(dependencies, caller),
  }),
  defineRoute({
    method: 'put',
    path: '/blocks/{userId}',
    operationId: 'blockUser',
    summary: 'Block a present, former or requesting member of a shared pact; both get pact:update',
    access: 'onboarded',
    rateLimit: 'block',
    params: BlockParamsSchema,
    handle: ({ dependencies, caller, params }) => blockUser(dependencies, caller, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/{userId}',
    operationId: 'unblockUser',
    summary: "Remove the caller's block; both get pact:update",
    access: 'onboarded',
    params: BlockParamsSchema,
    handle: ({ dependencies, caller, params }) => unblockUser(dependencies, caller, params.userId),
  }),
];
