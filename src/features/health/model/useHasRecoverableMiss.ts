import { getHealthRule } from '@/features/pacts/model/getHealthRule';
import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import type { Pact } from '@/shared/api/types';
import { useNow } from '@/shared/time/useNow';

import { useHealthQuery } from './useHealthQuery';

/** True when health data shows that a miss of today was kept after all, and while it is being read. */
export function useHasRecoverableMiss(pacts: readonly Pact[]): boolean {
  const now = useNow();
  const misses = pacts.flatMap((pact) => {
    const { action, today } = getPactPresentation(pact, now);
    const rule = getHealthRule(pact.terms.habit);
    return action === 'lateCheckIn' && today && rule ? [{ pact, rule, day: today.day }] : [];
  });
  const missKeys = misses.map(({ pact, day }) => `${pact.id}/${day.date}`);
  const { data: findings, isFetching } = useHealthQuery(['misses', ...missKeys], (health) =>
    Promise.all(misses.map(({ rule, day }) => rule.readFinding(health, day))),
  );
  return misses.length > 0 && (isFetching || (findings ?? []).some((finding) => finding?.result));
}
