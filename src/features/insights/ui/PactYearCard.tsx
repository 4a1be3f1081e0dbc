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
  const descriptions = months
    .filter((item) => item.totals.dueCount > 0)
    .map((item) =>
      t('year.barLabel', { month: formatDate(item.month, 'MMMM'), count: item.totals.keptCount }),
    );
  const columns = months.map((item) => ({
    name: formatDate(item.month, 'MMMMM'),
    value: item.totals.dueCount > 0 ? item.totals.keptCount : null,
  }));
  return (
    <Card>
      <PactResultRow result={{ pact, ...totals }} />
      <ColumnChart
        columns={columns}
        height={48}
        tone={getPactType(pact.habit.type).tone}
        label={t('reports.pactMonthsLabel', { title: pact.title, months: descriptions.join(', ') })}
      />
    </Card>
  );
}
