import { useMoodEntry } from '@/features/mood/model/moodStore';
import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import type { Schemas } from '@/shared/api/types';

import { buildConversation, type Conversation } from './buildConversation';
import { getChatDate } from './threadRows';

export function useConversation(chat: Schemas['PetChat']): Conversation {
  const { ownerName, petName } = usePetIdentity();
  const moodEntry = useMoodEntry(getChatDate(chat));
  return buildConversation(chat, { name: ownerName, pet: petName }, moodEntry?.mood ?? null);
}
