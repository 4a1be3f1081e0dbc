import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { Meal, MealSlot, MealSlotRequest } from './schemas.js';

export interface SlotRecord extends MealSlotRequest {
  roundId: string;
  createdAt: Date;
}

const SELECT_SLOTS = `
  SELECT id, round_id AS "roundId", starts_at AS "startsAt", created_at AS "createdAt"
  FROM meal_slots`;

export function findSlot(database: Database, slotId: string): Promise<SlotRecord | null> {
  return queryOptionalRow(database, `${SELECT_SLOTS} WHERE id = $1`, [slotId]);
}

export function listSlots(database: Database, roundId: string): Promise<SlotRecord[]> {
  return queryRows(database, `${SELECT_SLOTS} WHERE round_id = $1`, [roundId]);
}

/** Counts only the picks of present members. */
export async function getMeal(
  database: Database,
  roundId: string,
  viewerId: string,
): Promise<Meal> {
  const slots = await queryRows<MealSlot>(
    database,
    `SELECT meal_slots.id, meal_slots.starts_at AS "startsAt",
       rounds.meal_slot_id IS NOT DISTINCT FROM meal_slots.id AS "isConfirmed", picks.*
     FROM meal_slots JOIN rounds ON rounds.id = meal_slots.round_id,
     LATERAL (
       SELECT count(*)::int AS "pickCount", coalesce(bool_or(people.id = $2), false) AS "isPicked",
         coalesce(json_agg(people.person ORDER BY memberships.joined_at, people.id)
           FILTER (WHERE is_visible($2, people.id)), '[]') AS "pickedBy"
       FROM meal_picks
       JOIN people ON people.id = meal_picks.user_id
       JOIN memberships ON memberships.pact_id = rounds.pact_id
         AND memberships.user_id = people.id AND memberships.status = 'active'
       WHERE meal_picks.slot_id = meal_slots.id
     ) AS picks
     WHERE meal_slots.round_id = $1 ORDER BY meal_slots.starts_at`,
    [roundId, viewerId],
  );
  return { slots };
}

/** Returns false when the id is taken. */
export async function insertSlot(transaction: Transaction, slot: SlotRecord): Promise<boolean> {
  const rowCount = await executeSql(
    transaction,
    `INSERT INTO meal_slots (id, round_id, starts_at, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING`,
    [slot.id, slot.roundId, slot.startsAt, slot.createdAt],
  );
  return rowCount > 0;
}

export async function deleteSlot(transaction: Transaction, slotId: string): Promise<void> {
  await executeSql(transaction, 'DELETE FROM meal_slots WHERE id = $1', [slotId]);
}

/** Returns false when the slot was already the confirmed one. */
export async function updateConfirmedSlot(
  transaction: Transaction,
  slot: SlotRecord,
): Promise<boolean> {
  const text = `UPDATE rounds SET meal_slot_id = $2
    WHERE id = $1 AND meal_slot_id IS DISTINCT FROM $2`;
  return (await executeSql(transaction, text, [slot.roundId, slot.id])) > 0;
}

export async function insertPick(
  transaction: Transaction,
  slotId: string,
  userId: string,
): Promise<void> {
  const text = 'INSERT INTO meal_picks (slot_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING';
  await executeSql(transaction, text, [slotId, userId]);
}

export async function deletePick(
  transaction: Transaction,
  slotId: string,
  userId: string,
): Promise<void> {
  const text = 'DELETE FROM meal_picks WHERE slot_id = $1 AND user_id = $2';
  await executeSql(transaction, text, [slotId, userId]);
}
