import { queryOptions } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';

import { fetchUnseenMisses, type Miss } from '../api/missesApi';

export const unseenMissesQuery = queryOptions({
  queryKey: ['misses', 'unseen'],
  queryFn: fetchUnseenMisses,
});

/**
 * The misses that this device has shown. They lie in the persisted cache beside the server's list
 * and override it, so a miss does not return while the server has yet to record it as seen.
 */
const SHOWN_KEYS_QUERY_KEY = ['misses', 'shown'];

const MAX_SHOWN_KEY_COUNT = 500;

export function getMissKey({ roundId, date }: Miss): string {
  return `${roundId}/${date}`;
}

export function getShownMissKeys(): string[] {
  return queryClient.getQueryData<string[]>(SHOWN_KEYS_QUERY_KEY) ?? [];
}

export function recordShownMisses(misses: readonly Miss[]): void {
  const keys = new Set([...getShownMissKeys(), ...misses.map(getMissKey)]);
  queryClient.setQueryData(SHOWN_KEYS_QUERY_KEY, [...keys].slice(-MAX_SHOWN_KEY_COUNT));
}
