import { executeSql, queryRow, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { INITIAL_GENTLE_SCORE } from '../../domain/traits.js';
import type { Pet, User } from './schemas.js';

export interface Account extends Omit<User, 'plan' | 'pro'> {
  hasCheckedIn: boolean;
}

export const ACCOUNT_COLUMNS = `
  users.id, users.email, users.display_name AS "displayName", users.time_zone AS "timeZone",
  users.created_at AS "createdAt", users.pro_until AS "proUntil", users.usage_stats AS "usageStats",
  users.content_version AS "contentVersion", users.first_check_in_at IS NOT NULL AS "hasCheckedIn",
  (SELECT json_build_object('name', name, 'species', species)
   FROM pets WHERE user_id = users.id) AS pet`;

/** The Person of the id in `column`, or null when they are hidden from the user `$1`. */
export function selectVisiblePerson(column: string): string {
  return `(SELECT person FROM people WHERE people.id = ${column} AND is_visible($1, people.id))`;
}

export function getAccount(database: Database, userId: string): Promise<Account> {
  return queryRow(database, `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function lockAccount(transaction: Transaction, userId: string): Promise<Account> {
  return queryRow(
    transaction,
    `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function updateProfile(
  transaction: Transaction,
  profile: Pick<Account, 'id' | 'displayName' | 'timeZone' | 'usageStats'>,
): Promise<void> {
  await executeSql(
    transaction,
    'UPDATE users SET display_name = $2, time_zone = $3, usage_stats = $4 WHERE id = $1',
    [profile.id, profile.displayName, profile.timeZone, profile.usageStats],
  );
}

export async function updateProUntil(
  transaction: Transaction,
  userId: string,
  proUntil: Date,
): Promise<void> {
  await executeSql(transaction, 'UPDATE users SET pro_until = $2 WHERE id = $1', [
    userId,
    proUntil,
  ]);
}

/** Locks the users in id order. */
export async function incrementContentVersions(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE users SET content_version = content_version + 1
     WHERE id IN (SELECT id FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE)`,
    [userIds],
  );
}

export async function upsertPet(
  database: Database,
  userId: string,
  pet: Pet,
  now: Date,
): Promise<void> {
  await executeSql(
    database,
    `INSERT INTO pets (user_id, species, name, created_at, gentle_score) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE SET species = $2, name = $3`,
    [userId, pet.species, pet.name, now, INITIAL_GENTLE_SCORE],
  );
}
