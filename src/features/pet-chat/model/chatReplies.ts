import type { Schemas } from '@/shared/api/types';
import { createUserStore } from '@/shared/storage/createUserStore';

type Chat = Schemas['PetChat'];
type StoredReplies = Pick<Chat, 'id' | 'replyIndexes'>;

const STORED_CHAT_COUNT = 7;

/** The replies chosen on this device, which show before the server has them. Oldest first. */
export const chatRepliesStore = createUserStore<StoredReplies[]>('pet-chat-replies', []);

export function storeReplies({ id, replyIndexes }: StoredReplies): Promise<void> {
  return chatRepliesStore.updateValue((entries) =>
    [...entries.filter((entry) => entry.id !== id), { id, replyIndexes }].slice(-STORED_CHAT_COUNT),
  );
}

/** Returns `chat` itself unless the stored replies extend the server's, which are final. */
export function applyStoredReplies(chat: Chat, entries: readonly StoredReplies[]): Chat {
  const replyIndexes = entries.find(({ id }) => id === chat.id)?.replyIndexes ?? [];
  const isExtension =
    replyIndexes.length > chat.replyIndexes.length &&
    chat.replyIndexes.every((replyIndex, turnIndex) => replyIndex === replyIndexes[turnIndex]);
  return isExtension ? { ...chat, replyIndexes } : chat;
}
