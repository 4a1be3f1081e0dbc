import type { ReactNode } from 'react';

import { ColumnChart } from '@/features/history/ui/ColumnChart';
import { PactResultRow } from '@/features/history/ui/PactResultRow';
import { getPactType } from '@/features/pact-types/pactTypes';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';

import type { YearReport } from '../api/insightsApi';

type Props = { pactYear: YearReport['pacts'][number] };

export function PactYearCard({ pactYear: { pact, totals, months } }: Props): ReactNode {
  const columns = months.map((item) => ({
    name: formatDate(item.month, 'MMMMM'),
    value: item.totals.dueCount > 0 ? item.totals.keptCount : null,
    description: t('reports.pactMonthLabel', {
      month: formatDate(item.month, 'MMMM'),
      count: item.totals.keptCount,
    }),
  }));
  return (
    <Card>
      <PactResultRow result={{ pact, ...totals }} />
      <ColumnChart columns={columns} height={48} tone={getPactType(pact.habit.type).tone} />
    </Card>
  );
}
