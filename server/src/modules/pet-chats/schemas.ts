import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { createNullableSchema, DateSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { PactSummarySchema } from '../pacts/summary.js';
import { PostcardSchema } from '../postcards/schemas.js';
import { PersonalitySchema } from '../traits/schemas.js';
import { PersonSchema } from '../users/schemas.js';

const MAX_COUNT = 100_000;

export const PetChatParamsSchema = z.object({ chatId: IdSchema });

export const PetChatSchema = z
  .object({
    id: IdSchema,
    date: DateSchema,
    scriptId: z.string(),
    personality: PersonalitySchema.meta({ description: "The pet's when the chat started." }),
    friend: createNullableSchema(PersonSchema).meta({
      description: 'Also null once they are deleted or hidden, so a line needs a fallback.',
    }),
    pact: createNullableSchema(PactSummarySchema).meta({ description: 'Also null once deleted.' }),
    count: z.int().nullable(),
    replyIndexes: z.array(z.int()).meta({ description: 'The choice at each turn so far.' }),
    createdAt: InstantSchema,
  })
  .meta({
    id: 'PetChat',
    description: 'The app owns the scripts. friend, pact and count are the values in the lines.',
  });
export type PetChat = z.infer<typeof PetChatSchema>;

export const StartPetChatRequestSchema = z
  .strictObject({
    scriptId: z.string().regex(/^[\w.-]{1,64}$/, 'must be 1 to 64 letters, digits, _, . or -'),
    friendId: IdSchema.nullish().meta({
      description: 'Stored as null unless they have shared a pact with the caller.',
    }),
    pactId: IdSchema.nullish().meta({
      description: 'Stored as null unless the caller is or was a member.',
    }),
    count: z.int().min(0).max(MAX_COUNT).nullish().meta({ description: 'Such as the streak.' }),
  })
  .meta({ id: 'StartPetChatRequest' });
export type StartPetChatRequest = z.infer<typeof StartPetChatRequestSchema>;

export const PetChatRepliesRequestSchema = z
  .strictObject({
    replyIndexes: z.array(z.int().min(0).lt(LIMITS.maxChatChoices)).max(LIMITS.maxChatTurns).meta({
      description:
        'Every choice so far, from the first turn. A mood stays on the device: a turn that asks for it must not send the answer.',
    }),
  })
  .meta({ id: 'PetChatRepliesRequest' });

const ThreadItemSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('chat'), chat: PetChatSchema }),
    z.object({ type: z.literal('postcard'), postcard: PostcardSchema }),
  ])
  .meta({ id: 'PetThreadItem' });

export const PetThreadPageSchema = z
  .object({
    items: z.array(ThreadItemSchema).meta({ description: 'Newest first.' }),
    nextCursor: z.string().nullable().meta({ description: 'For GET /me/pet/thread.' }),
  })
  .meta({ id: 'PetThreadPage' });
export type PetThreadPage = z.infer<typeof PetThreadPageSchema>;

const ChatEventSchema = z
  .object({
    type: z.enum(['kept_day', 'miss', 'cheer', 'new_pact', 'recap']).meta({ id: 'ChatEventType' }),
    date: DateSchema,
    pact: PactSummarySchema,
    friend: createNullableSchema(PersonSchema).meta({ description: 'Who sent the cheer.' }),
  })
  .meta({ id: 'ChatEvent' });
export type ChatEvent = z.infer<typeof ChatEventSchema>;

export const PetChatStateSchema = z
  .object({
    date: DateSchema.meta({
      description: 'The local date, or lastChatDate when a zone change has made that later.',
    }),
    chat: createNullableSchema(PetChatSchema).meta({
      description: 'The chat of date, which is also in thread. Null when one can start.',
    }),
    personality: PersonalitySchema,
    streakCount: z.int(),
    events: z.array(ChatEventSchema).meta({
      description: 'The latest of each type within the last chatEventDays dates, newest first.',
    }),
    recentScriptIds: z.array(z.string()).meta({
      description: 'Those of the latest recentScriptCount chats, newest first.',
    }),
    thread: PetThreadPageSchema,
  })
  .meta({ id: 'PetChatState' });
export type PetChatState = z.infer<typeof PetChatStateSchema>;
