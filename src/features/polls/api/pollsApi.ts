import { callApi } from '@/shared/api/callApi';

import type { Poll, PollKind, VoteChoice } from '../model/poll';

export function fetchPoll(kind: PollKind, id: string): Promise<Poll> {
  return kind === 'challenge'
    ? callApi('get', '/challenges/{challengeId}', { path: { challengeId: id } })
    : callApi('get', '/day-off-requests/{dayOffRequestId}', { path: { dayOffRequestId: id } });
}

export function castVote(kind: PollKind, id: string, choice: VoteChoice): Promise<Poll> {
  const body = { choice };
  return kind === 'challenge'
    ? callApi('post', '/challenges/{challengeId}/vote', { path: { challengeId: id }, body })
    : callApi('post', '/day-off-requests/{dayOffRequestId}/vote', {
        path: { dayOffRequestId: id },
        body,
      });
}
