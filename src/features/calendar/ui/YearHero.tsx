import type { ReactNode } from 'react';

import { getKeptPercent } from '@/features/history/model/getKeptPercent';
import { PeriodHero } from '@/features/history/ui/PeriodHero';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

type Props = { totals: Schemas['Totals'] };

export function YearHero({ totals }: Props): ReactNode {
  const { keptDayCount, bestStreak, keptCount, dueCount } = totals;
  const percent = getKeptPercent(totals);
  const statistics = [
    { name: t('year.bestStreak'), value: t('year.days', { count: bestStreak }) },
    { name: t('year.checkIns'), value: String(keptCount) },
    ...(dueCount > 0 ? [{ name: t('year.keptRate'), value: t('year.percent', { percent }) }] : []),
  ];
  return (
    <PeriodHero
      figure={String(keptDayCount)}
      caption={t('year.keptDays', { count: keptDayCount })}
      statistics={statistics}
    />
  );
}
