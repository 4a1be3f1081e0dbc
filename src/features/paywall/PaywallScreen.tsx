import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';

export function PaywallScreen(): ReactNode {
  return <Screen header={<Header navigation="close" title={t('paywall.title')} />}>{null}</Screen>;
}
