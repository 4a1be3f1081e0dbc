import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';

import type { YearSummary } from '../api/historyApi';
import { ColumnChart } from './ColumnChart';

type Props = { months: YearSummary['months']; currentMonth: string };

/** The days kept in each month. */
export function MonthBars({ months, currentMonth }: Props): ReactNode {
  const descriptions = months
    .filter(({ month }) => month <= currentMonth)
    .map(({ month, totals }) =>
      t('year.barLabel', { month: formatDate(month, 'MMMM'), count: totals.keptDayCount }),
    );
  const columns = months.map(({ month, totals }) => ({
    name: formatDate(month, 'MMMMM'),
    value: totals.keptDayCount > 0 ? totals.keptDayCount : null,
  }));
  return (
    <ColumnChart
      columns={columns}
      label={t('year.barsLabel', { months: descriptions.join(', ') })}
    />
  );
}
