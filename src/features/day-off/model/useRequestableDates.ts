import { useHome, useHomePact } from '@/features/check-ins/model/useQueuedViews';
import { useUserId } from '@/features/session/model/sessionStore';
import { useNow } from '@/shared/time/useNow';

import { listRequestableDates } from './dayOffDates';

/** Reads Home's cache, which holds every current pact and open request. */
export function useRequestableDates(pactId: string): string[] {
  const viewerId = useUserId();
  const now = useNow();
  const pact = useHomePact(pactId);
  const openRequests = useHome().data?.dayOffRequests ?? [];
  return pact ? listRequestableDates(pact, { openRequests, viewerId, now }) : [];
}
