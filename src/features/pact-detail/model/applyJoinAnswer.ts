import type { PactDetail, Schemas } from '@/shared/api/types';

import type { RequestAnswer } from '../api/pactDetailApi';

export type JoinAnswer = { request: Schemas['JoinRequest']; answer: RequestAnswer };

/** Removes the answered request, and adds an approved person to the members. It is idempotent. */
export function applyJoinAnswer(detail: PactDetail, { request, answer }: JoinAnswer): PactDetail {
  const { pact } = detail;
  const { pactId, person } = request;
  if (pactId !== pact.id) return detail;
  const joinRequests = detail.joinRequests.filter((each) => each.person.id !== person.id);
  const isMember = pact.members.some(({ id }) => id === person.id);
  if (answer === 'deny' || isMember) return { ...detail, joinRequests };
  const members = [...pact.members, { ...person, lastKeptDate: null }];
  return { ...detail, joinRequests, pact: { ...pact, members, memberCount: pact.memberCount + 1 } };
}
