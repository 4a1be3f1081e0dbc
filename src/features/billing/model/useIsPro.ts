import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { useNow } from '@/shared/time/useNow';

/** Compares `proUntil` with the clock, so that a cached user lapses on time, offline too. */
export function useIsPro(): boolean {
  const proUntil = useCurrentUser().data?.proUntil;
  const now = useNow();
  return typeof proUntil === 'string' && Date.parse(proUntil) > now.getTime();
}
