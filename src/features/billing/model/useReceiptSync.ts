import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { currentUserQuery } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Entitlement } from '@/shared/adapters/Billing';
import { hasErrorCode } from '@/shared/api/ApiError';
import { useIsOffline } from '@/shared/api/connectivity';
import { queryClient } from '@/shared/api/queryClient';
import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { redeemReceipt } from './redeemReceipt';

function extendsSubscription({ proUntil }: Entitlement, { pro }: User, now: Date): boolean {
  const paidUntilMs = pro.subscription ? Date.parse(pro.subscription.expiresAt) : 0;
  return Date.parse(proUntil) > Math.max(paidUntilMs, now.getTime());
}

/**
 * Sends the store's receipt when the server lacks it: after a failed request, a pending purchase
 * or a renewal. It checks at start, on foreground and on reconnection.
 */
export function useReceiptSync(): void {
  const { billing, clock } = useAdapters();
  const isOffline = useIsOffline();
  // Resending another account's receipt would only use up the purchase rate limit.
  const otherAccountReceiptRef = useRef<string>(null);

  async function sendMissingReceipt(): Promise<void> {
    const entitlement = await billing.currentEntitlement();
    if (!entitlement || entitlement.receipt === otherAccountReceiptRef.current) return;
    const user = await queryClient.ensureQueryData(currentUserQuery);
    if (!extendsSubscription(entitlement, user, clock.getNow())) return;
    try {
      await redeemReceipt(entitlement.receipt);
      if (!user.pro.subscription) showToast(t('paywall.outcome.success'));
    } catch (error) {
      if (!hasErrorCode(error, 'receipt_in_use')) throw error;
      otherAccountReceiptRef.current = entitlement.receipt;
    }
  }

  const syncReceipt = useEffectEvent(() => {
    sendMissingReceipt().catch((error: unknown) => {
      console.info('The receipt sync failed, and runs again on the next foreground.', error);
    });
  });

  useEffect(() => {
    if (!isOffline) syncReceipt();
  }, [isOffline]);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) syncReceipt();
      }),
    [],
  );
}
