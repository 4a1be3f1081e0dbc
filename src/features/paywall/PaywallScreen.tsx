import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BENEFITS } from '@/features/billing/model/benefits';
import { describeProStatus } from '@/features/billing/model/describeProStatus';
import { useCheckout } from '@/features/billing/model/useCheckout';
import { useIsPro } from '@/features/billing/model/useIsPro';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { useNow } from '@/shared/time/useNow';

import { OfferView } from './ui/OfferView';
import { SubscribedView } from './ui/SubscribedView';
import { WaitingView } from './ui/WaitingView';

export function PaywallScreen(): ReactNode {
  const params = useLocalSearchParams<{ benefit?: string }>();
  const benefit = BENEFITS.find((name) => name === params.benefit);
  const user = useCurrentUser().data;
  const isPro = useIsPro();
  const now = useNow();
  const checkout = useCheckout();
  const proStatus = user && isPro ? describeProStatus(user, now) : undefined;

  // Pro from the referral reward runs out, so its holder can still subscribe.
  if (proStatus && user?.pro.source !== 'referral') {
    return <SubscribedView benefit={benefit} status={proStatus} isNew={!checkout.isIdle} />;
  }
  const isResending = checkout.isPending && checkout.variables.type === 'resend';
  const outcome = isResending ? 'unconfirmed' : checkout.data;
  if (outcome === 'pending' || outcome === 'unconfirmed') {
    return (
      <WaitingView
        outcome={outcome}
        isRetrying={isResending}
        onRetry={() => checkout.mutate({ type: 'resend' })}
      />
    );
  }
  return <OfferView benefit={benefit} rewardStatus={proStatus} checkout={checkout} />;
}
