import { executeSql, queryOptionalRow, queryRow, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { MembershipStatus } from '../memberships/queries.js';
import type { Person } from '../users/schemas.js';
import type { PactState } from './schemas.js';
import type { Terms } from './terms-schemas.js';

export interface PactRecord {
  id: string;
  state: PactState;
  terms: Terms;
  /** The zone that all members share, or null when each uses their own. */
  timeZone: string | null;
  inviteCode: string;
  owner: Person;
  ownerTimeZone: string;
  memberCount: number;
}

/** Terms. Requires `pacts` in the FROM clause. */
export const PACT_TERMS = `json_build_object(
  'title', pacts.title, 'habit', pacts.habit, 'days', pacts.days,
  'holidayRegion', pacts.holiday_region, 'roundDays', pacts.round_days,
  'maxMembers', pacts.max_members, 'stakes', pacts.stakes)`;

/** Requires `people AS owner` in the FROM clause. */
const PACT_COLUMNS = `
  pacts.id, pacts.state, pacts.time_zone AS "timeZone", pacts.invite_code AS "inviteCode",
  owner.person AS owner, owner.time_zone AS "ownerTimeZone",
  ${PACT_TERMS} AS terms,
  (SELECT count(*)::int FROM memberships
   WHERE pact_id = pacts.id AND status = 'active') AS "memberCount"`;

export function findPactWithMembership(
  database: Database,
  pactId: string,
  userId: string,
): Promise<(PactRecord & { membership: MembershipStatus | null }) | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PACT_COLUMNS},
       (SELECT status FROM memberships WHERE pact_id = $1 AND user_id = $2) AS membership
     FROM pacts JOIN people AS owner ON owner.id = pacts.owner_id
     WHERE pacts.id = $1`,
    [pactId, userId],
  );
}

export function findPactByInviteCode(database: Database, code: string): Promise<PactRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PACT_COLUMNS} FROM pacts JOIN people AS owner ON owner.id = pacts.owner_id
     WHERE pacts.invite_code = $1`,
    [code],
  );
}

/** Serializes changes to a pact's state, memberships and round starts. Read the pact afterwards. */
export async function lockPact(transaction: Transaction, pactId: string): Promise<void> {
  await executeSql(transaction, 'SELECT FROM pacts WHERE id = $1 FOR NO KEY UPDATE', [pactId]);
}

export async function countMoneyPacts(
  database: Database,
  ownerId: string,
  states: PactState[],
  excludedPactId: string | null = null,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::int FROM pacts
     WHERE owner_id = $1 AND stakes IS NOT NULL AND state = ANY ($2) AND id IS DISTINCT FROM $3`,
    [ownerId, states, excludedPactId],
  );
  return count;
}

/** The pacts that count against the plan when `ownerId` creates another with stakes. */
export function countOpenMoneyPacts(database: Database, ownerId: string): Promise<number> {
  return countMoneyPacts(database, ownerId, ['recruiting', 'active']);
}

/** Returns false when the id or the invite code is taken. */
export async function insertPact(
  transaction: Transaction,
  pact: Pick<PactRecord, 'id' | 'terms' | 'timeZone' | 'inviteCode'> & { ownerId: string },
  now: Date,
): Promise<boolean> {
  const { title, habit, days, holidayRegion, roundDays, maxMembers, stakes } = pact.terms;
  const rowCount = await executeSql(
    transaction,
    `INSERT INTO pacts (id, owner_id, time_zone, invite_code, created_at,
       title, habit, days, holiday_region, round_days, max_members, stakes)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT DO NOTHING`,
    [
      ...[pact.id, pact.ownerId, pact.timeZone, pact.inviteCode, now],
      ...[title, habit, days, holidayRegion, roundDays, maxMembers, stakes],
    ],
  );
  return rowCount > 0;
}

export async function activatePact(
  transaction: Transaction,
  pactId: string,
  roundDays: number,
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE pacts SET state = 'active', round_days = $2 WHERE id = $1`,
    [pactId, roundDays],
  );
}
