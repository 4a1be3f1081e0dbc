// The server stores only a script id and the chosen indexes, and the thread renders every past chat
// from them. Once released, a script keeps its id and the order of its turns and choices; only its
// wording may change. To retire one, remove it from SCRIPT_IDS_BY_TOPIC and keep its lines.
import type { Schemas } from '@/shared/api/types';
import type { Personality } from '@/shared/art/pet/types';
import { petChatScripts } from '@/shared/i18n/en/petChatScripts';
import { t } from '@/shared/i18n/i18n';

export type ScriptId = keyof typeof petChatScripts;

export type Choice = { reply: string; response: string };

/** The turns are the same whichever replies are chosen, so the stored path cannot reveal a mood. */
export type Turn = { prompt: string; choices: Choice[] } | { moodPrompt: string };

type Script = { openings: Record<Personality, string>; turns: Turn[] };

/** A personality's topic is its favourite small talk, which needs no event. */
export type Topic = Schemas['ChatEventType'] | 'first_chat' | 'streak' | 'mood' | Personality;

export const SCRIPT_IDS_BY_TOPIC: Record<Topic, readonly ScriptId[]> = {
  first_chat: ['hello'],
  miss: ['miss-puddle', 'miss-eraser', 'miss-fence'],
  streak: ['streak-counting', 'streak-speech'],
  recap: ['recap-credits', 'recap-suitcase'],
  cheer: ['cheer-rival', 'cheer-pocket', 'cheer-geese'],
  new_pact: ['new-pact-mascot', 'new-pact-plan'],
  kept_day: ['kept-seal', 'kept-brag', 'kept-future', 'kept-seed'],
  mood: ['mood-weather', 'mood-doctor', 'mood-jar', 'mood-breath', 'mood-interview'],
  energetic: ['zoomies', 'snail-race', 'big-stick', 'theme-song'],
  gentle: ['sunbeam', 'dream', 'compliment', 'ladybird'],
  curious: ['missing-sock', 'moon', 'human-things', 'other-way'],
  disciplined: ['timetable', 'treasure-pile', 'water-break', 'new-trick'],
};

export type ChatNames = { name: string; pet: string };

function isScriptId(id: string): id is ScriptId {
  return Object.keys(petChatScripts).includes(id);
}

/** The chat's lines with its values filled in. Null for a script of a later release. */
export function getScript(chat: Schemas['PetChat'], names: ChatNames): Script | null {
  if (!isScriptId(chat.scriptId)) return null;
  return t(`petChatScripts.${chat.scriptId}`, {
    returnObjects: true,
    ...names,
    friend: chat.friend?.displayName ?? t('petChat.unknownFriend'),
    pact: chat.pact?.title ?? t('petChat.unknownPact'),
    streak: chat.count,
  });
}
