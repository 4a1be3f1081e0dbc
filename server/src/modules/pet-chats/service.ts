import { runTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { getLaterDate, getLocalDate } from '../../domain/dates.js';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { getStreak } from '../streaks/service.js';
import { getPetTraits } from '../traits/queries.js';
import type { Caller } from '../users/caller.js';
import { listChatEvents } from './events.js';
import { getLatestChat, insertChat, listChats, lockChat, updateReplies } from './queries.js';
import type { PetChat, PetChatState, StartPetChatRequest } from './schemas.js';
import { getThreadPage } from './thread.js';

export async function getPetChatState(
  dependencies: Dependencies,
  caller: Caller,
): Promise<PetChatState> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const [recentChats, { personality }, streak, events, thread] = await Promise.all([
    listChats(pool, caller.id, undefined, LIMITS.recentScriptCount),
    getPetTraits(pool, caller.id),
    getStreak(pool, caller.id, now),
    listChatEvents(dependencies, caller),
    getThreadPage(dependencies, caller),
  ]);
  const [latestChat] = recentChats;
  const date = getLaterDate(getLocalDate(now, caller.timeZone), latestChat?.date ?? null);
  const chat = latestChat?.date === date ? latestChat : null;
  const recentScriptIds = recentChats.map(({ scriptId }) => scriptId);
  return { date, chat, personality, streakCount: streak.count, events, recentScriptIds, thread };
}

/** The date only moves forward, so after a move west this returns the chat of the later date. */
export async function startPetChat(
  { pool, clock }: Dependencies,
  caller: Caller,
  request: StartPetChatRequest,
): Promise<PetChat> {
  const now = clock.now();
  await insertChat(pool, caller.id, { ...request, date: getLocalDate(now, caller.timeZone) }, now);
  return getLatestChat(pool, caller.id);
}

/** A chosen reply is final. A shorter list, such as a delayed request's, changes nothing. */
export function savePetChatReplies(
  { pool }: Dependencies,
  caller: Caller,
  { chatId, replyIndexes }: { chatId: string; replyIndexes: number[] },
): Promise<PetChat> {
  return runTransaction(pool, async (transaction) => {
    const chat = await lockChat(transaction, caller.id, chatId);
    if (!chat) throw new ApiError('not_found', 'chatId: matches no chat of the caller');
    if (chat.replyIndexes.some((stored, turn) => stored !== (replyIndexes[turn] ?? stored))) {
      const message = 'replyIndexes: must start with the stored replies';
      throw new ApiError('chat_already_answered', message, { field: 'replyIndexes' });
    }
    if (replyIndexes.length <= chat.replyIndexes.length) return chat;
    await updateReplies(transaction, chatId, replyIndexes);
    return { ...chat, replyIndexes };
  });
}
