import type { ReactNode } from 'react';

import { BaselineRow } from '@/features/weight/ui/BaselineRow';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useNamedRows } from '../model/useNamedRows';
import type { DetailSectionProps } from '../PactTypeDefinition';
import { hasWeighedIn } from './hasWeighedIn';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';
import { getTrends, getWeighInDates } from './trends';

export function WeightSection({ detail: { pact, grid } }: DetailSectionProps<'weight'>): ReactNode {
  const rows = useNamedRows(grid);
  const trends = pact.round ? getTrends(pact.round, rows) : [];
  const dates = getWeighInDates(trends);
  return (
    <Column gap="md">
      {dates.length > 0 && (
        <Card>
          <Text variant="label" role="heading">
            {t('weight.chart.title')}
          </Text>
          <TrendChart trends={trends} dates={dates} />
          <TrendLegend trends={trends} />
        </Card>
      )}
      <RowGroup>
        {dates.length === 0 && (
          <ListRow
            leading={<IconTile icon="stats-chart" tone="violet" />}
            title={t('weight.chart.emptyTitle')}
            caption={t('weight.chart.emptyMessage')}
          />
        )}
        <BaselineRow pactId={pact.id} hasWeighedIn={hasWeighedIn(pact)} />
      </RowGroup>
    </Column>
  );
}
