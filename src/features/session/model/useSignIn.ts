import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Schemas } from '@/shared/api/types';

import { saveSession } from './sessionStore';
import { cacheCurrentUser } from './useCurrentUser';

/** Returns the function that starts a session from the server's sign-in response. */
export function useSignIn(): (response: Schemas['Session']) => Promise<void> {
  const { secureStorage } = useAdapters();
  return async ({ token, user }) => {
    cacheCurrentUser(user);
    const isOnboarded = user.displayName !== null && user.pet !== null;
    await saveSession(secureStorage, { token, userId: user.id, isOnboarded });
  };
}
