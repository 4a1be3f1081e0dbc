import { definePage, defineRoute } from '../../http/route.js';
import { InviteParamsSchema } from '../invites/schemas.js';
import { renderReferralPage } from './page.js';
import {
  RedeemedReferralSchema,
  ReferralInviteSchema,
  ReferralRequestSchema,
  ReferralsSchema,
} from './schemas.js';
import { findInviter, getReferralInvite, getReferrals, redeemReferralCode } from './service.js';

export const referralRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/referrals',
    operationId: 'getReferrals',
    summary: "Get the caller's personal code and link, with the progress to the reward",
    access: 'onboarded',
    response: ReferralsSchema,
    handle: ({ dependencies, caller }) => getReferrals(dependencies, caller),
  }),
  defineRoute({
    method: 'get',
    path: '/referrals/{code}',
    operationId: 'getReferralInvite',
    summary: 'Get the inviter behind a personal code, and whether the caller can redeem it',
    access: 'session',
    rateLimit: 'inviteLookup',
    params: InviteParamsSchema,
    response: ReferralInviteSchema,
    handle: ({ dependencies, caller, params }) =>
      getReferralInvite(dependencies, caller.id, params.code),
  }),
  defineRoute({
    method: 'post',
    path: '/referrals',
    operationId: 'redeemReferralCode',
    summary: "Redeem a friend's personal code; a resend returns the first result",
    access: 'onboarded',
    rateLimit: 'inviteLookup',
    body: ReferralRequestSchema,
    response: RedeemedReferralSchema,
    handle: ({ dependencies, caller, body }) => redeemReferralCode(dependencies, caller, body.code),
  }),
  definePage({
    path: '/invite/{code}',
    operationId: 'getReferralPage',
    summary: 'The page behind a personal link, which opens the app',
    rateLimit: 'invitePageByIp',
    params: InviteParamsSchema,
    render: async ({ dependencies, params }) =>
      renderReferralPage(await findInviter(dependencies.pool, params.code)),
  }),
];
