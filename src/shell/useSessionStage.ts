import { useEffect, useRef, useState } from 'react';

import { restoreSession, useSessionStore } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { persistQueryCache } from '@/shared/api/persistQueryCache';
import { showErrorToast } from '@/shared/ui/toast';

import { userStores } from './userStores';

export type SessionStage = 'starting' | 'signedOut' | 'onboarding' | 'ready';

type UnloadUser = () => Promise<void>;

/** Loads the cache and the device data of `userId`. The returned function unloads them. */
async function loadUserData(userId: string): Promise<UnloadUser> {
  await Promise.all(userStores.map((store) => store.loadUser(userId)));
  const eraseQueryCache = await persistQueryCache(userId);
  return async () => {
    userStores.forEach((store) => store.unloadUser());
    await eraseQueryCache();
  };
}

/** Restores the session, and keeps the loaded user data in step with the signed-in account. */
export function useSessionStage(): SessionStage {
  const { secureStorage } = useAdapters();
  const { isRestored, session } = useSessionStore();
  const userId = session?.userId ?? null;
  const [loadedUserId, setLoadedUserId] = useState<string | null>();
  const lastLoadRef = useRef<Promise<UnloadUser | null>>(null);

  useEffect(() => {
    void restoreSession(secureStorage);
  }, [secureStorage]);

  useEffect(() => {
    if (!isRestored) return;
    // Each switch waits for the previous one, so two accounts' data never overlap.
    const previousLoad = lastLoadRef.current;
    async function switchUser(): Promise<UnloadUser | null> {
      const unloadPreviousUser = await previousLoad;
      await unloadPreviousUser?.();
      const unloadUser = userId === null ? null : await loadUserData(userId);
      setLoadedUserId(userId);
      return unloadUser;
    }
    lastLoadRef.current = switchUser().catch((error: unknown) => {
      showErrorToast(error);
      setLoadedUserId(null);
      return null;
    });
  }, [isRestored, userId]);

  if (loadedUserId === undefined) return 'starting';
  if (!session || loadedUserId !== userId) return 'signedOut';
  return session.isOnboarded ? 'ready' : 'onboarding';
}
