import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { Habit } from '../../domain/habits/registry.js';
import type { Holiday } from '../../domain/holidays.js';
import type { RoundPhase } from '../../domain/round-states.js';
import type { Round } from './schemas.js';

export interface RoundRecord extends Round {
  pactId: string;
  habit: Habit;
  holidays: Holiday[];
  ownerHadPro: boolean;
  revisedAt: Date | null;
}

const ROUND_COLUMNS = `
  rounds.id, rounds.pact_id AS "pactId", rounds.index, rounds.state,
  rounds.start_date AS "startDate", rounds.end_date AS "endDate", rounds.ends_at AS "endsAt",
  rounds.holidays, rounds.owner_had_pro AS "ownerHadPro", rounds.settles_at AS "settlesAt",
  rounds.revised_at AS "revisedAt", (SELECT habit FROM pacts WHERE id = rounds.pact_id) AS habit`;

const SELECT_BY_ID = `SELECT ${ROUND_COLUMNS} FROM rounds WHERE id = $1`;
const SELECT_BY_PACT = `SELECT ${ROUND_COLUMNS} FROM rounds WHERE pact_id = $1 ORDER BY index DESC`;

export function toRound(round: RoundRecord): Round {
  const { id, index, state, startDate, endDate, endsAt, settlesAt } = round;
  return { id, index, state, startDate, endDate, endsAt, settlesAt };
}

export function findRound(database: Database, roundId: string): Promise<RoundRecord | null> {
  return queryOptionalRow(database, SELECT_BY_ID, [roundId]);
}

/** Waits for the round's check-ins in progress and holds back new ones, so that scores miss none. */
export function lockRound(transaction: Transaction, roundId: string): Promise<RoundRecord | null> {
  return queryOptionalRow(transaction, `${SELECT_BY_ID} FOR NO KEY UPDATE`, [roundId]);
}

/** Newest first. */
export function listRounds(database: Database, pactId: string): Promise<RoundRecord[]> {
  return queryRows(database, SELECT_BY_PACT, [pactId]);
}

export function findLatestRound(database: Database, pactId: string): Promise<RoundRecord | null> {
  return queryOptionalRow(database, `${SELECT_BY_PACT} LIMIT 1`, [pactId]);
}

export function lockLatestRound(
  transaction: Transaction,
  pactId: string,
): Promise<RoundRecord | null> {
  return queryOptionalRow(transaction, `${SELECT_BY_PACT} LIMIT 1 FOR NO KEY UPDATE`, [pactId]);
}

export function lockActiveRounds(transaction: Transaction, userId: string): Promise<RoundRecord[]> {
  return queryRows(
    transaction,
    `SELECT ${ROUND_COLUMNS} FROM rounds JOIN participants ON participants.round_id = rounds.id
     WHERE participants.user_id = $1 AND NOT participants.has_left AND rounds.state = 'active'
     ORDER BY rounds.id FOR NO KEY UPDATE OF rounds`,
    [userId],
  );
}

/** Every round that the user has taken part in. */
export function lockUserRounds(transaction: Transaction, userId: string): Promise<RoundRecord[]> {
  return queryRows(
    transaction,
    `SELECT ${ROUND_COLUMNS} FROM rounds JOIN participants ON participants.round_id = rounds.id
     WHERE participants.user_id = $1 ORDER BY rounds.id FOR NO KEY UPDATE OF rounds`,
    [userId],
  );
}

export function listDueRounds(database: Database, now: Date): Promise<{ id: string }[]> {
  return queryRows(database, 'SELECT id FROM rounds WHERE settles_at <= $1 ORDER BY settles_at', [
    now,
  ]);
}

/** Returns null when the id is taken. */
export function insertRound(
  transaction: Transaction,
  round: Omit<RoundRecord, 'state' | 'habit' | 'settlesAt' | 'revisedAt'>,
  now: Date,
): Promise<RoundRecord | null> {
  const { id, pactId, index, startDate, endDate, endsAt, holidays, ownerHadPro } = round;
  return queryOptionalRow(
    transaction,
    `INSERT INTO rounds (pact_id, index, start_date, end_date, ends_at, settles_at, holidays,
       owner_had_pro, created_at, id)
     VALUES ($1, $2, $3, $4, $5, $5, $6, $7, $8, $9) ON CONFLICT (id) DO NOTHING
     RETURNING ${ROUND_COLUMNS}`,
    [pactId, index, startDate, endDate, endsAt, JSON.stringify(holidays), ownerHadPro, now, id],
  );
}

export async function updateActiveRoundEnd(
  transaction: Transaction,
  roundId: string,
  endsAt: Date,
): Promise<void> {
  await executeSql(transaction, 'UPDATE rounds SET ends_at = $2, settles_at = $2 WHERE id = $1', [
    roundId,
    endsAt,
  ]);
}

export async function updateRoundPhase(
  transaction: Transaction,
  roundId: string,
  phase: RoundPhase,
): Promise<void> {
  await executeSql(transaction, 'UPDATE rounds SET state = $2, settles_at = $3 WHERE id = $1', [
    roundId,
    phase.state,
    phase.settlesAt,
  ]);
}

export async function markRoundRevised(
  transaction: Transaction,
  roundId: string,
  now: Date,
): Promise<void> {
  await executeSql(transaction, 'UPDATE rounds SET revised_at = $2 WHERE id = $1', [roundId, now]);
}
