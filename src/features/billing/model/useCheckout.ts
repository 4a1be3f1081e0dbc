import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Billing, BillingPlan, PurchaseResult } from '@/shared/adapters/Billing';
import { isRefusal } from '@/shared/api/ApiError';
import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';

import { redeemReceipt } from './redeemReceipt';

/** `resend` restores the purchase whose receipt is `unconfirmed`. */
type CheckoutRequest =
  { type: 'purchase'; planId: BillingPlan['id'] } | { type: 'restore' | 'resend' };

/** `unconfirmed`: the store granted a receipt that did not reach the server. */
type CheckoutOutcome = PurchaseResult['outcome'] | 'nothingToRestore' | 'unconfirmed';

export type Checkout = UseMutationResult<CheckoutOutcome, Error, CheckoutRequest>;

async function confirmReceipt(receipt: string): Promise<CheckoutOutcome> {
  try {
    await redeemReceipt(receipt);
    return 'success';
  } catch (error) {
    if (isRefusal(error)) throw error;
    // The store keeps the receipt, and `useReceiptSync` sends it later.
    return 'unconfirmed';
  }
}

async function runCheckout(billing: Billing, request: CheckoutRequest): Promise<CheckoutOutcome> {
  if (request.type !== 'purchase') {
    const entitlement = await billing.restore();
    return entitlement ? confirmReceipt(entitlement.receipt) : 'nothingToRestore';
  }
  const result = await billing.purchase(request.planId);
  return result.outcome === 'success' ? confirmReceipt(result.entitlement.receipt) : result.outcome;
}

/** An error is the server's refusal of the receipt, or a failure of the store. */
export function describeCheckoutError(error: Error): string {
  return isRefusal(error) ? getErrorMessage(error) : t('paywall.storeError');
}

export function useCheckout(): Checkout {
  const { billing, haptics } = useAdapters();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (request: CheckoutRequest) =>
      runCheckout(billing, request).catch((error: unknown): CheckoutOutcome => {
        // The purchase stands when the store fails during a resend, so the offer must not return.
        if (request.type === 'resend' && !isRefusal(error)) return 'unconfirmed';
        throw error;
      }),
    onSuccess: (outcome) => {
      if (outcome === 'success') haptics.playEffect('success');
    },
  });
}
