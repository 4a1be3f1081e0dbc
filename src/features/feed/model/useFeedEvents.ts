import { useAcceptedUndos } from '@/features/check-ins/model/undoEvents';
import { useSocketEvent } from '@/shared/api/socketEvents';

import { cacheCheer, cacheFeedItem, evictFeedItem } from './feedQuery';

/** Writes live check-ins, undos and cheers into the cached feeds. */
export function useFeedEvents(): void {
  useSocketEvent('checkin:new', cacheFeedItem);
  useAcceptedUndos(evictFeedItem);
  useSocketEvent('cheer:new', cacheCheer);
}
