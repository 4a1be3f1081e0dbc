import { savePetChatReplies, startPetChat } from '../../../src/modules/pet-chats/service.js';
import type { Caller } from '../../../src/modules/users/caller.js';
import type { Demo } from '../demo.js';

interface ChatScript {
  dayOffset: number;
  /** One of the app's scripts. */
  scriptId: string;
  friendId?: string;
  replyIndexes: number[];
}

function scheduleChat(demo: Demo, user: Caller, script: ChatScript): void {
  const { dayOffset, replyIndexes, ...request } = script;
  demo.schedule(demo.getInstant(dayOffset, '20:15'), async () => {
    const chat = await startPetChat(demo.dependencies, user, request);
    await savePetChatReplies(demo.dependencies, user, { chatId: chat.id, replyIndexes });
  });
}

/** Mina and Joon have finished a few chats. Today's is still to come. */
export function addPetChats(demo: Demo): void {
  const { mina, joon } = demo.users;
  const minaScripts = [
    { dayOffset: -9, scriptId: 'hello', replyIndexes: [0, 1] },
    { dayOffset: -4, scriptId: 'missing-sock', replyIndexes: [1, 0] },
    { dayOffset: -2, scriptId: 'cheer-pocket', friendId: joon.id, replyIndexes: [0, 0] },
    { dayOffset: -1, scriptId: 'snail-race', replyIndexes: [0, 1] },
  ];
  for (const script of minaScripts) scheduleChat(demo, mina, script);
  scheduleChat(demo, joon, { dayOffset: -3, scriptId: 'hello', replyIndexes: [1, 0] });
  scheduleChat(demo, joon, { dayOffset: -1, scriptId: 'sunbeam', replyIndexes: [0, 0] });
}
