import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { getPactQueryKey, invalidatePact } from '@/features/pacts/model/pactQueries';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Round, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { fetchRoundPreview, startRound } from '../api/pactDetailApi';

const PREVIEW_REFETCH_INTERVAL_MS = 60_000;

/** The start date depends on the current time, so the preview is refreshed and never kept. */
export function useRoundPreview(
  pactId: string,
  roundDays: number,
): UseQueryResult<Schemas['RoundPreview']> {
  return useQuery({
    queryKey: getPactQueryKey(pactId, 'round-preview', String(roundDays)),
    queryFn: () => fetchRoundPreview(pactId, roundDays),
    gcTime: 0,
    refetchInterval: PREVIEW_REFETCH_INTERVAL_MS,
  });
}

export function useStartRound(pactId: string): UseMutationResult<Round, Error, number> {
  const { haptics } = useAdapters();
  // One id for all attempts, so that a retry after a lost response returns the same round.
  const [id] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (roundDays: number) => startRound(pactId, { id, roundDays }),
    onSuccess: async ({ index }) => {
      await invalidatePact(pactId);
      haptics.playEffect('success');
      showToast(t('pactDetail.start.started', { index }));
      router.dismissTo(`/pact/${pactId}`);
    },
    onError: () => void invalidatePact(pactId),
  });
}
