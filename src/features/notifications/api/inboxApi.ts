import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function fetchInboxPage(cursor?: string): Promise<Schemas['InboxPage']> {
  return callApi('get', '/inbox', { query: { cursor } });
}

export function markItemRead(itemId: string): Promise<Schemas['UnreadCount']> {
  return callApi('post', '/inbox/{itemId}/read', { path: { itemId } });
}

/** Marks every item whose `createdAt` is at or before `upTo`. */
export function markItemsRead(upTo: string): Promise<Schemas['UnreadCount']> {
  return callApi('post', '/inbox/read', { body: { upTo } });
}
