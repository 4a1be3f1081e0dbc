import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { normalizeInviteCode } from '../../domain/invite-codes.js';
import { isVisible } from '../blocks/queries.js';
import { findMembershipStatus } from '../memberships/queries.js';
import { isPactFull } from '../pacts/access.js';
import { findPactByInviteCode, type PactRecord } from '../pacts/queries.js';
import { findLatestRound } from '../rounds/queries.js';
import { listUpcomingHolidays } from '../rounds/planning.js';
import type { Invite } from './schemas.js';

/** `input` is a code as typed, or a pasted link. */
export function findInvitedPact(database: Database, input: string): Promise<PactRecord | null> {
  return findPactByInviteCode(database, normalizeInviteCode(input));
}

/** The code of a hidden owner, or of a pact other than `expectedPactId`, is refused like an unknown one. */
export async function requireInvitedPact(
  database: Database,
  userId: string,
  input: string,
  expectedPactId?: string,
): Promise<PactRecord> {
  const pact = await findInvitedPact(database, input);
  const isExpected = pact && pact.id === (expectedPactId ?? pact.id);
  if (!isExpected || !(await isVisible(database, userId, pact.owner.id))) {
    throw new ApiError('invite_not_found', 'code: matches no pact', { field: 'code' });
  }
  return pact;
}

export async function getInvite(
  { pool, clock }: Dependencies,
  userId: string,
  input: string,
): Promise<Invite> {
  const pact = await requireInvitedPact(pool, userId, input);
  const status = await findMembershipStatus(pool, { pactId: pact.id, userId });
  const latestRound = await findLatestRound(pool, pact.id);
  const timeZone = pact.timeZone ?? pact.ownerTimeZone;
  return {
    code: pact.inviteCode,
    pactId: pact.id,
    terms: pact.terms,
    timeZone: pact.timeZone,
    ownerName: pact.owner.displayName,
    ownerSpecies: pact.owner.species,
    memberCount: pact.memberCount,
    state: pact.state,
    isFull: isPactFull(pact),
    holidays: listUpcomingHolidays(pact, latestRound, timeZone, clock.now()),
    membership: status === 'requested' || status === 'active' ? status : 'none',
  };
}
