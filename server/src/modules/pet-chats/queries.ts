import {
  executeSql,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { LocalDate } from '../../domain/dates.js';
import { getCursorValues, type Cursor } from '../../http/cursor.js';
import { PACT_SUMMARY, selectPactSummary } from '../pacts/summary.js';
import { selectVisiblePerson } from '../users/queries.js';
import type { ChatEvent, PetChat, StartPetChatRequest } from './schemas.js';

const SELECT_CHATS = `
  SELECT id, date, script_id AS "scriptId", personality, count, reply_indexes AS "replyIndexes",
    ${selectVisiblePerson('pet_chats.friend_id')} AS friend,
    ${selectPactSummary('pet_chats.pact_id')} AS pact, created_at AS "createdAt"
  FROM pet_chats WHERE user_id = $1`;

export function getLatestChat(database: Database, userId: string): Promise<PetChat> {
  return queryRow(database, `${SELECT_CHATS} ORDER BY date DESC LIMIT 1`, [userId]);
}

export function lockChat(
  transaction: Transaction,
  userId: string,
  chatId: string,
): Promise<PetChat | null> {
  const text = `${SELECT_CHATS} AND id = $2 FOR NO KEY UPDATE`;
  return queryOptionalRow(transaction, text, [userId, chatId]);
}

/** Newest first. */
export function listChats(
  database: Database,
  userId: string,
  cursor: Cursor | undefined,
  limit: number | null,
): Promise<PetChat[]> {
  return queryRows(
    database,
    `${SELECT_CHATS} AND (created_at, id) < ($2, $3) ORDER BY created_at DESC, id DESC LIMIT $4`,
    [userId, ...getCursorValues(cursor), limit],
  );
}

/** Changes nothing unless `date` is after the user's latest chat. */
export async function insertChat(
  database: Database,
  userId: string,
  chat: StartPetChatRequest & { date: LocalDate },
  now: Date,
): Promise<void> {
  await executeSql(
    database,
    `WITH pet AS (
       UPDATE pets SET last_chat_date = $2
       WHERE user_id = $1 AND (last_chat_date IS NULL OR last_chat_date < $2) RETURNING personality
     ), joined AS (
       SELECT pact_id FROM memberships WHERE user_id = $1 AND joined_at IS NOT NULL
     )
     INSERT INTO pet_chats (user_id, date, script_id, count, created_at, personality, pact_id, friend_id)
     SELECT $1, $2, $3, $4, $5, personality,
       (SELECT pact_id FROM joined WHERE pact_id = $6),
       (SELECT user_id FROM memberships JOIN joined USING (pact_id)
        WHERE user_id = $7 AND joined_at IS NOT NULL LIMIT 1)
     FROM pet`,
    [userId, chat.date, chat.scriptId, chat.count, now, chat.pactId, chat.friendId],
  );
}

export async function updateReplies(
  transaction: Transaction,
  chatId: string,
  replyIndexes: number[],
): Promise<void> {
  const text = 'UPDATE pet_chats SET reply_indexes = $2 WHERE id = $1';
  await executeSql(transaction, text, [chatId, replyIndexes]);
}

/** The user's present pacts that were joined, or whose round ended, from `since`. Newest first. */
export function listPactEvents(
  database: Database,
  userId: string,
  since: Date,
): Promise<(Pick<ChatEvent, 'type' | 'pact'> & { instant: Date })[]> {
  return queryRows(
    database,
    `SELECT event.type, event.instant, ${PACT_SUMMARY} AS pact
     FROM memberships JOIN pacts ON pacts.id = memberships.pact_id, LATERAL (
       SELECT 'new_pact', memberships.joined_at
       UNION ALL
       (SELECT 'recap', ends_at FROM rounds
        WHERE pact_id = pacts.id AND state IN ('recap', 'closed') AND ends_at > memberships.joined_at
        ORDER BY index DESC LIMIT 1)
     ) AS event (type, instant)
     WHERE memberships.user_id = $1 AND memberships.status = 'active' AND event.instant >= $2
     ORDER BY event.instant DESC, pacts.id`,
    [userId, since],
  );
}
