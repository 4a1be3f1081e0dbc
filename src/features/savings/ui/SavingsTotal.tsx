import type { ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { IconButton } from '@/shared/ui/IconButton';
import { IconTile } from '@/shared/ui/IconTile';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { formatAmount } from '../model/amounts';
import type { SavingsRate } from '../model/savingsRates';

const MONTH_DAYS = 30;

type Props = { detail: PactDetail; rate: SavingsRate; onEdit: () => void };

export function SavingsTotal({ detail, rate, onEdit }: Props): ReactNode {
  const userId = useUserId();
  // The grid has the latest round, unsent check-ins included.
  const viewerRow = detail.grid.find(({ person }) => person?.id === userId);
  const count = detail.earlierKeptCount + (viewerRow?.keptCount ?? 0);
  const formatDays = (dayCount: number): string =>
    formatAmount(dayCount * rate.amountPerDay, rate.currencyCode);

  return (
    <>
      <Row gap="lg">
        <IconTile icon="wallet" tone="success" size={56} />
        <Column fill accessible>
          <Text tone="neutral">{t('quit.savings.title')}</Text>
          <Text variant="display" tone="success" numberOfLines={1} adjustsFontSizeToFit>
            {formatDays(count)}
          </Text>
        </Column>
        <IconButton
          icon="create-outline"
          variant="muted"
          label={t('quit.savings.edit')}
          onPress={onEdit}
        />
      </Row>
      <Column>
        <Text variant="bodyStrong">
          {t('quit.savings.calculation', { count, amount: formatDays(1) })}
        </Text>
        <Text variant="caption" tone="neutral">
          {t('quit.savings.projection', { amount: formatDays(MONTH_DAYS) })}
        </Text>
      </Column>
    </>
  );
}
