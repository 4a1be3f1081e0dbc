import { useState, type ReactNode } from 'react';

import type { PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';

import { savingsRateStore } from '../model/savingsRates';
import { SavingsRateSheet } from './SavingsRateSheet';
import { SavingsTotal } from './SavingsTotal';

export function SavingsCard({ detail }: { detail: PactDetail }): ReactNode {
  const rate = savingsRateStore.useEntry(detail.pact.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <Card>
      {rate ? (
        <SavingsTotal detail={detail} rate={rate} onEdit={openSheet} />
      ) : (
        <>
          <AdaptiveRow leading={<IconTile icon="wallet" tone="success" />}>
            <Text variant="label">{t('quit.savings.emptyTitle')}</Text>
            <Text tone="neutral">{t('quit.savings.emptyMessage')}</Text>
          </AdaptiveRow>
          <Button
            title={t('quit.savings.start')}
            variant="tinted"
            size="medium"
            onPress={openSheet}
          />
        </>
      )}
      {isSheetOpen && (
        <SavingsRateSheet pactId={detail.pact.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
