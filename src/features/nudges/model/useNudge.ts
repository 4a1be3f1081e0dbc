import { useIsMutating, useMutation } from '@tanstack/react-query';

import { getPactDetailQuery, invalidatePact } from '@/features/pacts/model/pactQueries';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { patchQuery } from '@/shared/api/patchQuery';
import type { PactDetail, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

import { createNudge } from '../api/nudgesApi';
import type { NudgeTarget } from './listNudgeTargets';

function cacheNudge(nudge: Schemas['Nudge']): void {
  patchQuery<PactDetail>(getPactDetailQuery(nudge.pact.id).queryKey, (detail) => {
    const otherNudges = detail.sentNudges.filter(
      ({ targetUserId, date }) => targetUserId !== nudge.targetUserId || date !== nudge.date,
    );
    return { ...detail, sentNudges: [...otherNudges, nudge] };
  });
}

/** `isNudged` is true from the tap on, in every control of `target`, and reverts on a failure. */
export function useNudge(target: NudgeTarget): {
  isNudged: boolean;
  label: string;
  sendNudge: () => void;
} {
  const { pactId, roundId, date, person } = target;
  const { haptics } = useAdapters();
  const mutationKey = ['nudge', roundId, person.id, date];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => createNudge({ roundId, targetUserId: person.id, date }),
    onMutate: () => haptics.playEffect('success'),
    onSuccess: cacheNudge,
    onError: () => void invalidatePact(pactId),
  });
  const isNudged = useIsMutating({ mutationKey }) > 0 || target.isNudged;
  const label = t(isNudged ? 'nudges.sentLabel' : 'nudges.sendLabel', { name: person.displayName });
  return { isNudged, label, sendNudge: () => mutate() };
}
