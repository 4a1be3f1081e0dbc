import { definePage, defineRoute } from '../../http/route.js';
import { renderInvitePage } from './page.js';
import { InviteParamsSchema, InviteSchema } from './schemas.js';
import { findInvitedPact, getInvite } from './service.js';

export const inviteRoutes = [
  defineRoute({
    method: 'get',
    path: '/invites/{code}',
    operationId: 'getInvite',
    summary: 'Get the terms behind an invite code',
    access: 'session',
    rateLimit: 'inviteLookup',
    params: InviteParamsSchema,
    response: InviteSchema,
    handle: ({ dependencies, caller, params }) => getInvite(dependencies, caller.id, params.code),
  }),
  definePage({
    path: '/join/{code}',
    operationId: 'getInvitePage',
    summary: 'The page behind an invite link, which opens the app',
    rateLimit: 'invitePageByIp',
    params: InviteParamsSchema,
    render: async ({ dependencies, params }) =>
      renderInvitePage(await findInvitedPact(dependencies.pool, params.code)),
  }),
];
