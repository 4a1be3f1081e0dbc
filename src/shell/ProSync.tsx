import { usePaywallOnProLimit } from '@/features/billing/model/usePaywallOnProLimit';
import { useReceiptSync } from '@/features/billing/model/useReceiptSync';
import { useReferralEvents } from '@/features/referrals/model/referralQueries';

/** Keeps the app in step with the user's Pro. It is a leaf, so its updates render no screen. */
export function ProSync(): null {
  useReceiptSync();
  useReferralEvents();
  usePaywallOnProLimit();
  return null;
}
