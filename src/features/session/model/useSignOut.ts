import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { showErrorToast } from '@/shared/ui/toast';

import { revokeSession } from '../api/sessionApi';
import { clearSession } from './sessionStore';

/** Returns the function that signs out at once, offline too, and asks the server to revoke the token. */
export function useSignOut(): () => void {
  const { secureStorage } = useAdapters();
  return () => {
    revokeSession().catch((error: unknown) => {
      console.warn('The server did not revoke the session, so it lasts until it expires.', error);
    });
    clearSession(secureStorage).catch(showErrorToast);
  };
}
