import type { ReactNode } from 'react';

import type { Benefit } from '@/features/billing/model/benefits';
import { openStoreSubscriptions } from '@/features/billing/model/openStoreSubscriptions';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { BenefitGrid } from './BenefitGrid';
import { PaywallHeading } from './PaywallHeading';
import { ProHero } from './ProHero';
import { RenewalTerms } from './RenewalTerms';

type Props = { benefit?: Benefit; status: string; isNew: boolean };

export function SubscribedView({ benefit, status, isNew }: Props): ReactNode {
  useAnnouncement(isNew ? t('paywall.welcome.title') : undefined);
  const exitButton = { title: t(isNew ? 'common.continue' : 'common.done'), onPress: navigateBack };
  return (
    <Screen
      header={<Header navigation="close" title={t('paywall.title')} />}
      footer={<ActionBar primary={exitButton} />}
    >
      <ScrollContent>
        <ProHero isCelebrating={isNew} />
        <PaywallHeading
          {...t(isNew ? 'paywall.welcome' : 'paywall.subscribed', { returnObjects: true })}
        />
        <Notice icon="checkmark-circle" tone="success" text={status} />
        <BenefitGrid leadBenefit={benefit} />
        {!isNew && (
          <Button title={t('paywall.manage')} variant="outlined" onPress={openStoreSubscriptions} />
        )}
        <RenewalTerms />
      </ScrollContent>
    </Screen>
  );
}
