import type { ReactNode } from 'react';

import { describeCheckoutError, type Checkout } from '@/features/billing/model/useCheckout';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

type Props = { checkout: Checkout };

/** The result of a purchase or a restore that left the user on the offer. */
export function CheckoutNotice({ checkout: { data: outcome, error } }: Props): ReactNode {
  const text = error ? describeCheckoutError(error) : outcome && t(`paywall.outcome.${outcome}`);
  useAnnouncement(text);
  if (!text) return null;
  const isFailure = error !== null || outcome === 'failed';
  return (
    <Notice
      icon={isFailure ? 'alert-circle-outline' : 'information-circle-outline'}
      tone={isFailure ? 'danger' : 'neutral'}
      text={text}
    />
  );
}
