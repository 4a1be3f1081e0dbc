// A menu that would hold only "Report or block" is skipped in favour of the safety sheet itself.
import type { Cheer, FeedItem, Pact, Person } from '@/shared/api/types';

import type { DetailSheet } from './DetailSheet';

export function getCheckInSafetySheet({ person, checkIn }: FeedItem): DetailSheet {
  return { kind: 'safety', person, subject: { kind: 'checkIn', checkInId: checkIn.id } };
}

export function getCheerSafetySheet({ id, from }: Cheer): DetailSheet {
  return { kind: 'safety', person: from, subject: { kind: 'cheer', cheerId: id } };
}

export function getMemberSafetySheet(person: Person): DetailSheet {
  return { kind: 'safety', person, subject: { kind: 'member' } };
}

export function getCheckInMenuSheet(item: FeedItem, now: Date): DetailSheet {
  const { challengeableUntil } = item;
  const canChallenge =
    challengeableUntil !== null && now.getTime() <= Date.parse(challengeableUntil);
  return canChallenge ? { kind: 'checkInMenu', item } : getCheckInSafetySheet(item);
}

export function getMemberMenuSheet(pact: Pact, person: Person): DetailSheet {
  return pact.isOwner ? { kind: 'memberMenu', person } : getMemberSafetySheet(person);
}
