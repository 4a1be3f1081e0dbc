import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function fetchChatState(): Promise<Schemas['PetChatState']> {
  return callApi('get', '/me/pet/chat', {});
}

/** A repeat on the same date returns the first chat. */
export function startChat(body: Schemas['StartPetChatRequest']): Promise<Schemas['PetChat']> {
  return callApi('post', '/me/pet/chat', { body });
}

export function saveReplies({ id, replyIndexes }: Schemas['PetChat']): Promise<Schemas['PetChat']> {
  return callApi('put', '/me/pet/chats/{chatId}/replies', {
    path: { chatId: id },
    body: { replyIndexes },
  });
}

export function fetchThreadPage(cursor: string): Promise<Schemas['PetThreadPage']> {
  return callApi('get', '/me/pet/thread', { query: { cursor } });
}
