import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { getUserStorageKey } from '../storage/userStorageKeys';
import { queryClient } from './queryClient';
import { serializeQueryCache } from './serializeQueryCache';
import { isDispatchingSocketEvent } from './socketEvents';

/** Increment when a cached response changes shape. An older cache is discarded and fetched again. */
const CACHE_VERSION = '2';

function createOptions(
  userId: string,
  isStopped = (): boolean => false,
): PersistQueryClientOptions {
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // A throttled write that is still pending must not create an erased key again.
      setItem: async (key, value) => {
        if (!isStopped()) await AsyncStorage.setItem(key, value);
      },
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
    key: getUserStorageKey(userId, 'query-cache'),
    throttleTime: 250,
    serialize: serializeQueryCache,
  });
  return {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: ({ state, meta }) => !meta?.isMemoryOnly && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

let isUnconfirmed = false;

/** True from the restoring of saved responses until a request succeeds. */
export function isCacheUnconfirmed(): boolean {
  return isUnconfirmed;
}

/** Empties the cache in memory, and with it the saved copy. Device-only data is not in it. */
export function discardQueryCache(): void {
  isUnconfirmed = false;
  queryClient.clear();
}

export async function restoreQueryCache(userId: string): Promise<void> {
  const getQueryCount = (): number => queryClient.getQueryCache().getAll().length;
  const previousCount = getQueryCount();
  try {
    await persistQueryClientRestore(createOptions(userId));
    isUnconfirmed = getQueryCount() > previousCount;
  } catch (error) {
    console.warn('Discarded an unreadable query cache.', error);
    discardQueryCache();
  }
}

export function saveQueryCache(userId: string): Promise<void> {
  return persistQueryClientSave(createOptions(userId));
}

/**
 * A save serializes the whole cache. The writes of socket events come in bursts and are refetched
 * on the next connection, so they wait for the next save.
 */
function requiresSave(event: QueryCacheNotifyEvent): boolean {
  if (isDispatchingSocketEvent()) return false;
  if (event.type !== 'updated') return event.type === 'removed';
  return event.action.type === 'success' || event.action.type === 'setState';
}

function isResponse(event: QueryCacheNotifyEvent): boolean {
  if (event.type !== 'updated' || event.action.type !== 'success') return false;
  return !event.action.manual && !event.query.meta?.isMemoryOnly;
}

export type PersistedCache = { stopSaving: () => void; eraseStoredCache: () => Promise<void> };

/** Restores the cache of `userId` and keeps it saved. */
export async function persistQueryCache(userId: string): Promise<PersistedCache> {
  await restoreQueryCache(userId);
  let isStopped = false;
  const options = createOptions(userId, () => isStopped);

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (isResponse(event)) isUnconfirmed = false;
    if (requiresSave(event)) void persistQueryClientSave(options);
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused) void persistQueryClientSave(options);
  });

  function stopSaving(): void {
    isStopped = true;
    unsubscribeFromCache();
    unsubscribeFromFocus();
  }

  async function eraseStoredCache(): Promise<void> {
    stopSaving();
    discardQueryCache();
    await options.persister.removeClient();
  }

  return { stopSaving, eraseStoredCache };
}
