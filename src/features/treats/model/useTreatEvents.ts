import { refreshQueries } from '@/shared/api/refreshQueries';
import { useSocketEvent } from '@/shared/api/socketEvents';

import { treatsQuery } from './treatsQuery';

function refreshTreats(): void {
  refreshQueries(treatsQuery.queryKey);
}

export function useTreatEvents(): void {
  useSocketEvent('treat:update', refreshTreats);
  useSocketEvent('meal:update', refreshTreats);
  useSocketEvent('pact:update', refreshTreats);
}
