import {
  executeSql,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { selectVisiblePerson } from '../users/queries.js';
import type { Person } from '../users/schemas.js';
import type { ReferredFriend } from './schemas.js';

export interface ReferralState {
  code: string | null;
  rewardedAt: Date | null;
  hasCheckedIn: boolean;
  isReferred: boolean;
  inviterId: string | null;
  inviter: Person | null;
}

export function getReferralState(database: Database, userId: string): Promise<ReferralState> {
  return queryRow(
    database,
    `SELECT referral_code AS code, referral_rewarded_at AS "rewardedAt",
       first_check_in_at IS NOT NULL AS "hasCheckedIn", invitee_id IS NOT NULL AS "isReferred",
       inviter_id AS "inviterId", ${selectVisiblePerson('referrals.inviter_id')} AS inviter
     FROM users LEFT JOIN referrals ON referrals.invitee_id = users.id WHERE users.id = $1`,
    [userId],
  );
}

/** Changes nothing when the user has a code, or another user has this one. */
export async function updateMissingCode(
  database: Database,
  userId: string,
  code: string,
): Promise<void> {
  await executeSql(
    database,
    `UPDATE users SET referral_code = $2 WHERE id = $1 AND referral_code IS NULL
       AND NOT EXISTS (SELECT FROM users WHERE referral_code = $2)`,
    [userId, code],
  );
}

export interface CodeOwner {
  code: string;
  inviter: Person;
}

export function findCodeOwner(database: Database, code: string): Promise<CodeOwner | null> {
  return queryOptionalRow(
    database,
    `SELECT users.referral_code AS code, people.person AS inviter
     FROM users JOIN people USING (id) WHERE users.referral_code = $1`,
    [code],
  );
}

/** Newest first. */
export function listReferredFriends(
  database: Database,
  inviterId: string,
  limit: number | null,
): Promise<ReferredFriend[]> {
  return queryRows(
    database,
    `SELECT ${selectVisiblePerson('users.id')} AS person, referrals.created_at AS "joinedAt",
       users.first_check_in_at IS NOT NULL AS "hasCheckedIn"
     FROM referrals JOIN users ON users.id = referrals.invitee_id
     WHERE referrals.inviter_id = $1 ORDER BY referrals.created_at DESC, users.id LIMIT $2`,
    [inviterId, limit],
  );
}

export async function countCheckedInFriends(
  database: Database,
  inviterId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::int FROM referrals JOIN users ON users.id = referrals.invitee_id
     WHERE referrals.inviter_id = $1 AND users.first_check_in_at IS NOT NULL`,
    [inviterId],
  );
  return count;
}

/** Locks the invitee and the inviter: `inviterId`, or else the one who has referred them. */
export async function lockReferralUsers(
  transaction: Transaction,
  inviteeId: string,
  inviterId?: string,
): Promise<void> {
  await executeSql(
    transaction,
    `SELECT FROM users
     WHERE id IN ($1, coalesce($2, (SELECT inviter_id FROM referrals WHERE invitee_id = $1)))
     ORDER BY id FOR NO KEY UPDATE`,
    [inviteeId, inviterId],
  );
}

export async function insertReferral(
  transaction: Transaction,
  { inviteeId, inviterId }: { inviteeId: string; inviterId: string },
  now: Date,
): Promise<void> {
  const text = 'INSERT INTO referrals (invitee_id, inviter_id, created_at) VALUES ($1, $2, $3)';
  await executeSql(transaction, text, [inviteeId, inviterId, now]);
}

/** Returns the user's inviter, or null when there is none or the check-in is not the first. */
export async function updateFirstCheckIn(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<string | null> {
  const row = await queryOptionalRow<{ inviterId: string | null }>(
    transaction,
    `UPDATE users SET first_check_in_at = $2 WHERE id = $1 AND first_check_in_at IS NULL
     RETURNING (SELECT inviter_id FROM referrals WHERE invitee_id = $1) AS "inviterId"`,
    [userId, now],
  );
  return row?.inviterId ?? null;
}

/** Returns false when the user has had the reward. */
export async function claimReward(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<boolean> {
  const text =
    'UPDATE users SET referral_rewarded_at = $2 WHERE id = $1 AND referral_rewarded_at IS NULL';
  return (await executeSql(transaction, text, [userId, now])) > 0;
}
