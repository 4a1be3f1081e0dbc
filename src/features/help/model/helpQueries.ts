// The quit pact type imports this module, so an import from features/pacts would form a cycle.
import type { UseQueryOptions } from '@tanstack/react-query';

import { patchQuery } from '@/shared/api/patchQuery';
import { queryClient } from '@/shared/api/queryClient';
import { refreshQueries } from '@/shared/api/refreshQueries';

import {
  fetchHelpRequest,
  fetchHelpRequests,
  type HelpReply,
  type HelpRequest,
} from '../api/helpApi';
import { addReply, addRequest } from './helpRequests';

export const HELP_KEY_PREFIX = 'help';

export function getHelpRequestQuery(helpRequestId: string): UseQueryOptions<HelpRequest> {
  return {
    queryKey: [HELP_KEY_PREFIX, 'request', helpRequestId],
    queryFn: () => fetchHelpRequest(helpRequestId),
    staleTime: 0,
  };
}

export function getHelpListQuery(pactId: string): UseQueryOptions<HelpRequest[]> {
  return {
    queryKey: [HELP_KEY_PREFIX, 'list', pactId],
    queryFn: () => fetchHelpRequests(pactId),
    staleTime: 0,
  };
}

export function refreshHelpQueries(): void {
  refreshQueries([HELP_KEY_PREFIX]);
}

/** Keeps a cached copy of `request`, which can have more replies than the argument. */
export function cacheHelpRequest(request: HelpRequest): void {
  queryClient.setQueryData<HelpRequest>(
    getHelpRequestQuery(request.id).queryKey,
    (cachedRequest) => cachedRequest ?? request,
  );
  patchQuery<HelpRequest[]>(getHelpListQuery(request.pact.id).queryKey, (requests) =>
    addRequest(requests, request),
  );
}

export function cacheHelpReply(reply: HelpReply): void {
  patchQuery<HelpRequest>(getHelpRequestQuery(reply.helpRequestId).queryKey, (request) =>
    addReply(request, reply),
  );
  patchQuery<HelpRequest[]>(getHelpListQuery(reply.pactId).queryKey, (requests) =>
    requests.map((request) => addReply(request, reply)),
  );
}
