import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPro } from '@/features/billing/model/useIsPro';
import { getYear, MIN_YEAR } from '@/features/history/model/calendarDates';
import { invalidateHistory } from '@/features/history/model/historyCache';
import { useYearSummary } from '@/features/history/model/historyQueries';
import { useFirstYear } from '@/features/history/model/useFirstYear';
import { PeriodSkeleton } from '@/features/history/ui/PeriodSkeleton';
import { PeriodStepper } from '@/features/history/ui/PeriodStepper';
import { isProRefusal } from '@/features/insights/model/reportQueries';
import { ProGate } from '@/features/insights/ui/ProGate';
import { t } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { YearContent } from './ui/YearContent';

/** A parameter that is not a past or the current year gives the current year. */
function parseYear(text: string, currentYear: number): number {
  const year = Number(text);
  return Number.isInteger(year) && MIN_YEAR <= year && year <= currentYear ? year : currentYear;
}

export function YearScreen(): ReactNode {
  const today = toDateString(useNow());
  const currentYear = getYear(today);
  const year = parseYear(useLocalSearchParams<{ year: string }>().year, currentYear);
  const isPro = useIsPro();
  const query = useYearSummary(year, isPro || year === currentYear);
  const firstYear = useFirstYear(query.data?.firstYear ?? year);
  const content = query.data ? (
    <YearContent summary={query.data} today={today} />
  ) : (
    <QueryFallback query={query} skeleton={<PeriodSkeleton />} />
  );

  return (
    <Screen header={<Header title={t(year === currentYear ? 'year.title' : 'year.pastTitle')} />}>
      <ScrollContent onRefresh={invalidateHistory}>
        <PeriodStepper
          title={String(year)}
          previous={{
            label: t('year.previousYear'),
            isDisabled: year <= firstYear,
            onPress: () => router.setParams({ year: year - 1 }),
          }}
          next={{
            label: t('year.nextYear'),
            isDisabled: year === currentYear,
            onPress: () => router.setParams({ year: year + 1 }),
          }}
        />
        {year === currentYear ? (
          content
        ) : (
          <ProGate lock="year" isRefused={isProRefusal(query.error)} skeleton={<PeriodSkeleton />}>
            {content}
          </ProGate>
        )}
      </ScrollContent>
    </Screen>
  );
}
