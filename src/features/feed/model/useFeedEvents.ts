import { useSocketEvent } from '@/shared/api/socketEvents';

import { cacheCheer, cacheFeedItem } from './feedQuery';

/** Writes live check-ins and cheers into the cached feeds. */
export function useFeedEvents(): void {
  useSocketEvent('checkin:new', cacheFeedItem);
  useSocketEvent('cheer:new', cacheCheer);
}
