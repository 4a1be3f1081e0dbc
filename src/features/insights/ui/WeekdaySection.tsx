import type { ReactNode } from 'react';

import { getKeptPercent } from '@/features/history/model/getKeptPercent';
import { ColumnChart } from '@/features/history/ui/ColumnChart';
import { formatWeekdayNumber } from '@/features/pacts/model/describeTerms';
import { t } from '@/shared/i18n/i18n';
import { Card } from '@/shared/ui/Card';
import { Section } from '@/shared/ui/Section';

import type { WeekdayTotals } from '../api/insightsApi';

type Props = { weekdays: WeekdayTotals[] };

export function WeekdaySection({ weekdays }: Props): ReactNode {
  if (weekdays.every(({ dueCount }) => dueCount === 0)) return null;
  const columns = weekdays.map((item) => ({
    name: formatWeekdayNumber(item.weekday, 'EEE'),
    value: item.dueCount > 0 ? getKeptPercent(item) : null,
    description: t('reports.weekdayLabel', {
      ...item,
      weekday: formatWeekdayNumber(item.weekday, 'EEEE'),
    }),
  }));
  return (
    <Section title={t('reports.byWeekday')} caption={t('reports.percentKept')}>
      <Card>
        <ColumnChart columns={columns} maxValue={100} />
      </Card>
    </Section>
  );
}
