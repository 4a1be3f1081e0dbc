import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useIsPro } from '@/features/billing/model/useIsPro';
import { getPactType } from '@/features/pact-types/pactTypes';
import type { PactDraft } from '@/features/pact-types/setup/PactSetup';
import { getPactDetailQuery, invalidatePact } from '@/features/pacts/model/pactQueries';
import { invalidateCurrentUser } from '@/features/session/model/useCurrentUser';
import { isProRequiredError } from '@/shared/api/proRequiredError';
import { queryClient } from '@/shared/api/queryClient';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { createPact } from '../api/newPactApi';
import { extractTerms } from './pactDraft';

export type CreatePactMutation = UseMutationResult<Pact, Error, PactDraft>;

function hasTermsOf(pact: Pact, draft: PactDraft): boolean {
  return hashKey([pact.terms]) === hashKey([extractTerms(draft)]);
}

/**
 * Every attempt sends the same id, so a retry after a lost response creates no second pact. It
 * returns the first one, without any answer that was edited in between.
 */
export function useCreatePact(): CreatePactMutation {
  const [pactId] = useState(() => randomUUID());
  const isPro = useIsPro();
  const failedDraftsRef = useRef<PactDraft[]>([]);
  const mutation = useMutation({
    meta: { showsOwnError: true },
    mutationFn: async (draft: PactDraft) => {
      const pact = await createPact(pactId, extractTerms(draft));
      await getPactType(draft.habit.type).setup.saveDeviceData?.(pact.id, draft);
      return pact;
    },
    onError: (_error, draft) => void failedDraftsRef.current.push(draft),
    onSuccess: (pact, draft) => {
      const isFromEarlierDraft =
        !hasTermsOf(pact, draft) &&
        failedDraftsRef.current.some((failedDraft) => hasTermsOf(pact, failedDraft));
      if (isFromEarlierDraft) showToast(t('newPact.confirm.earlierAnswers'), 'error');
      // The invite screen opens with this instead of waiting for a second request.
      const detail: PactDetail = {
        pact,
        joinRequests: [],
        grid: [],
        gridWeekStartDate: null,
        earlierKeptCount: 0,
        holidays: [],
        rounds: [],
        challenges: [],
        dayOffRequests: [],
        sentNudges: [],
        recentMisses: [],
      };
      queryClient.setQueryData(getPactDetailQuery(pact.id).queryKey, detail);
      void invalidatePact(pact.id);
    },
    // Both a new pact and a refusal can mean that the cached plan is out of date.
    onSettled: () => void invalidateCurrentUser(),
  });

  // A purchase on the Paywall lifts the limit, so the same draft can be confirmed again.
  const { error, reset } = mutation;
  useEffect(() => {
    if (isPro && isProRequiredError(error)) reset();
  }, [error, isPro, reset]);

  return mutation;
}
