import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export type Miss = Schemas['Miss'];

export async function fetchUnseenMisses(): Promise<Miss[]> {
  const { misses } = await callApi('get', '/me/misses', {});
  return misses;
}

export function markMissesSeen(misses: readonly Miss[]): Promise<void> {
  const body = { misses: misses.map(({ roundId, date }) => ({ roundId, date })) };
  return callApi('post', '/me/misses/seen', { body });
}
