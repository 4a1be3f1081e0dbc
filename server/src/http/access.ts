import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { SessionAccount } from '../modules/sessions/queries.js';
import { authenticateSession } from '../modules/sessions/service.js';
import { requireOnboarding, type Caller } from '../modules/users/caller.js';

/** What a handler receives as `caller` at each access level. */
export interface CallerByAccess {
  public: null;
  /** Signed in, possibly without a display name or a pet. */
  session: SessionAccount;
  onboarded: Caller;
}

export type Access = keyof CallerByAccess;

const AUTHENTICATORS: {
  [Level in Access]: (dependencies: Dependencies, token: string) => Promise<CallerByAccess[Level]>;
} = {
  public: () => Promise.resolve(null),
  session: (dependencies, token) => authenticateSession(dependencies, token),
  onboarded: async (dependencies, token) =>
    requireOnboarding(await authenticateSession(dependencies, token)),
};

export function authenticateCaller<Level extends Access>(
  dependencies: Dependencies,
  access: Level,
  request: Request,
): Promise<CallerByAccess[Level]> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
  return AUTHENTICATORS[access](dependencies, token);
}
