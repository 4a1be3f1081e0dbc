import type { ComponentProps, ReactNode } from 'react';

import type { Benefit } from '@/features/billing/model/benefits';
import { openPaywall } from '@/features/billing/model/openPaywall';
import { ProLock } from '@/features/billing/ui/ProLock';
import { t } from '@/shared/i18n/i18n';
import { ListRow } from '@/shared/ui/ListRow';
import { Touchable } from '@/shared/ui/Touchable';

type Props = Pick<ComponentProps<typeof ListRow>, 'title' | 'caption' | 'leading'> & {
  benefit: Benefit;
};

/** A row with a lock, which opens the Paywall. */
export function LockedRow({ benefit, ...rowProps }: Props): ReactNode {
  return (
    <Touchable
      label={t('reports.lockedLabel', { title: rowProps.title })}
      onPress={() => openPaywall(benefit)}
    >
      <ListRow {...rowProps} trailing={<ProLock />} />
    </Touchable>
  );
}
