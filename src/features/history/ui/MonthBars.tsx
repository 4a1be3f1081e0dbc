import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';

import type { YearSummary } from '../api/historyApi';
import { ColumnChart } from './ColumnChart';

const MAX_DAYS_PER_MONTH = 31;

type Props = { months: YearSummary['months'] };

/** The days kept in each month. */
export function MonthBars({ months }: Props): ReactNode {
  const columns = months.map(({ month, totals }) => ({
    name: formatDate(month, 'MMMMM'),
    value: totals.keptDayCount > 0 ? totals.keptDayCount : null,
    description: t('year.barLabel', {
      month: formatDate(month, 'MMMM'),
      count: totals.keptDayCount,
    }),
  }));
  return <ColumnChart columns={columns} maxValue={MAX_DAYS_PER_MONTH} />;
}
