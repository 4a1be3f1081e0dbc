import { executeSql, queryRows } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { PactState } from './schemas.js';

/** Locks the pacts that any of `userIds` owns, belongs to or has asked to join. Returns their ids. */
export async function lockPactsOfUsers(
  transaction: Transaction,
  userIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    `SELECT id FROM pacts
     WHERE id IN (SELECT pact_id FROM memberships WHERE user_id = ANY ($1))
     ORDER BY id FOR NO KEY UPDATE`,
    [userIds],
  );
  return rows.map((row) => row.id);
}

export async function updatePactState(
  transaction: Transaction,
  pactId: string,
  state: PactState,
): Promise<void> {
  await executeSql(transaction, 'UPDATE pacts SET state = $2 WHERE id = $1', [pactId, state]);
}

export async function updateOwner(
  transaction: Transaction,
  pactId: string,
  ownerId: string,
): Promise<void> {
  await executeSql(transaction, 'UPDATE pacts SET owner_id = $2 WHERE id = $1', [pactId, ownerId]);
}

/** Returns false when a pact has the code. */
export async function updateInviteCode(
  transaction: Transaction,
  pactId: string,
  code: string,
): Promise<boolean> {
  const text = `UPDATE pacts SET invite_code = $2
    WHERE id = $1 AND NOT EXISTS (SELECT FROM pacts WHERE invite_code = $2)`;
  return (await executeSql(transaction, text, [pactId, code])) > 0;
}
