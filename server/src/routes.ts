import type { Route } from './http/route.js';
import { authRoutes } from './modules/auth/routes.js';
import { checkInRoutes } from './modules/check-ins/routes.js';
import { cheerRoutes } from './modules/cheers/routes.js';
import { feedRoutes } from './modules/feed/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { holidayRoutes } from './modules/holidays/routes.js';
import { homeRoutes } from './modules/home/routes.js';
import { inviteRoutes } from './modules/invites/routes.js';
import { legalRoutes } from './modules/legal/routes.js';
import { membershipRoutes } from './modules/memberships/routes.js';
import { pactRoutes } from './modules/pacts/routes.js';
import { recapRoutes } from './modules/recaps/routes.js';
import { roundRoutes } from './modules/rounds/routes.js';
import { userRoutes } from './modules/users/routes.js';

/** Every route of the API. The Express app and openapi.json are both built from this list. */
export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...homeRoutes,
  ...pactRoutes,
  ...inviteRoutes,
  ...membershipRoutes,
  ...roundRoutes,
  ...checkInRoutes,
  ...cheerRoutes,
  ...feedRoutes,
  ...recapRoutes,
  ...holidayRoutes,
  ...legalRoutes,
];
