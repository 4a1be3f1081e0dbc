import { homeQuery } from '@/features/pacts/model/pactQueries';
import { patchQuery } from '@/shared/api/patchQuery';
import type { Home } from '@/shared/api/types';

import type { HelpRequest } from '../api/helpApi';

export function updateHomeHelpRequests(update: (requests: HelpRequest[]) => HelpRequest[]): void {
  patchQuery<Home>(homeQuery.queryKey, (home) => ({
    ...home,
    helpRequests: update(home.helpRequests),
  }));
}
