import { createUserStore } from '@/shared/storage/createUserStore';

import type { Miss } from '../api/missesApi';

const MAX_SHOWN_KEY_COUNT = 500;

/**
 * The keys of the misses that this device has shown. They override the server's list, so a miss
 * does not return while the server has yet to record it as seen.
 */
export const shownMissStore = createUserStore<string[]>('shown-misses', []);

export function getMissKey({ roundId, date }: Pick<Miss, 'roundId' | 'date'>): string {
  return `${roundId}/${date}`;
}

export function omitMisses(misses: readonly Miss[], keys: readonly string[]): Miss[] {
  return misses.filter((miss) => !keys.includes(getMissKey(miss)));
}

export function recordShownMisses(misses: readonly Miss[]): Promise<void> {
  return shownMissStore.updateValue((keys) =>
    [...new Set([...keys, ...misses.map(getMissKey)])].slice(-MAX_SHOWN_KEY_COUNT),
  );
}
