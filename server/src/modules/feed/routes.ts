import { PageQuerySchema } from '../../http/cursor.js';
import { defineRoute } from '../../http/route.js';
import { PactParamsSchema } from '../pacts/schemas.js';
import { FeedPageSchema } from './schemas.js';
import { getFeedPage } from './service.js';

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/pacts/{pactId}/feed',
    operationId: 'getFeedPage',
    summary: "Page through a pact's check-ins and their cheers, newest first",
    access: 'onboarded',
    params: PactParamsSchema,
    query: PageQuerySchema,
    response: FeedPageSchema,
    handle: ({ dependencies, caller, params, query }) =>
      getFeedPage(dependencies, caller, params.pactId, query.cursor),
  }),
];
