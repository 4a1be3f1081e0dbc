import type { ReactNode } from 'react';

import type { Checkout } from '@/features/billing/model/useCheckout';
import type { BillingPlan } from '@/shared/adapters/Billing';
import { useIsOffline } from '@/shared/api/connectivity';
import { t } from '@/shared/i18n/i18n';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/typography';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';

import { describePlanPrice } from '../model/plans';
import { CheckoutNotice } from './CheckoutNotice';

/** `plan` is undefined until the prices have loaded. */
type Props = { plan?: BillingPlan; checkout: Checkout };

export function PurchasePanel({ plan, checkout }: Props): ReactNode {
  const isOffline = useIsOffline();
  const trialDays = plan?.trialDays ?? 0;
  const isRestoring = checkout.isPending && checkout.variables.type === 'restore';
  return (
    <BottomPanel>
      {isOffline && plan ? (
        <Notice icon="cloud-offline-outline" tone="warning" text={t('paywall.offline')} />
      ) : (
        <CheckoutNotice checkout={checkout} />
      )}
      <Button
        title={trialDays > 0 ? t('paywall.startTrial', { trialDays }) : t('paywall.subscribe')}
        isDisabled={!plan || isOffline || isRestoring}
        isLoading={checkout.isPending && !isRestoring}
        onPress={plan && (() => checkout.mutate({ type: 'purchase', planId: plan.id }))}
      />
      {plan && (
        <Text
          variant="caption"
          tone="neutral"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('paywall.priceSummary', { price: describePlanPrice(plan) })}
        </Text>
      )}
    </BottomPanel>
  );
}
