import { executeSql, queryRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { LocalDate } from '../../domain/dates.js';

interface DayOffRecord {
  pollId: string;
  participantId: string;
  dates: LocalDate[];
}

const SELECT_REQUESTS = `
  SELECT poll_id AS "pollId", participant_id AS "participantId", dates::text[]
  FROM day_off_requests`;

export function getDayOffRecord(database: Database, pollId: string): Promise<DayOffRecord> {
  return queryRow(database, `${SELECT_REQUESTS} WHERE poll_id = $1`, [pollId]);
}

export function listDayOffRecords(database: Database, pollIds: string[]): Promise<DayOffRecord[]> {
  return queryRows(database, `${SELECT_REQUESTS} WHERE poll_id = ANY ($1)`, [pollIds]);
}

/** The dates of the participant's open requests. */
export async function listRequestedDates(
  database: Database,
  participantId: string,
): Promise<LocalDate[]> {
  const records = await queryRows<DayOffRecord>(
    database,
    `${SELECT_REQUESTS} JOIN polls ON polls.id = poll_id
     WHERE participant_id = $1 AND polls.result IS NULL`,
    [participantId],
  );
  return records.flatMap((record) => record.dates);
}

export async function insertDayOffRecord(
  transaction: Transaction,
  { pollId, participantId, dates }: DayOffRecord,
): Promise<void> {
  const text = 'INSERT INTO day_off_requests (poll_id, participant_id, dates) VALUES ($1, $2, $3)';
  await executeSql(transaction, text, [pollId, participantId, dates]);
}

/** A check-in that was made on such a date before `now` still counts, even if it syncs later. */
export async function excuseDays(
  transaction: Transaction,
  { participantId, dates }: DayOffRecord,
  now: Date,
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE round_days SET off_reason = 'excused', cancelled_at = $3
     WHERE participant_id = $1 AND date = ANY ($2) AND off_reason IS NULL`,
    [participantId, dates, now],
  );
}

/** Excuses the approved dates that a rejoin has made due again. */
export async function excuseApprovedDays(
  transaction: Transaction,
  { roundId, userId }: { roundId: string; userId: string },
  now: Date,
): Promise<void> {
  const records = await queryRows<DayOffRecord>(
    transaction,
    `${SELECT_REQUESTS} JOIN polls ON polls.id = poll_id
     WHERE polls.round_id = $1 AND polls.subject_id = $2 AND polls.result = 'yes'`,
    [roundId, userId],
  );
  for (const record of records) await excuseDays(transaction, record, now);
}
