import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { getUserStorageKey } from '../storage/userStorageKeys';
import { queryClient } from './queryClient';
import { serializeQueryCache } from './serializeQueryCache';

/** Increment when a cached response changes shape. An older cache is discarded and fetched again. */
const CACHE_VERSION = '2';

function createOptions(userId: string, isErased = (): boolean => false): PersistQueryClientOptions {
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // A throttled write that is still pending must not create an erased key again.
      setItem: async (key, value) => {
        if (!isErased()) await AsyncStorage.setItem(key, value);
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

export async function restoreQueryCache(userId: string): Promise<void> {
  await persistQueryClientRestore(createOptions(userId)).catch((error: unknown) => {
    console.warn('Discarded an unreadable query cache.', error);
  });
}

export function saveQueryCache(userId: string): Promise<void> {
  return persistQueryClientSave(createOptions(userId));
}

/** Restores the cache of `userId` and keeps it saved. The returned function erases it. */
export async function persistQueryCache(userId: string): Promise<() => Promise<void>> {
  await restoreQueryCache(userId);
  let isErased = false;
  const options = createOptions(userId, () => isErased);
  const unsubscribe = persistQueryClientSubscribe(options);

  return async () => {
    isErased = true;
    queryClient.clear();
    unsubscribe();
    await options.persister.removeClient();
  };
}
