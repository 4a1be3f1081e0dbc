import { useInfiniteQuery, useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { hasErrorCode } from '@/shared/api/ApiError';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';

import { saveReplies } from '../api/petChatApi';
import { applyStoredReplies, chatRepliesStore } from './chatReplies';
import { cacheChat, threadQuery, trimCachedThread } from './threadQuery';
import { buildThreadRows, type ThreadRow } from './threadRows';

type Chat = Schemas['PetChat'];

export type Thread = {
  query: UseInfiniteQueryResult;
  rows: ThreadRow[];
  latestChat: Chat | undefined;
};

function listChats(items: readonly Schemas['PetThreadItem'][]): Chat[] {
  return items.flatMap((item) => (item.type === 'chat' ? item.chat : []));
}

/** Sends `unsentChat`'s replies. After a failure they stay stored, and the next fetch resends them. */
function useReplySender(unsentChat: Chat | undefined, fetchedAt: number): void {
  const { mutate } = useMutation({
    mutationFn: saveReplies,
    meta: { showsOwnError: true },
    scope: { id: 'pet-chat-replies' },
    onSuccess: cacheChat,
    onError: (error) => {
      if (!hasErrorCode(error, 'chat_already_answered')) return;
      void queryClient.invalidateQueries({ queryKey: threadQuery.queryKey });
    },
  });
  useEffect(() => {
    if (unsentChat) mutate(unsentChat);
  }, [fetchedAt, mutate, unsentChat]);
}

/** The server's thread with this device's replies laid over it. */
export function useThread(): Thread {
  const query = useInfiniteQuery(threadQuery);
  const storedReplies = chatRepliesStore.useValue();
  const pages = query.data?.pages;

  const { rows, latestChat, unsentChat } = useMemo(() => {
    const serverItems = pages?.flatMap((page) => page.items) ?? [];
    const items = serverItems.map((item) =>
      item.type === 'chat' ? { ...item, chat: applyStoredReplies(item.chat, storedReplies) } : item,
    );
    const serverChats = listChats(serverItems);
    const chats = listChats(items);
    return {
      rows: buildThreadRows(items),
      latestChat: chats.at(0),
      unsentChat: chats.find((chat, index) => chat !== serverChats[index]),
    };
  }, [pages, storedReplies]);

  useReplySender(unsentChat, query.dataUpdatedAt);
  useEffect(() => trimCachedThread, []);

  return { query, rows, latestChat };
}
