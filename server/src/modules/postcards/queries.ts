import {
  executeSql,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { LocalDate } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { DESTINATIONS, TRIP_DESTINATIONS } from '../../domain/postcards.js';
import type { Destination } from '../../domain/postcards.js';
import { getCursorValues, type Cursor } from '../../http/cursor.js';
import { selectVisiblePerson } from '../users/queries.js';
import type { Postcard } from './schemas.js';

interface Trip {
  /** The least visited of these is chosen, and the earliest among equals. */
  destinations: readonly Destination[];
  arrivesAt: Date;
  adventureDate?: LocalDate;
  friendId?: string;
}

export function serializeTrip(trip: Partial<Trip> & Pick<Trip, 'arrivesAt'>): string {
  return JSON.stringify({ destinations: TRIP_DESTINATIONS, ...trip });
}

/**
 * Stores the serialized Trip in the parameter `placeholder` for the user `$1`. Changes nothing when
 * its adventureDate already has one.
 */
export function createTripStatement(placeholder: string): string {
  return `
    INSERT INTO postcards (user_id, adventure_date, friend_id, arrives_at, destination, visit_number)
    SELECT $1, trip."adventureDate", trip."friendId", trip."arrivesAt", candidate.destination,
      (SELECT coalesce(max(visit_number), 0) + 1 FROM postcards
       WHERE user_id = $1 AND destination = candidate.destination) AS visit_number
    FROM json_to_record(${placeholder})
        AS trip (destinations text[], "arrivesAt" timestamptz, "adventureDate" date, "friendId" uuid),
      unnest(trip.destinations) WITH ORDINALITY AS candidate (destination, index)
    WHERE NOT EXISTS
      (SELECT FROM postcards WHERE user_id = $1 AND adventure_date = trip."adventureDate")
    ORDER BY visit_number, candidate.index LIMIT 1
    ON CONFLICT DO NOTHING`;
}

/** Stores a postcard that no check-in started. */
export function insertPostcard(
  transaction: Transaction,
  userId: string,
  trip: Partial<Omit<Trip, 'adventureDate'>> & Pick<Trip, 'arrivesAt'>,
): Promise<{ id: string }> {
  const text = `${createTripStatement('$2')} RETURNING id`;
  return queryRow(transaction, text, [userId, serializeTrip(trip)]);
}

/** The postcards of the user `$1` that have arrived by `$2`. Visits take the messages in turn. */
const SELECT_POSTCARDS = `
  SELECT id, destination, visit_number AS "visitNumber",
    (visit_number - 1) % ${LIMITS.postcardMessageCount} AS "messageIndex",
    ${selectVisiblePerson('postcards.friend_id')} AS friend,
    arrives_at AS "arrivedAt", is_seen AS "isSeen"
  FROM postcards WHERE user_id = $1 AND arrives_at <= $2`;

interface Reader {
  userId: string;
  now: Date;
}

export function findPostcard(
  database: Database,
  { userId, now }: Reader,
  postcardId: string,
): Promise<Postcard | null> {
  return queryOptionalRow(database, `${SELECT_POSTCARDS} AND id = $3`, [userId, now, postcardId]);
}

/** The first one, because two users can each refer the other. */
export function getFriendshipPostcard(
  database: Database,
  { userId, now }: Reader,
  friendId: string,
): Promise<Postcard> {
  const text = `${SELECT_POSTCARDS} AND friend_id = $3 ORDER BY visit_number LIMIT 1`;
  return queryRow(database, text, [userId, now, friendId]);
}

/** Newest first. */
export function listPostcards(
  database: Database,
  { userId, now }: Reader,
  cursor: Cursor | undefined,
  limit: number | null,
): Promise<Postcard[]> {
  return queryRows(
    database,
    `${SELECT_POSTCARDS} AND (arrives_at, id) < ($3, $4) ORDER BY arrives_at DESC, id DESC LIMIT $5`,
    [userId, now, ...getCursorValues(cursor), limit],
  );
}

/** Oldest first. */
export function listUnseenPostcards(
  database: Database,
  { userId, now }: Reader,
): Promise<Postcard[]> {
  const text = `${SELECT_POSTCARDS} AND NOT is_seen ORDER BY arrives_at LIMIT $3`;
  return queryRows(database, text, [userId, now, LIMITS.threadPageSize]);
}

/** For each destination, the latest postcard with each message, newest first. */
export function listAlbumPostcards(
  database: Database,
  { userId, now }: Reader,
): Promise<Postcard[]> {
  return queryRows(
    database,
    `SELECT latest.* FROM unnest($3::text[]) AS album (destination), LATERAL (
       ${SELECT_POSTCARDS} AND destination = album.destination ORDER BY visit_number DESC LIMIT $4
     ) AS latest ORDER BY "visitNumber" DESC`,
    [userId, now, DESTINATIONS, LIMITS.postcardMessageCount],
  );
}

/** Returns false unless the postcard is the user's and has arrived. */
export async function updatePostcardAsSeen(
  database: Database,
  { userId, now }: Reader,
  postcardId: string,
): Promise<boolean> {
  const text =
    'UPDATE postcards SET is_seen = true WHERE user_id = $1 AND arrives_at <= $2 AND id = $3';
  return (await executeSql(database, text, [userId, now, postcardId])) > 0;
}
