import type { PersistedClient } from '@tanstack/react-query-persist-client';

/**
 * Android's AsyncStorage cannot read a value above about 2 MB, and shares 6 MB with the check-in
 * queue and the moods.
 */
export const MAX_CACHE_LENGTH = 1_200_000;

/** Serializes the cache, leaving out the least recently updated queries that do not fit. */
export function serializeQueryCache(client: PersistedClient): string {
  const text = JSON.stringify(client);
  if (text.length <= MAX_CACHE_LENGTH) return text;

  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (queryLength > remainingLength) return false;
      remainingLength -= queryLength;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
