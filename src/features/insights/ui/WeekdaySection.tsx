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
  const descriptions = weekdays
    .filter(({ dueCount }) => dueCount > 0)
    .map((item) =>
      t('reports.weekdayLabel', { ...item, weekday: formatWeekdayNumber(item.weekday, 'EEEE') }),
    );
  if (descriptions.length === 0) return null;
  const columns = weekdays.map((item) => ({
    name: formatWeekdayNumber(item.weekday, 'EEE'),
    value: item.dueCount > 0 ? getKeptPercent(item) : null,
  }));
  return (
    <Section title={t('reports.byWeekday')} caption={t('reports.percentKept')}>
      <Card>
        <ColumnChart
          columns={columns}
          label={t('reports.weekdaysLabel', { weekdays: descriptions.join(', ') })}
        />
      </Card>
    </Section>
  );
}
