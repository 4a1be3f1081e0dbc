import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';

import { selectLine } from '@/features/pet/model/selectLine';
import type { Schemas } from '@/shared/api/types';
import type { Mood } from '@/shared/art/moodColors';
import { t } from '@/shared/i18n/i18n';

import { getScript, type ChatNames, type Choice, type Turn } from './scripts';

export type Message = { side: 'incoming' | 'outgoing'; text: string };

/** `openTurn` waits for a reply, and is null once the conversation has ended. */
export type Conversation = { messages: Message[]; openTurn: Turn | null };

function getMoodChoice(mood: Mood | null): Choice {
  if (mood === null)
    return { reply: t('petChat.mood.skip'), response: t('petChat.mood.skipResponse') };
  return {
    reply: t(`petChat.mood.replies.${mood}`),
    response: t(`petChat.mood.responses.${mood}`),
  };
}

/** `mood` is the device's entry for the chat's date. It changes two lines, and never the path. */
export function buildConversation(
  chat: Schemas['PetChat'],
  names: ChatNames,
  mood: Mood | null,
): Conversation {
  const script = getScript(chat, names);
  if (!script)
    return { messages: [{ side: 'incoming', text: t('petChat.unknownScript') }], openTurn: null };

  const messages: Message[] = [{ side: 'incoming', text: script.openings[chat.personality] }];
  for (const [turnIndex, turn] of script.turns.entries()) {
    const isMoodTurn = 'moodPrompt' in turn;
    messages.push({ side: 'incoming', text: isMoodTurn ? turn.moodPrompt : turn.prompt });
    const replyIndex = chat.replyIndexes[turnIndex];
    if (replyIndex === undefined) return { messages, openTurn: turn };

    // A later release can append a choice that this one lacks.
    const choice = isMoodTurn ? getMoodChoice(mood) : turn.choices[replyIndex];
    if (choice) {
      messages.push(
        { side: 'outgoing', text: choice.reply },
        { side: 'incoming', text: choice.response },
      );
    }
  }

  const farewells = t(`petChat.farewells.${chat.personality}`, { returnObjects: true, ...names });
  messages.push({
    side: 'incoming',
    text: selectLine(farewells, getDayOfYear(parseISO(chat.date))),
  });
  return { messages, openTurn: null };
}

/** Groups consecutive messages of one side. */
export function groupRuns(
  messages: readonly Message[],
): { side: Message['side']; texts: string[] }[] {
  const runs: ReturnType<typeof groupRuns> = [];
  for (const { side, text } of messages) {
    const lastRun = runs.at(-1);
    if (lastRun?.side === side) lastRun.texts.push(text);
    else runs.push({ side, texts: [text] });
  }
  return runs;
}
