import { queryRow, type Database } from '../../db/query.js';

export interface PactActivity {
  hasJoinRequests: boolean;
  hasOpenPolls: boolean;
  /** Whether the viewer has nudged anyone in the pact whose window is still open. */
  hasOpenNudges: boolean;
  hiddenUserIds: string[];
  /** The viewer's stored score per round id. It is null until the round's recap begins. */
  keptCounts: Record<string, number | null>;
}

/** The detail's small facts in one statement. The flags spare it the lists that are usually empty. */
export function getPactActivity(
  database: Database,
  viewerId: string,
  pactId: string,
  now: Date,
): Promise<PactActivity> {
  return queryRow(
    database,
    `SELECT
       EXISTS (SELECT FROM memberships WHERE pact_id = $2 AND status = 'requested')
         AS "hasJoinRequests",
       EXISTS (SELECT FROM polls WHERE pact_id = $2 AND result IS NULL) AS "hasOpenPolls",
       EXISTS (SELECT FROM nudges JOIN round_days USING (participant_id, date)
               JOIN participants ON participants.id = participant_id
               JOIN rounds ON rounds.id = participants.round_id
               WHERE from_user_id = $1 AND closes_at >= $3 AND pact_id = $2) AS "hasOpenNudges",
       to_json(ARRAY(SELECT user_id FROM hidden_pairs WHERE viewer_id = $1)) AS "hiddenUserIds",
       (SELECT coalesce(json_object_agg(round_id, kept_count), '{}')
        FROM participants JOIN rounds ON rounds.id = round_id
        WHERE user_id = $1 AND pact_id = $2) AS "keptCounts"`,
    [viewerId, pactId, now],
  );
}
