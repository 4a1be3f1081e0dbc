import { homeQuery } from '@/features/pacts/model/pactQueries';
import { queryClient } from '@/shared/api/queryClient';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';

import type { HelpRequest } from '../api/helpApi';

export function updateHomeHelpRequests(update: (requests: HelpRequest[]) => HelpRequest[]): void {
  queryClient.setQueryData(
    homeQuery.queryKey,
    (home) => home && { ...home, helpRequests: update(home.helpRequests) },
  );
  restartActiveFetches(homeQuery.queryKey);
}
