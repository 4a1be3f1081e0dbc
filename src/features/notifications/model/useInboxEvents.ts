import { homeQuery } from '@/features/pacts/model/pactQueries';
import { refreshQueries } from '@/shared/api/refreshQueries';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';
import { useSocketEvent } from '@/shared/api/socketEvents';

import { inboxQuery, updateCachedInbox, updateUnreadCount } from './inboxQuery';
import { addInboxItem } from './inboxUpdates';

/** Keeps the cached inbox and the bell's count current. */
export function useInboxEvents(): void {
  useSocketEvent('inbox:new', (item) => {
    updateCachedInbox((inbox) => addInboxItem(inbox, item));
    updateUnreadCount((unreadCount) => unreadCount + 1);
    restartActiveFetches(inboxQuery.queryKey);
    restartActiveFetches(homeQuery.queryKey);
  });
  useSocketEvent('pact:update', () => refreshQueries(inboxQuery.queryKey));
}
