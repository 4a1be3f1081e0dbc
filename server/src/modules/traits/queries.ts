import {
  executeSql,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { TRAIT_REWARDS, TRAITS } from '../../domain/traits.js';
import type { Trait, TraitEvent, TraitScores } from '../../domain/traits.js';
import { selectPactSummary } from '../pacts/summary.js';
import { selectVisiblePerson } from '../users/queries.js';
import type { TraitEventView } from './schemas.js';

export interface PetTraits {
  personality: Trait;
  scores: TraitScores;
}

const TRAIT_COLUMNS = `personality,
  json_build_object(${TRAITS.map((trait) => `'${trait}', ${trait}_score`).join(', ')}) AS scores`;

const SCORE_ASSIGNMENTS = TRAITS.map(
  (trait) => `${trait}_score = ${trait}_score
    + (SELECT coalesce(sum(points), 0) FROM earned WHERE trait = '${trait}')`,
).join(', ');

/**
 * Common table expressions that store the serialized `events` of the user `$1` at the instant `$2`.
 * `scored` holds the resulting PetTraits, or no row when every event was already stored.
 */
export function createTraitEventExpressions(events: string): string {
  return `
    earned AS (
      INSERT INTO trait_events (user_id, created_at, cause, key, friend_id, pact_id, trait, points)
      SELECT $1, $2, event.* FROM json_to_recordset(${events})
        AS event (cause text, key text, "friendId" uuid, "pactId" uuid, trait text, points int)
      ON CONFLICT DO NOTHING RETURNING trait, points
    ), scored AS (
      UPDATE pets SET ${SCORE_ASSIGNMENTS} WHERE user_id = $1 AND EXISTS (SELECT FROM earned)
      RETURNING ${TRAIT_COLUMNS}
    )`;
}

export function serializeTraitEvents(events: TraitEvent[]): string {
  return JSON.stringify(events.map((event) => ({ ...TRAIT_REWARDS[event.cause], ...event })));
}

/** Returns null when the event was already stored. */
export function insertTraitEvent(
  transaction: Transaction,
  userId: string,
  event: TraitEvent,
  now: Date,
): Promise<PetTraits | null> {
  const text = `WITH ${createTraitEventExpressions('$3')} SELECT * FROM scored`;
  return queryOptionalRow(transaction, text, [userId, now, serializeTraitEvents([event])]);
}

export async function updatePersonality(
  transaction: Transaction,
  userId: string,
  personality: Trait,
): Promise<void> {
  const text = 'UPDATE pets SET personality = $2 WHERE user_id = $1';
  await executeSql(transaction, text, [userId, personality]);
}

export function getPetTraits(database: Database, userId: string): Promise<PetTraits> {
  return queryRow(database, `SELECT ${TRAIT_COLUMNS} FROM pets WHERE user_id = $1`, [userId]);
}

/** Newest first. */
export function listTraitEvents(
  database: Database,
  userId: string,
  limit: number | null,
): Promise<TraitEventView[]> {
  return queryRows(
    database,
    `SELECT id, cause, trait, points, created_at AS "createdAt",
       ${selectPactSummary('trait_events.pact_id')} AS pact,
       ${selectVisiblePerson('trait_events.friend_id')} AS friend
     FROM trait_events WHERE user_id = $1 ORDER BY id DESC LIMIT $2`,
    [userId, limit],
  );
}
