import { router } from 'expo-router';

import { queryClient } from '@/shared/api/queryClient';

import type { HelpRequest } from '../api/helpApi';
import { getHelpRequestQuery } from './helpQueries';

/** Opens the request's screen on the listed copy, so that it shows at once and offline. */
export function openHelpRequest(request: HelpRequest): void {
  queryClient.setQueryData(getHelpRequestQuery(request.id).queryKey, request);
  router.navigate(`/help/${request.id}`);
}
