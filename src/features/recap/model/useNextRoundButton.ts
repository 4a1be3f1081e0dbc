import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { openPaywall } from '@/features/billing/model/openPaywall';
import { useIsPro } from '@/features/billing/model/useIsPro';
import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import type { ButtonProps } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/toast';

import { startNextRound } from '../api/recapApi';

/** Clones the recap's round in one tap, or opens the Paywall without Pro. */
export function useNextRoundButton({ pact, round }: Schemas['Recap']): ButtonProps {
  const { haptics } = useAdapters();
  const isPro = useIsPro();
  const mutation = useMutation({
    mutationFn: () => startNextRound(round.id),
    onSuccess: async ({ index, startDate }) => {
      await invalidatePact(pact.id);
      haptics.playEffect('success');
      showToast(t('recap.nextRoundStarted', { index, date: formatDate(startDate) }));
      router.dismissTo(`/pact/${pact.id}`);
    },
    onError: () => void invalidatePact(pact.id),
  });

  const title = t('recap.nextRound');
  if (isPro) return { title, isLoading: mutation.isPending, onPress: () => mutation.mutate() };
  return {
    title: t('paywall.lockedOption', { option: title }),
    icon: 'lock-closed',
    onPress: () => openPaywall('nextRound'),
  };
}
