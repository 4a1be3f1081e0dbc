import type { Route } from './http/route.js';
import { accountExportRoutes } from './modules/account-export/routes.js';
import { appLinkRoutes } from './modules/app-links/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { blockRoutes } from './modules/blocks/routes.js';
import { calendarRoutes } from './modules/calendar/routes.js';
import { challengeRoutes } from './modules/challenges/routes.js';
import { checkInRoutes } from './modules/check-ins/routes.js';
import { cheerRoutes } from './modules/cheers/routes.js';
import { dayOffRoutes } from './modules/days-off/routes.js';
import { feedRoutes } from './modules/feed/routes.js';
import { giftRoutes } from './modules/gifts/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { helpRoutes } from './modules/help/routes.js';
import { holidayRoutes } from './modules/holidays/routes.js';
import { homeRoutes } from './modules/home/routes.js';
import { inboxRoutes } from './modules/inbox/routes.js';
import { insightRoutes } from './modules/insights/routes.js';
import { inviteRoutes } from './modules/invites/routes.js';
import { legalRoutes } from './modules/legal/routes.js';
import { managementRoutes } from './modules/management/routes.js';
import { mealRoutes } from './modules/meals/routes.js';
import { membershipRoutes } from './modules/memberships/routes.js';
import { missRoutes } from './modules/misses/routes.js';
import { nudgeRoutes } from './modules/nudges/routes.js';
import { pactRoutes } from './modules/pacts/routes.js';
import { petChatRoutes } from './modules/pet-chats/routes.js';
import { petRoutes } from './modules/pets/routes.js';
import { photoRoutes } from './modules/photos/routes.js';
import { postcardRoutes } from './modules/postcards/routes.js';
import { purchaseRoutes } from './modules/purchases/routes.js';
import { recapRoutes } from './modules/recaps/routes.js';
import { referralRoutes } from './modules/referrals/routes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { roundRoutes } from './modules/rounds/routes.js';
import { treatRoutes } from './modules/treats/routes.js';
import { usageStatsRoutes } from './modules/usage-stats/routes.js';
import { userRoutes } from './modules/users/routes.js';

/** Every route of the API. The Express app and openapi.json are both built from this list. */
export const routes: Route[] = [
  // Express tries the routes in order, so the busiest come first.
  ...checkInRoutes,
  ...homeRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...pactRoutes,
  ...inviteRoutes,
  ...membershipRoutes,
  ...roundRoutes,
  ...cheerRoutes,
  ...feedRoutes,
  ...recapRoutes,
  ...photoRoutes,
  ...helpRoutes,
  ...challengeRoutes,
  ...dayOffRoutes,
  ...nudgeRoutes,
  ...missRoutes,
  ...mealRoutes,
  ...treatRoutes,
  ...managementRoutes,
  ...petRoutes,
  ...giftRoutes,
  ...postcardRoutes,
  ...petChatRoutes,
  ...calendarRoutes,
  ...insightRoutes,
  ...purchaseRoutes,
  ...referralRoutes,
  ...inboxRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...accountExportRoutes,
  ...usageStatsRoutes,
  ...holidayRoutes,
  ...legalRoutes,
  ...appLinkRoutes,
];
