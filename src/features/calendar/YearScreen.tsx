import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getYear, MIN_YEAR } from '@/features/history/model/calendarDates';
import { invalidateHistory, useYearSummary } from '@/features/history/model/historyQueries';
import { PeriodStepper } from '@/features/history/ui/PeriodStepper';
import { ProGate } from '@/features/insights/ui/ProGate';
import { moodStore } from '@/features/mood/model/moodStore';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { YearContent } from './ui/YearContent';

const SKELETON = (
  <Column gap="xl">
    <Skeleton height={200} borderRadius={radius.xl} />
    <Skeleton height={320} />
  </Column>
);

/** A parameter that is not a past or the current year gives the current year. */
function parseYear(text: string, currentYear: number): number {
  const year = Number(text);
  return Number.isInteger(year) && MIN_YEAR <= year && year <= currentYear ? year : currentYear;
}

export function YearScreen(): ReactNode {
  const today = toDateString(useNow());
  const currentYear = getYear(today);
  const year = parseYear(useLocalSearchParams<{ year: string }>().year, currentYear);
  const query = useYearSummary(year);
  const moodYears = Object.keys(moodStore.useValue()).map(getYear);
  const firstYear = Math.min(query.data?.firstYear ?? year, ...moodYears);
  const content = query.data ? (
    <YearContent summary={query.data} today={today} />
  ) : (
    <QueryFallback query={query} skeleton={SKELETON} />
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
          <ProGate lock="year" skeleton={SKELETON}>
            {content}
          </ProGate>
        )}
      </ScrollContent>
    </Screen>
  );
}
