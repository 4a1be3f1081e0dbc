import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { getMonth, getMonthStart, isCalendarDate } from '@/features/history/model/calendarDates';
import { useMonthDays } from '@/features/history/model/historyQueries';
import { t } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { CalendarHeader } from './ui/CalendarHeader';
import { DayCard } from './ui/DayCard';
import { InsightRows } from './ui/InsightRows';
import { MonthGrid } from './ui/MonthGrid';
import { WeekReviewRow } from './ui/WeekReviewRow';

export function CalendarScreen(): ReactNode {
  const now = useNow();
  const today = toDateString(now);
  // The selection is a route parameter, so that other screens can open a date.
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const selectedDate = isCalendarDate(date) ? date : today;
  const month = getMonth(selectedDate);
  const query = useMonthDays(month);

  /** Today is stored as no selection, so that the selection follows the clock past midnight. */
  function selectDate(nextDate: string): void {
    router.setParams({ date: nextDate === today ? '' : nextDate });
  }

  function selectMonth(nextMonth: string): void {
    selectDate(nextMonth === getMonth(today) ? today : getMonthStart(nextMonth));
  }

  return (
    <Screen header={<CalendarHeader month={month} today={today} onChangeMonth={selectMonth} />}>
      <ScrollContent onRefresh={query.refetch}>
        <MonthGrid
          month={month}
          days={query.data ?? []}
          today={today}
          selectedDate={selectedDate}
          onSelect={selectDate}
        />
        <DayCard key={selectedDate} date={selectedDate} today={today} query={query} />
        <WeekReviewRow selectedDate={selectedDate} now={now} />
        <InsightRows month={month} />
        {month !== getMonth(today) && (
          <Button
            title={t('calendar.backToToday')}
            variant="plain"
            size="medium"
            onPress={() => selectDate(today)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
