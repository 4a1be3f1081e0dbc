import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Benefit } from '@/features/billing/model/benefits';
import type { Checkout } from '@/features/billing/model/useCheckout';
import { referralsQuery } from '@/features/referrals/model/referralQueries';
import { InviteFriendsRow } from '@/features/referrals/ui/InviteFriendsRow';
import type { BillingPlan } from '@/shared/adapters/Billing';
import { t } from '@/shared/i18n/i18n';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { usePlans } from '../model/plans';
import { BenefitGrid } from './BenefitGrid';
import { PaywallHeading } from './PaywallHeading';
import { PlanPicker } from './PlanPicker';
import { PlansFallback } from './PlansFallback';
import { ProHero } from './ProHero';
import { PurchasePanel } from './PurchasePanel';
import { RenewalTerms } from './RenewalTerms';
import { UnavailableCard } from './UnavailableCard';

type Props = {
  benefit?: Benefit;
  /** Describes the Pro that the user has from the referral reward. */
  rewardStatus?: string;
  checkout: Checkout;
};

export function OfferView({ benefit, rewardStatus, checkout }: Props): ReactNode {
  const plansQuery = usePlans();
  const canEarnReward = !useQuery(referralsQuery).data?.rewardedAt;
  const [planId, setPlanId] = useState<BillingPlan['id']>('yearly');
  const plans = plansQuery.data;
  const plan = plans?.find(({ id }) => id === planId) ?? plans?.[0];
  const isUnavailable = plans?.length === 0 || checkout.data === 'unavailable';
  const headingKey = benefit ? (`paywall.benefits.${benefit}` as const) : 'paywall.general';

  const header = (
    <Header navigation="close" title={t('paywall.title')}>
      {!isUnavailable && (
        <Button
          title={t('paywall.restore')}
          variant="plain"
          size="medium"
          isLoading={checkout.isPending && checkout.variables.type === 'restore'}
          onPress={checkout.isPending ? undefined : () => checkout.mutate({ type: 'restore' })}
        />
      )}
    </Header>
  );
  const footer = isUnavailable ? (
    <ActionBar
      primary={{
        title: t('referrals.title'),
        icon: 'gift-outline',
        onPress: () => router.push('/me/invite-friends'),
      }}
    />
  ) : (
    <PurchasePanel plan={plan} checkout={checkout} />
  );

  return (
    <Screen hidesOfflineBanner header={header} footer={footer}>
      <ScrollContent>
        <ProHero />
        <PaywallHeading title={t(`${headingKey}.title`)} message={t(`${headingKey}.message`)} />
        {rewardStatus && (
          <Notice
            icon="gift-outline"
            tone="success"
            text={t('paywall.rewardKept', { status: rewardStatus })}
          />
        )}
        <BenefitGrid leadBenefit={benefit} />
        {isUnavailable ? (
          <UnavailableCard canEarnReward={canEarnReward} />
        ) : (
          <>
            {plans && plan ? (
              <PlanPicker plans={plans} selectedId={plan.id} onSelect={setPlanId} />
            ) : (
              <PlansFallback query={plansQuery} />
            )}
            {canEarnReward && (
              <Card isFlush>
                <InviteFriendsRow />
              </Card>
            )}
            <RenewalTerms />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
