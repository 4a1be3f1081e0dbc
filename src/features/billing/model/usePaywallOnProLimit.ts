import { useEffect } from 'react';

import { invalidateCurrentUser } from '@/features/session/model/useCurrentUser';
import { isProRequiredError, type ProRequiredCode } from '@/shared/api/proRequiredError';
import { queryClient } from '@/shared/api/queryClient';

import type { Benefit } from './benefits';
import { openPaywall } from './openPaywall';

const BENEFIT_BY_CODE: Record<ProRequiredCode, Benefit> = {
  pro_required_money_pact: 'pacts',
  pro_required_members: 'members',
  pro_required_round_length: 'roundLength',
  pro_required_species: 'species',
  pro_required_next_round: 'nextRound',
  pro_required_reports: 'reports',
};

/**
 * Opens the Paywall when any mutation meets a Pro limit. Queries are left out, because they refetch
 * without a tap.
 */
export function usePaywallOnProLimit(): void {
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        const error: unknown = event.action.error;
        if (!isProRequiredError(error)) return;
        // The cached plan allowed the request, so it may be out of date.
        void invalidateCurrentUser();
        openPaywall(BENEFIT_BY_CODE[error.code]);
      }),
    [],
  );
}
