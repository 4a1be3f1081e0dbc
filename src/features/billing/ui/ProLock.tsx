import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { Pill } from '@/shared/ui/Pill';

/** Marks an option that opens the Paywall. */
export function ProLock(): ReactNode {
  return <Pill text={t('paywall.pro')} tone="warning" icon="lock-closed" />;
}
