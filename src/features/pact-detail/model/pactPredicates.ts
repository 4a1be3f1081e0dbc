import type { Pact, Person, Round } from '@/shared/api/types';

/** True for a member of a pact that has not ended. */
export function isParticipating({ membership, state }: Pact): boolean {
  return membership === 'active' && (state === 'recruiting' || state === 'active');
}

export function canCheerPerson(pact: Pact, person: Person, viewerId: string | null): boolean {
  const isMember = pact.members.some(({ id }) => id === person.id);
  return isParticipating(pact) && isMember && person.id !== viewerId;
}

export function isFull({ memberCount, terms }: Pact): boolean {
  return memberCount >= terms.maxMembers;
}

export function isFinished({ state }: Round): boolean {
  return state !== 'active';
}
