import type { z } from 'zod';
import { queryRows, type Database } from '../../db/query.js';
import { SELECT_CHEERS } from '../cheers/queries.js';
import { SELECT_NUDGES } from '../nudges/queries.js';
import { PACT_TERMS } from '../pacts/queries.js';
import type { ExportRecordsSchema } from './record-schemas.js';
import type { AccountExport } from './schemas.js';

type Records = z.infer<typeof ExportRecordsSchema> & Pick<AccountExport, 'sentCheers' | 'nudges'>;

const POLL_COLUMNS = 'id, round_id AS "roundId", reason, opened_at AS "openedAt", result';

/** Each selects one list of the user `$1`, oldest first. */
const STATEMENTS: Record<keyof Records, string> = {
  sessions: `SELECT created_at AS "createdAt", expires_at AS "expiresAt"
    FROM sessions WHERE user_id = $1 ORDER BY created_at`,
  subscriptions: `SELECT plan_id AS "planId", trial_ends_at AS "trialEndsAt",
      expires_at AS "expiresAt"
    FROM subscriptions WHERE user_id = $1 ORDER BY expires_at`,
  pacts: `SELECT pacts.id, pacts.state, ${PACT_TERMS} AS terms, owner_id = $1 AS "isOwner",
      status AS membership, requested_at AS "requestedAt", joined_at AS "joinedAt"
    FROM memberships JOIN pacts ON pacts.id = pact_id WHERE user_id = $1 ORDER BY requested_at`,
  rounds: `SELECT rounds.id, pact_id AS "pactId", index, state, start_date AS "startDate",
      end_date AS "endDate", ends_at AS "endsAt", settles_at AS "settlesAt",
      kept_count AS "keptCount", miss_count AS "missCount",
      (SELECT json_agg(json_build_object('date', date, 'offReason', off_reason) ORDER BY date)
       FROM round_days WHERE participant_id = participants.id) AS days
    FROM participants JOIN rounds ON rounds.id = round_id WHERE user_id = $1 ORDER BY start_date`,
  undoneCheckIns: `SELECT id, created_at AS "createdAt"
    FROM undone_check_ins WHERE user_id = $1 ORDER BY created_at`,
  photos: `SELECT id, check_in_id AS "checkInId", created_at AS "createdAt"
    FROM photos WHERE user_id = $1 ORDER BY created_at`,
  sentCheers: `${SELECT_CHEERS} WHERE from_user_id = $1 AND is_visible($1, target_user_id)
    ORDER BY cheers.created_at`,
  nudges: `${SELECT_NUDGES} AND $1 IN (from_user_id, target_user_id) ORDER BY nudges.created_at`,
  helpRequests: `SELECT id, pact_id AS "pactId", created_at AS "createdAt"
    FROM help_requests WHERE user_id = $1 ORDER BY created_at`,
  helpReplies: `SELECT id, help_request_id AS "helpRequestId", seal, text, created_at AS "createdAt"
    FROM help_replies WHERE user_id = $1 ORDER BY created_at`,
  challenges: `SELECT ${POLL_COLUMNS}
    FROM polls WHERE opened_by = $1 AND kind = 'challenge' ORDER BY opened_at`,
  dayOffRequests: `SELECT ${POLL_COLUMNS}, dates::text[]
    FROM polls JOIN day_off_requests ON poll_id = polls.id WHERE opened_by = $1 ORDER BY opened_at`,
  votes: `SELECT poll_id AS "pollId", choice
    FROM votes JOIN polls ON polls.id = poll_id WHERE user_id = $1 ORDER BY opened_at`,
  mealPicks: `SELECT round_id AS "roundId", starts_at AS "startsAt"
    FROM meal_picks JOIN meal_slots ON meal_slots.id = slot_id WHERE user_id = $1 ORDER BY starts_at`,
};

/** One statement at a time, so that an export holds at most one connection of the pool. */
export async function getExportRecords(database: Database, userId: string): Promise<Records> {
  const entries = [];
  for (const [name, text] of Object.entries(STATEMENTS)) {
    entries.push([name, await queryRows(database, text, [userId])]);
  }
  return Object.fromEntries(entries) as Records;
}
