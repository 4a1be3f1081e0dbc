import { infiniteQueryOptions } from '@tanstack/react-query';

import { updateCachedPetSummary } from '@/features/pet/model/petQueries';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';

import { fetchChatState, fetchThreadPage, startChat } from '../api/petChatApi';
import { chooseScript } from './chooseScript';

/** Starting is idempotent, so the query's retries and its refetch at midnight can include it. */
async function fetchFirstPageWithTodaysChat(): Promise<Schemas['PetThreadPage']> {
  const state = await fetchChatState();
  const chat = state.chat ?? (await startChat(chooseScript(state)));
  updateCachedPetSummary((summary) => ({ ...summary, lastChatDate: chat.date }));
  // A concurrent start can commit between the server's reads of `state.chat` and `state.thread`.
  const isInThread = state.thread.items.some(
    (item) => item.type === 'chat' && item.chat.id === chat.id,
  );
  if (isInThread) return state.thread;
  return { ...state.thread, items: [{ type: 'chat', chat }, ...state.thread.items] };
}

export const threadQuery = infiniteQueryOptions({
  queryKey: ['pet', 'thread'],
  queryFn: ({ pageParam }) =>
    pageParam === null ? fetchFirstPageWithTodaysChat() : fetchThreadPage(pageParam),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  staleTime: 0,
});

export function cacheChat(chat: Schemas['PetChat']): void {
  queryClient.setQueryData(threadQuery.queryKey, (thread) => {
    if (!thread) return thread;
    const pages = thread.pages.map((page) => ({
      ...page,
      items: page.items.map((item) =>
        item.type === 'chat' && item.chat.id === chat.id ? { ...item, chat } : item,
      ),
    }));
    return { ...thread, pages };
  });
}

/** Keeps only the first page, which bounds the persisted size and the cost of the next refetch. */
export function trimCachedThread(): void {
  queryClient.setQueryData(
    threadQuery.queryKey,
    (thread) => thread && { pages: thread.pages.slice(0, 1), pageParams: [null] },
  );
}
