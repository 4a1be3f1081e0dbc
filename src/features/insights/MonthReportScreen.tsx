import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPro } from '@/features/billing/model/useIsPro';
import {
  getMonth,
  getMonthStart,
  getYear,
  isCalendarDate,
  shiftMonth,
} from '@/features/history/model/calendarDates';
import { useFirstYear } from '@/features/history/model/useFirstYear';
import { PeriodSkeleton } from '@/features/history/ui/PeriodSkeleton';
import { PeriodStepper } from '@/features/history/ui/PeriodStepper';
import { t } from '@/shared/i18n/i18n';
import { formatDate, toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { isProRefusal, useMonthReport } from './model/reportQueries';
import { MonthReportContent } from './ui/MonthReportContent';
import { ProGate } from './ui/ProGate';

/** A parameter that is not a past or the current month gives the current month. */
function parseMonth(text: string, currentMonth: string): string {
  return isCalendarDate(getMonthStart(text)) && text <= currentMonth ? text : currentMonth;
}

export function MonthReportScreen(): ReactNode {
  const currentMonth = getMonth(toDateString(useNow()));
  const month = parseMonth(useLocalSearchParams<{ month: string }>().month, currentMonth);
  const isPro = useIsPro();
  const query = useMonthReport(month);
  const previousMonth = shiftMonth(month, -1);
  const firstYear = useFirstYear(query.data?.firstYear ?? getYear(month));

  return (
    <Screen header={<Header title={t('reports.title')} />}>
      <ScrollContent onRefresh={isPro ? query.refetch : undefined}>
        <ProGate lock="month" skeleton={<PeriodSkeleton />} isRefused={isProRefusal(query.error)}>
          <PeriodStepper
            title={formatDate(month, 'MMMM yyyy')}
            previous={{
              label: t('calendar.previousMonth'),
              isDisabled: getYear(previousMonth) < firstYear,
              onPress: () => router.setParams({ month: previousMonth }),
            }}
            next={{
              label: t('calendar.nextMonth'),
              isDisabled: month === currentMonth,
              onPress: () => router.setParams({ month: shiftMonth(month, 1) }),
            }}
          />
          {query.data ? (
            <MonthReportContent report={query.data} isCurrentMonth={month === currentMonth} />
          ) : (
            <QueryFallback query={query} skeleton={<PeriodSkeleton />} />
          )}
        </ProGate>
      </ScrollContent>
    </Screen>
  );
}
