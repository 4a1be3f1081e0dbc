import { queryOptionalRow } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { TraitEvent } from '../../domain/traits.js';
import { createTripStatement, serializeTrip } from '../postcards/queries.js';
import { createTraitEventExpressions, serializeTraitEvents } from '../traits/queries.js';
import type { PetTraits } from '../traits/queries.js';
import type { CheckIn } from './schemas.js';

/** What a check-in earns the pet. The adventure starts unless its date already has one. */
interface Reward {
  traitEvents: TraitEvent[];
  adventureArrivesAt: Date;
}

interface InsertResult {
  /** As rounded by its column. */
  weightPctChange: number | null;
  /** Null when no score changed. */
  traits: PetTraits | null;
  /** Who must not receive the check-in's event. */
  hiddenUserIds: string[];
}

// Both rewards select their input from `inserted`, so that they store nothing without a check-in.
const INSERT_CHECK_IN = `
  WITH inserted AS (
    INSERT INTO check_ins (user_id, received_at, participant_id, id, pact_id, round_id, date, seal,
      source, minutes, weight_pct_change, checked_in_at, is_synced_later)
    SELECT $1, $2, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15
    WHERE NOT EXISTS (SELECT FROM undone_check_ins WHERE user_id = $1 AND id = $6)
    ON CONFLICT DO NOTHING RETURNING weight_pct_change
  ), ${createTraitEventExpressions('(SELECT $3::json FROM inserted)')},
  adventure AS (${createTripStatement('(SELECT $4::json FROM inserted)')})
  SELECT weight_pct_change AS "weightPctChange", (SELECT to_json(scored) FROM scored) AS traits,
    to_json(ARRAY(SELECT user_id FROM hidden_pairs WHERE viewer_id = $1)) AS "hiddenUserIds"
  FROM inserted`;

/**
 * Stores the check-in and its reward in one statement, because round trips limit the 7:00 rush.
 * Returns null when the id is taken or undone, or the day already has a check-in.
 */
export function insertCheckIn(
  transaction: Transaction,
  participantId: string,
  checkIn: CheckIn,
  reward: Reward,
): Promise<InsertResult | null> {
  const { id, pactId, roundId, userId, date, seal, source, minutes, weightPctChange } = checkIn;
  const { checkedInAt, receivedAt, isSyncedLater } = checkIn;
  const trip = serializeTrip({ adventureDate: date, arrivesAt: reward.adventureArrivesAt });
  return queryOptionalRow(transaction, INSERT_CHECK_IN, [
    ...[userId, receivedAt, serializeTraitEvents(reward.traitEvents), trip],
    ...[participantId, id, pactId, roundId, date, seal],
    ...[source, minutes, weightPctChange, checkedInAt, isSyncedLater],
  ]);
}
