import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';

import { saveQueryCache } from '@/shared/api/persistQueryCache';
import { queryClient } from '@/shared/api/queryClient';
import { getUserStorageKey } from '@/shared/storage/userStorageKeys';

export const QUERY_CACHE_KEY = getUserStorageKey('user-1', 'query-cache');

/** Leaves `entries` on disk only, as an earlier launch does. Call before `renderApp`. */
export async function storeQueryCache(...entries: [QueryKey, unknown][]): Promise<void> {
  for (const [queryKey, data] of entries) queryClient.setQueryData(queryKey, data);
  await saveQueryCache('user-1');
  queryClient.clear();
}

export async function readStoredQueryCache(): Promise<string> {
  return (await AsyncStorage.getItem(QUERY_CACHE_KEY)) ?? '';
}
