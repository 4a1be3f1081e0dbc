import { create } from 'zustand';

import type { SecureStorage } from '@/shared/adapters/SecureStorage';
import { describeErrorCode } from '@/shared/api/getErrorMessage';
import { setAuthorization } from '@/shared/api/httpClient';
import { showErrorToast, showToast } from '@/shared/ui/toast';

const SESSION_KEY = 'pawpact.session';

export type Session = { token: string; userId: string; isOnboarded: boolean };

type SessionState = {
  /** False until the stored session has been read. */
  isRestored: boolean;
  session: Session | null;
};

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));

export function useUserId(): string | null {
  return useSessionStore((state) => state.session?.userId ?? null);
}

function activateSession(storage: SecureStorage, session: Session | null): void {
  setAuthorization(
    session && {
      token: session.token,
      onUnauthorized: () => {
        showToast(describeErrorCode('unauthorized'), 'error');
        clearSession(storage).catch(showErrorToast);
      },
    },
  );
  useSessionStore.setState({ isRestored: true, session });
}

export async function restoreSession(storage: SecureStorage): Promise<void> {
  try {
    const text = await storage.getItem(SESSION_KEY);
    activateSession(storage, text === null ? null : (JSON.parse(text) as Session));
  } catch (error) {
    // Android cannot decrypt a value that was restored from another device's backup.
    console.warn('The stored session is unreadable, so the user signs in again.', error);
    activateSession(storage, null);
  }
}

export async function saveSession(storage: SecureStorage, session: Session): Promise<void> {
  await storage.setItem(SESSION_KEY, JSON.stringify(session));
  activateSession(storage, session);
}

export async function clearSession(storage: SecureStorage): Promise<void> {
  activateSession(storage, null);
  await storage.removeItem(SESSION_KEY);
}

export async function completeOnboarding(storage: SecureStorage): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) await saveSession(storage, { ...session, isOnboarded: true });
}
