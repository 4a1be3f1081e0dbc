import type { Dependencies } from '../../dependencies.js';
import { LIMITS } from '../../domain/limits.js';
import { toPage, type Cursor } from '../../http/cursor.js';
import { listPostcards } from '../postcards/queries.js';
import type { Caller } from '../users/caller.js';
import { listChats } from './queries.js';
import type { PetThreadPage } from './schemas.js';

/** The order of both statements: by instant, then by id, descending. */
function compareNewestFirst(first: Cursor, second: Cursor): number {
  return second.instant.getTime() - first.instant.getTime() || (first.id < second.id ? 1 : -1);
}

export async function getThreadPage(
  { pool, clock }: Dependencies,
  caller: Caller,
  cursor?: Cursor,
): Promise<PetThreadPage> {
  const limit = LIMITS.threadPageSize + 1;
  const [chats, postcards] = await Promise.all([
    listChats(pool, caller.id, cursor, limit),
    listPostcards(pool, { userId: caller.id, now: clock.now() }, cursor, limit),
  ]);
  const chatRows = chats.map((chat) => {
    return { id: chat.id, instant: chat.createdAt, item: { type: 'chat', chat } as const };
  });
  const postcardRows = postcards.map((postcard) => {
    const item = { type: 'postcard', postcard } as const;
    return { id: postcard.id, instant: postcard.arrivedAt, item };
  });
  const rows = [...chatRows, ...postcardRows].sort(compareNewestFirst);
  const { items, nextCursor } = toPage(rows, LIMITS.threadPageSize, (row) => row.instant);
  return { items: items.map((row) => row.item), nextCursor };
}
