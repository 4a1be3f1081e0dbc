import { PageQuerySchema } from '../../http/cursor.js';
import { defineRoute } from '../../http/route.js';
import {
  PetChatParamsSchema,
  PetChatRepliesRequestSchema,
  PetChatSchema,
  PetChatStateSchema,
  PetThreadPageSchema,
  StartPetChatRequestSchema,
} from './schemas.js';
import { getPetChatState, savePetChatReplies, startPetChat } from './service.js';
import { getThreadPage } from './thread.js';

export const petChatRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/pet/chat',
    operationId: 'getPetChatState',
    summary: "Get today's chat, what a script can be keyed to, and the thread's first page",
    access: 'onboarded',
    response: PetChatStateSchema,
    handle: ({ dependencies, caller }) => getPetChatState(dependencies, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/me/pet/chat',
    operationId: 'startPetChat',
    summary: "Start the local date's chat; until a later date, a repeat returns the first chat",
    access: 'onboarded',
    body: StartPetChatRequestSchema,
    response: PetChatSchema,
    handle: ({ dependencies, caller, body }) => startPetChat(dependencies, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/pet/chats/{chatId}/replies',
    operationId: 'savePetChatReplies',
    summary: 'Extend the chosen replies, which are final; a resend changes nothing',
    access: 'onboarded',
    params: PetChatParamsSchema,
    body: PetChatRepliesRequestSchema,
    response: PetChatSchema,
    handle: ({ dependencies, caller, params, body }) =>
      savePetChatReplies(dependencies, caller, { ...params, ...body }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/pet/thread',
    operationId: 'getPetThreadPage',
    summary: 'Page through the chats and the arrived postcards, newest first',
    access: 'onboarded',
    query: PageQuerySchema,
    response: PetThreadPageSchema,
    handle: ({ dependencies, caller, query }) => getThreadPage(dependencies, caller, query.cursor),
  }),
];
