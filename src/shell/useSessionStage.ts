import { useEffect, useRef, useState } from 'react';

import { restoreSession, useSessionStore } from '@/features/session/model/sessionStore';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { persistQueryCache, type PersistedCache } from '@/shared/api/persistQueryCache';
import { showErrorToast } from '@/shared/ui/toast';

import { userStores } from './userStores';

export type SessionStage = 'starting' | 'signedOut' | 'onboarding' | 'ready';

async function loadUserData(userId: string): Promise<PersistedCache> {
  await Promise.all(userStores.map((store) => store.loadUser(userId)));
  return persistQueryCache(userId);
}

async function unloadUserData(cache: PersistedCache): Promise<void> {
  userStores.forEach((store) => store.unloadUser());
  await cache.eraseStoredCache();
}

/** Restores the session, and keeps the loaded user data in step with the signed-in account. */
export function useSessionStage(): SessionStage {
  const { secureStorage } = useAdapters();
  const { isRestored, session } = useSessionStore();
  const userId = session?.userId ?? null;
  const [loadedUserId, setLoadedUserId] = useState<string | null>();
  const lastLoadRef = useRef<Promise<PersistedCache | null>>(null);

  useEffect(() => {
    void restoreSession(secureStorage);
  }, [secureStorage]);

  useEffect(() => {
    if (!isRestored) return;
    // Each switch waits for the previous one, so two accounts' data never overlap.
    const previousLoad = lastLoadRef.current;
    async function switchUser(): Promise<PersistedCache | null> {
      const previousCache = await previousLoad;
      if (previousCache) await unloadUserData(previousCache);
      const cache = userId === null ? null : await loadUserData(userId);
      setLoadedUserId(userId);
      return cache;
    }
    lastLoadRef.current = switchUser().catch((error: unknown) => {
      showErrorToast(error);
      setLoadedUserId(null);
      return null;
    });
  }, [isRestored, userId]);

  // Android can recreate the UI in the same runtime, and the next mount starts saving again.
  useEffect(() => () => void lastLoadRef.current?.then((cache) => cache?.stopSaving()), []);

  if (loadedUserId === undefined) return 'starting';
  if (!session || loadedUserId !== userId) return 'signedOut';
  return session.isOnboarded ? 'ready' : 'onboarding';
}
