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

/** Increment when a cached response changes shape. An older cache is discarded and fetched again. */
const CACHE_VERSION = '1';

/** Queries older than this are not saved, which bounds the size of the cache. */
const MAX_QUERY_AGE_MS = 60 * 24 * 60 * 60 * 1000;

function createOptions(userId: string): PersistQueryClientOptions {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getUserStorageKey(userId, 'query-cache'),
    throttleTime: 250,
  });
  return {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which is every query when offline.
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && Date.now() - state.dataUpdatedAt < MAX_QUERY_AGE_MS,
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
  const options = createOptions(userId);
  const unsubscribe = persistQueryClientSubscribe(options);

  return async () => {
    // Clearing first makes a throttled write that is still pending save an empty cache.
    queryClient.clear();
    unsubscribe();
    await options.persister.removeClient();
  };
}
