import { executeSql, queryOptionalRow, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { Subscription } from '../../domain/entitlements.js';
import type { VerifiedPurchase } from './verifier.js';

/** The user's subscription that expires last. */
export function findSubscription(database: Database, userId: string): Promise<Subscription | null> {
  return queryOptionalRow(
    database,
    `SELECT plan_id AS "planId", trial_ends_at AS "trialEndsAt", expires_at AS "expiresAt"
     FROM subscriptions WHERE user_id = $1 ORDER BY expires_at DESC LIMIT 1`,
    [userId],
  );
}

/** An earlier period changes nothing. Returns false when the subscription is another user's. */
export async function upsertSubscription(
  transaction: Transaction,
  userId: string,
  { subscriptionId, planId, trialEndsAt, expiresAt }: VerifiedPurchase,
): Promise<boolean> {
  const rowCount = await executeSql(
    transaction,
    `INSERT INTO subscriptions AS stored (id, user_id, plan_id, trial_ends_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET
       plan_id = CASE WHEN $5 > stored.expires_at THEN $3 ELSE stored.plan_id END,
       trial_ends_at = greatest(stored.trial_ends_at, $4),
       expires_at = greatest(stored.expires_at, $5)
     WHERE stored.user_id = $2`,
    [subscriptionId, userId, planId, trialEndsAt, expiresAt],
  );
  return rowCount > 0;
}
