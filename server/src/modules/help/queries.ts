import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { LIMITS } from '../../domain/limits.js';
import { PACT_SUMMARY } from '../pacts/summary.js';
import type { HelpReply, HelpReplyRequest, HelpRequest } from './schemas.js';

export type HelpRequestRow = Omit<HelpRequest, 'replies'>;

/** The requests that the user `$1` may see. */
const SELECT_REQUESTS = `
  SELECT help_requests.id, ${PACT_SUMMARY} AS pact, people.person,
    help_requests.created_at AS "createdAt"
  FROM help_requests
  JOIN memberships ON memberships.pact_id = help_requests.pact_id
    AND memberships.user_id = $1 AND memberships.status = 'active'
  JOIN pacts ON pacts.id = help_requests.pact_id
  JOIN people ON people.id = help_requests.user_id
  WHERE is_visible($1, help_requests.user_id)`;

const NEWEST_FIRST = 'ORDER BY help_requests.created_at DESC, help_requests.id';

export function findRequest(
  database: Database,
  viewerId: string,
  id: string,
): Promise<HelpRequestRow | null> {
  return queryOptionalRow(database, `${SELECT_REQUESTS} AND help_requests.id = $2`, [viewerId, id]);
}

export function listPactRequests(
  database: Database,
  viewerId: string,
  pactId: string,
): Promise<HelpRequestRow[]> {
  return queryRows(
    database,
    `${SELECT_REQUESTS} AND help_requests.pact_id = $2 ${NEWEST_FIRST} LIMIT $3`,
    [viewerId, pactId, LIMITS.helpListSize],
  );
}

/** Each present friend's latest request after `since`, unless the viewer has answered it. */
export function listWaitingRequests(
  database: Database,
  viewerId: string,
  since: Date,
): Promise<HelpRequestRow[]> {
  return queryRows(
    database,
    `${SELECT_REQUESTS} AND help_requests.user_id <> $1 AND help_requests.created_at > $2
       AND pacts.state IN ('recruiting', 'active')
       AND EXISTS (SELECT FROM memberships
         WHERE pact_id = pacts.id AND user_id = people.id AND status = 'active')
       AND NOT EXISTS (SELECT FROM help_replies
         WHERE help_request_id = help_requests.id AND user_id = $1)
       AND NOT EXISTS (SELECT FROM help_requests AS later
         WHERE later.pact_id = pacts.id AND later.user_id = people.id
           AND later.created_at > help_requests.created_at)
     ${NEWEST_FIRST}`,
    [viewerId, since],
  );
}

/** Oldest first. */
export function listReplies(
  database: Database,
  viewerId: string,
  helpRequestIds: string[],
): Promise<HelpReply[]> {
  return queryRows(
    database,
    `SELECT help_replies.id, help_requests.id AS "helpRequestId", help_requests.pact_id AS "pactId",
       people.person AS "from", help_replies.seal, help_replies.text,
       help_replies.created_at AS "createdAt"
     FROM help_replies
     JOIN help_requests ON help_requests.id = help_replies.help_request_id
     JOIN people ON people.id = help_replies.user_id
     WHERE help_requests.id = ANY ($2) AND is_visible($1, help_replies.user_id)
     ORDER BY help_replies.created_at, help_replies.id`,
    [viewerId, helpRequestIds],
  );
}

/** Returns false when the id is taken. */
export async function insertRequest(
  transaction: Transaction,
  { id, pactId, userId }: { id: string; pactId: string; userId: string },
  now: Date,
): Promise<boolean> {
  const text = `INSERT INTO help_requests (id, pact_id, user_id, created_at)
    VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`;
  return (await executeSql(transaction, text, [id, pactId, userId, now])) > 0;
}

/** Returns false when the id is taken. */
export async function insertReply(
  transaction: Transaction,
  reply: HelpReplyRequest & { helpRequestId: string; userId: string },
  now: Date,
): Promise<boolean> {
  const rowCount = await executeSql(
    transaction,
    `INSERT INTO help_replies (id, help_request_id, user_id, seal, text, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [reply.id, reply.helpRequestId, reply.userId, reply.seal, reply.text, now],
  );
  return rowCount > 0;
}
