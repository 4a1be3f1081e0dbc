import { useSocketEvent } from '@/shared/api/socketEvents';

import { cacheHelpRequest, refreshHelpQueries } from './helpQueries';
import { addRequest } from './helpRequests';
import { updateHomeHelpRequests } from './homeHelpRequests';
import { receiveHelpReply } from './receiveHelpReply';

/** Writes live help requests and replies into the cache. */
export function useHelpEvents(): void {
  useSocketEvent('help:new', (request) => {
    cacheHelpRequest(request);
    updateHomeHelpRequests((requests) => addRequest(requests, request));
  });
  useSocketEvent('help:reply', receiveHelpReply);
  useSocketEvent('pact:update', refreshHelpQueries);
}
