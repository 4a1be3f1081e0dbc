import { addHours } from 'date-fns/addHours';
import { isAfter } from 'date-fns/isAfter';

import { LIMITS } from '@/shared/api/limits.gen';

import type { HelpReply, HelpRequest } from '../api/helpApi';

/** Appends `reply` if it answers `request` and is not there yet. */
export function addReply(request: HelpRequest, reply: HelpReply): HelpRequest {
  const isNew =
    reply.helpRequestId === request.id && request.replies.every(({ id }) => id !== reply.id);
  return isNew ? { ...request, replies: [...request.replies, reply] } : request;
}

/** Puts `request` first, unless `requests` already has it. */
export function addRequest(requests: HelpRequest[], request: HelpRequest): HelpRequest[] {
  if (requests.some(({ id }) => id === request.id)) return requests;
  return [request, ...requests].slice(0, LIMITS.helpListSize);
}

export function isRecent({ createdAt }: HelpRequest, now: Date): boolean {
  return isAfter(addHours(createdAt, LIMITS.helpWaitingHours), now);
}

/** Each friend's latest request in a pact, while it is recent and the viewer has not answered it. */
export function selectWaitingRequests(
  newestFirst: readonly HelpRequest[],
  viewerId: string | null,
  now: Date,
): HelpRequest[] {
  return newestFirst.filter(
    (request) =>
      request ===
        newestFirst.find(
          ({ person, pact }) => person.id === request.person.id && pact.id === request.pact.id,
        ) &&
      request.person.id !== viewerId &&
      isRecent(request, now) &&
      request.replies.every(({ from }) => from.id !== viewerId),
  );
}
