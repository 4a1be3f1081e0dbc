import type { ReactNode } from 'react';

import type { PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { IconButton } from '@/shared/ui/IconButton';
import { IconTile } from '@/shared/ui/IconTile';
import { Notice } from '@/shared/ui/Notice';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { formatAmount } from '../model/amounts';
import type { SavingsRate } from '../model/savingsRates';
import { useKeptDayCount } from '../model/useKeptDayCount';

const MONTH_DAYS = 30;

type Props = { detail: PactDetail; rate: SavingsRate; onEdit: () => void };

export function SavingsTotal({ detail, rate, onEdit }: Props): ReactNode {
  const { count, status, refetch } = useKeptDayCount(detail);
  const formatDays = (dayCount: number): string =>
    formatAmount(dayCount * rate.amountPerDay, rate.currencyCode);

  return (
    <>
      <Row gap="lg">
        <IconTile icon="wallet" tone="success" size={56} />
        <Column fill accessible>
          <Text tone="neutral">{t('quit.savings.title')}</Text>
          {status === 'loading' ? (
            <Skeleton height={35} width={112} />
          ) : (
            <Text variant="display" tone="success" numberOfLines={1} adjustsFontSizeToFit>
              {formatDays(count)}
            </Text>
          )}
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
      {status === 'failed' && (
        <Notice
          icon="cloud-offline-outline"
          text={t('quit.savings.incomplete')}
          action={{ title: t('common.retry'), onPress: refetch }}
        />
      )}
    </>
  );
}
