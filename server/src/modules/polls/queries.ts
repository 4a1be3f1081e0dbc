import {
  executeSql,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { Tally, VoteChoice } from '../../domain/polls.js';
import type { RoundPolls } from '../../domain/round-states.js';

export interface PollRecord {
  id: string;
  kind: 'challenge' | 'day_off';
  pactId: string;
  roundId: string;
  subjectId: string;
  closesAt: Date;
  result: VoteChoice | null;
  tally: Tally;
}

/** A Tally. Requires `polls` in the FROM clause. */
export const TALLY = `(
  SELECT json_build_object(
    'yesCount', count(*) FILTER (WHERE choice = 'yes'),
    'noCount', count(*) FILTER (WHERE choice = 'no'),
    'remainingCount', (SELECT count(*) FROM remaining_voters WHERE poll_id = polls.id))
  FROM votes WHERE poll_id = polls.id)`;

const SELECT_POLLS = `
  SELECT id, kind, pact_id AS "pactId", round_id AS "roundId", subject_id AS "subjectId",
    closes_at AS "closesAt", result, ${TALLY} AS tally
  FROM polls`;

export function findPoll(database: Database, pollId: string): Promise<PollRecord | null> {
  return queryOptionalRow(database, `${SELECT_POLLS} WHERE id = $1`, [pollId]);
}

export function listOpenPolls(database: Database): Promise<PollRecord[]> {
  return queryRows(database, `${SELECT_POLLS} WHERE result IS NULL ORDER BY closes_at`);
}

export function getRoundPolls(
  database: Database,
  round: { id: string; endsAt: Date },
): Promise<RoundPolls> {
  return queryRow(
    database,
    `SELECT max(closes_at) FILTER (WHERE result IS NULL) AS "lastClosesAt",
       coalesce(bool_or(opened_at <= $2 AND coalesce(resolved_at, closes_at) >= $2), false)
         AS "wasAnyOpenAtEnd"
     FROM polls WHERE round_id = $1`,
    [round.id, round.endsAt],
  );
}

export interface NewPoll extends Pick<PollRecord, 'id' | 'kind' | 'subjectId'> {
  openedBy: string;
  reason: string;
}

/** Returns false when the id is taken. */
export async function insertPoll(
  transaction: Transaction,
  poll: NewPoll & Pick<PollRecord, 'pactId' | 'roundId' | 'closesAt'>,
  now: Date,
): Promise<boolean> {
  const { id, kind, pactId, roundId, subjectId, openedBy, reason, closesAt } = poll;
  const rowCount = await executeSql(
    transaction,
    `INSERT INTO polls (id, kind, pact_id, round_id, subject_id, opened_by, reason, closes_at,
       opened_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [id, kind, pactId, roundId, subjectId, openedBy, reason, closesAt, now],
  );
  return rowCount > 0;
}

export async function insertVote(
  transaction: Transaction,
  vote: { pollId: string; userId: string; choice: VoteChoice },
): Promise<void> {
  await executeSql(
    transaction,
    'INSERT INTO votes (poll_id, user_id, choice) VALUES ($1, $2, $3)',
    [vote.pollId, vote.userId, vote.choice],
  );
}

/** A poll that the job reaches late still counts as resolved at its deadline. */
export async function updatePollResult(
  transaction: Transaction,
  pollId: string,
  result: VoteChoice,
  now: Date,
): Promise<void> {
  const text = 'UPDATE polls SET result = $2, resolved_at = least(closes_at, $3) WHERE id = $1';
  await executeSql(transaction, text, [pollId, result, now]);
}
