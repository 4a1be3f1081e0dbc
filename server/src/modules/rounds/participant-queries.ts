import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { DatedMiss } from '../../domain/misses.js';
import type { Score } from '../../domain/standings.js';
import type { Person } from '../users/schemas.js';

export interface Participant {
  participantId: string;
  /** Null once the account is deleted. */
  person: Person | null;
  hasLeft: boolean;
  /** Null until the recap begins. */
  storedScore: Score | null;
  /** Null until the recap begins, and once the account is deleted. */
  storedMisses: DatedMiss[] | null;
}

/** In the order of joining the pact. */
export function listParticipants(database: Database, roundId: string): Promise<Participant[]> {
  return queryRows(
    database,
    `SELECT participants.id AS "participantId", people.person, participants.has_left AS "hasLeft",
       CASE WHEN kept_count IS NOT NULL
         THEN json_build_object('keptCount', kept_count, 'missCount', miss_count)
       END AS "storedScore", participants.misses AS "storedMisses"
     FROM participants
     JOIN rounds ON rounds.id = participants.round_id
     LEFT JOIN people ON people.id = participants.user_id
     LEFT JOIN memberships
       ON memberships.pact_id = rounds.pact_id AND memberships.user_id = participants.user_id
     WHERE participants.round_id = $1
     ORDER BY memberships.joined_at, participants.id`,
    [roundId],
  );
}

export async function findParticipantId(
  database: Database,
  roundId: string,
  userId: string,
): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(
    database,
    'SELECT id FROM participants WHERE round_id = $1 AND user_id = $2',
    [roundId, userId],
  );
  return row?.id ?? null;
}

export async function markParticipantLeft(
  transaction: Transaction,
  roundId: string,
  userId: string,
): Promise<void> {
  const text = 'UPDATE participants SET has_left = true WHERE round_id = $1 AND user_id = $2';
  await executeSql(transaction, text, [roundId, userId]);
}

export async function updateScores(
  transaction: Transaction,
  scores: (Score & { participantId: string; misses?: DatedMiss[] })[],
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE participants SET kept_count = score."keptCount", miss_count = score."missCount",
       misses = score.misses
     FROM json_to_recordset($1)
       AS score ("participantId" uuid, "keptCount" int, "missCount" int, misses jsonb)
     WHERE participants.id = score."participantId"`,
    [JSON.stringify(scores)],
  );
}

export async function updateTreaters(
  transaction: Transaction,
  roundId: string,
  participantIds: string[],
): Promise<void> {
  const text = 'UPDATE participants SET is_treater = (id = ANY ($2)) WHERE round_id = $1';
  await executeSql(transaction, text, [roundId, participantIds]);
}
