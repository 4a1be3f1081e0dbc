import type { ReactNode } from 'react';

import { openPaywall } from '@/features/billing/model/openPaywall';
import { useIsPro } from '@/features/billing/model/useIsPro';
import { ProLock } from '@/features/billing/ui/ProLock';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import { Notice } from '@/shared/ui/Notice';

type Props = {
  /** Called before the Paywall opens, which an open sheet would cover. */
  onLeave: () => void;
};

/** For the owner of a round that started without Pro. */
export function LockedHealthRow({ onLeave }: Props): ReactNode {
  const { name } = useAdapters().health;
  const isPro = useIsPro();
  if (isPro) return <Notice icon="heart-outline" text={t('health.nextRound')} />;

  function showPaywall(): void {
    onLeave();
    openPaywall('health');
  }

  return (
    <Card isFlush>
      <ListRow
        title={t('health.fillIn', { name })}
        caption={t('health.locked')}
        trailing={<ProLock />}
        onPress={showPaywall}
      />
    </Card>
  );
}
