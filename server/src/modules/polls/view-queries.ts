import { queryRows, type Database } from '../../db/query.js';
import type { VoteChoice } from '../../domain/polls.js';
import { PACT_SUMMARY } from '../pacts/summary.js';
import { TALLY, type PollRecord } from './queries.js';
import type { Poll } from './schemas.js';

export type PollView = Poll & { result: VoteChoice | null };

/** One poll in any state, or else the open polls: of a pact, of a round, or of all pacts. */
export interface PollFilter {
  pollId?: string;
  pactId?: string;
  roundId?: string;
}

const SELECT_VIEWS = `
  SELECT polls.id, ${PACT_SUMMARY} AS pact, polls.round_id AS "roundId",
    (SELECT person FROM people WHERE id = polls.subject_id) AS person, opener.person AS "openedBy",
    CASE WHEN opener.id IS NOT NULL THEN polls.reason END AS reason,
    polls.opened_at AS "openedAt", polls.closes_at AS "closesAt",
    polls.resolved_at AS "resolvedAt", polls.result, ${TALLY} AS tally,
    (SELECT choice FROM votes WHERE poll_id = polls.id AND user_id = $1) AS "viewerVote",
    polls.result IS NULL AND $2 < polls.closes_at
      AND EXISTS (SELECT FROM remaining_voters WHERE poll_id = polls.id AND user_id = $1) AS "canVote"
  FROM polls
  JOIN memberships ON memberships.pact_id = polls.pact_id
    AND memberships.user_id = $1 AND memberships.status = 'active'
  JOIN pacts ON pacts.id = polls.pact_id
  LEFT JOIN people AS opener ON opener.id = polls.opened_by AND is_visible($1, polls.opened_by)
  WHERE polls.kind = $3 AND is_visible($1, polls.subject_id)`;

/** The polls of one kind that the viewer may see, closing soonest first. */
export function listPollViews(
  database: Database,
  viewerId: string,
  { kind, pollId, pactId, roundId }: PollFilter & Pick<PollRecord, 'kind'>,
  now: Date,
): Promise<PollView[]> {
  if (pollId) {
    return queryRows(database, `${SELECT_VIEWS} AND polls.id = $4`, [viewerId, now, kind, pollId]);
  }
  return queryRows(
    database,
    `${SELECT_VIEWS} AND polls.result IS NULL
       AND polls.pact_id = coalesce($4, polls.pact_id)
       AND polls.round_id = coalesce($5, polls.round_id)
     ORDER BY polls.closes_at, polls.id`,
    [viewerId, now, kind, pactId, roundId],
  );
}
