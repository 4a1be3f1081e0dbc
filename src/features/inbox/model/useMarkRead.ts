import { useMutation } from '@tanstack/react-query';

import { markItemRead, markItemsRead } from '@/features/notifications/api/inboxApi';
import {
  inboxQuery,
  updateCachedInbox,
  updateUnreadCount,
} from '@/features/notifications/model/inboxQuery';
import {
  getInboxItems,
  setReadState,
  type InboxItem,
} from '@/features/notifications/model/inboxUpdates';
import { queryClient } from '@/shared/api/queryClient';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';
import type { Schemas } from '@/shared/api/types';

type ReadRequest = {
  /** The cached items that become read. */
  itemIds: string[];
  /** How far the bell's count drops. It can include items on pages that are not loaded. */
  readCount: number;
  send: () => Promise<Schemas['UnreadCount']>;
};

function useReadMutation(showsOwnError: boolean): (request: ReadRequest) => void {
  return useMutation({
    mutationFn: ({ send }: ReadRequest) => send(),
    meta: { showsOwnError },
    onMutate: ({ itemIds, readCount }) => {
      updateCachedInbox((inbox) => setReadState(inbox, itemIds, true));
      updateUnreadCount((unreadCount) => unreadCount - readCount);
    },
    onError: (_error, { itemIds, readCount }) => {
      updateCachedInbox((inbox) => setReadState(inbox, itemIds, false));
      updateUnreadCount((unreadCount) => unreadCount + readCount);
    },
    onSuccess: ({ unreadCount }, { itemIds }) => {
      // A page that loaded during the request has overwritten the optimistic update.
      updateCachedInbox((inbox) => setReadState(inbox, itemIds, true));
      updateUnreadCount(() => unreadCount);
      restartActiveFetches(inboxQuery.queryKey);
    },
  }).mutate;
}

/** A failure restores the unread mark without a toast, which would cover the opened subject. */
export function useMarkItemRead(): (item: InboxItem) => void {
  const mutate = useReadMutation(true);
  return ({ id, isRead }) => {
    if (!isRead) mutate({ itemIds: [id], readCount: 1, send: () => markItemRead(id) });
  };
}

export function useMarkAllRead(unreadCount: number): () => void {
  const mutate = useReadMutation(false);
  return () => {
    const inbox = queryClient.getQueryData(inboxQuery.queryKey);
    const items = inbox ? getInboxItems(inbox) : [];
    const [newestItem] = items;
    if (!newestItem) return;
    mutate({
      itemIds: items.filter(({ isRead }) => !isRead).map(({ id }) => id),
      readCount: unreadCount,
      send: () => markItemsRead(newestItem.createdAt),
    });
  };
}
