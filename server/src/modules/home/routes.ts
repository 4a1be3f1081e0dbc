import { defineRoute } from '../../http/route.js';
import { HomeSchema } from './schemas.js';
import { getHome } from './service.js';

export const homeRoutes = [
  defineRoute({
    method: 'get',
    path: '/home',
    operationId: 'getHome',
    summary: 'Get the streak, the pet, the current pacts and the join requests to answer',
    access: 'onboarded',
    response: HomeSchema,
    handle: ({ dependencies, caller }) => getHome(dependencies, caller),
  }),
];
