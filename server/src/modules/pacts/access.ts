import type { Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { ApiError } from '../../domain/errors.js';
import { findPactWithMembership, lockPact, type PactRecord } from './queries.js';

/** A non-member cannot tell a pact that exists from one that does not. */
export function createNotMemberError(): ApiError {
  return new ApiError('not_found', 'The resource does not exist in a pact of the caller');
}

export function createMemberNotFoundError(): ApiError {
  const message = 'userId: must be another active member of the pact';
  return new ApiError('member_not_found', message, { field: 'userId' });
}

export async function requireMember(
  database: Database,
  pactId: string,
  userId: string,
): Promise<PactRecord> {
  const pact = await findPactWithMembership(database, pactId, userId);
  if (pact?.membership !== 'active') throw createNotMemberError();
  return pact;
}

export function assertOwner(pact: PactRecord, userId: string): void {
  if (pact.owner.id !== userId) {
    throw new ApiError('owner_required', 'The caller is not the owner of the pact');
  }
}

export async function requireOwner(
  database: Database,
  pactId: string,
  userId: string,
): Promise<PactRecord> {
  const pact = await requireMember(database, pactId, userId);
  assertOwner(pact, userId);
  return pact;
}

export async function lockOwnedPact(
  transaction: Transaction,
  pactId: string,
  userId: string,
): Promise<PactRecord> {
  await lockPact(transaction, pactId);
  return requireOwner(transaction, pactId, userId);
}

export function hasPactEnded({ state }: Pick<PactRecord, 'state'>): boolean {
  return state === 'ended' || state === 'archived';
}

export function assertPactOpen(pact: PactRecord): void {
  if (hasPactEnded(pact)) throw new ApiError('pact_ended', `The pact is ${pact.state}`);
}

export function isPactFull(pact: PactRecord): boolean {
  return pact.memberCount >= pact.terms.maxMembers;
}
