import { getHealthRule } from '@/features/pacts/model/getHealthRule';
import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import type { Pact } from '@/shared/api/types';
import { useNow } from '@/shared/time/useNow';

import { useHealthQuery } from './useHealthQuery';

type RecoverableMisses = {
  /** Today's misses that health data shows were kept after all. Before the first read, all that it might. */
  misses: { roundId: string; date: string }[];
  isReading: boolean;
};

export function useRecoverableMisses(pacts: readonly Pact[]): RecoverableMisses {
  const now = useNow();
  const candidates = pacts.flatMap((pact) => {
    const { action, today } = getPactPresentation(pact, now);
    const rule = getHealthRule(pact.terms.habit);
    if (action !== 'lateCheckIn' || !today || !rule || !pact.round) return [];
    return [{ roundId: pact.round.id, rule, day: today.day }];
  });
  const candidateKeys = candidates.map(({ roundId, day }) => `${roundId}/${day.date}`);
  const query = useHealthQuery(['misses', ...candidateKeys], (health) =>
    Promise.all(candidates.map(({ rule, day }) => rule.readFinding(health, day))),
  );
  return {
    misses: candidates
      .filter((_, index) => query.isPending || query.data?.[index]?.result)
      .map(({ roundId, day }) => ({ roundId, date: day.date })),
    isReading: candidates.length > 0 && query.isFetching,
  };
}
