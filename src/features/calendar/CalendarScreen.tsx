import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  getMonth,
  getMonthStart,
  isCalendarDate,
  shiftMonth,
} from '@/features/history/model/calendarDates';
import { refetchStaleMonths } from '@/features/history/model/historyCache';
import { useMonthDays } from '@/features/history/model/historyQueries';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { FLOATING_BUTTON_CLEARANCE } from '@/shared/ui/FloatingButton';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import { CalendarHeader } from './ui/CalendarHeader';
import { DayCard } from './ui/DayCard';
import { InsightRows } from './ui/InsightRows';
import { MonthGrid } from './ui/MonthGrid';
import { MonthNotice } from './ui/MonthNotice';
import { MonthSwipe } from './ui/MonthSwipe';
import { WeekReviewRow } from './ui/WeekReviewRow';

export function CalendarScreen(): ReactNode {
  const now = useNow();
  const today = toDateString(now);
  // The selection is a route parameter, so that other screens can open a date.
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const selectedDate = isCalendarDate(date) ? date : today;
  const month = getMonth(selectedDate);
  const currentMonth = getMonth(today);
  const query = useMonthDays(month);
  // The tab stays mounted, so nothing else refetches on a return to it.
  useFocusEffect(refetchStaleMonths);

  /** Today is stored as no selection, so that the selection follows the clock past midnight. */
  function selectDate(nextDate: string): void {
    router.setParams({ date: nextDate === today ? '' : nextDate });
  }

  function selectMonth(nextMonth: string): void {
    selectDate(nextMonth < currentMonth ? getMonthStart(nextMonth) : today);
  }

  function handleSwipe(monthCount: number): void {
    if (monthCount < 0 || month < currentMonth) selectMonth(shiftMonth(month, monthCount));
  }

  return (
    <Screen header={<CalendarHeader month={month} today={today} onChangeMonth={selectMonth} />}>
      <ScrollContent
        onRefresh={query.refetch}
        contentContainerStyle={month !== currentMonth && styles.clearance}
      >
        <MonthNotice query={query} />
        <MonthSwipe onSwipe={handleSwipe}>
          <MonthGrid
            month={month}
            days={query.data ?? []}
            today={today}
            selectedDate={selectedDate}
            onSelect={selectDate}
          />
        </MonthSwipe>
        <DayCard key={selectedDate} date={selectedDate} today={today} query={query} />
        <WeekReviewRow selectedDate={selectedDate} now={now} />
        <InsightRows month={month} />
      </ScrollContent>
      {month !== currentMonth && (
        <Button
          title={t('calendar.backToToday')}
          variant="contrast"
          size="medium"
          icon="calendar-outline"
          onPress={() => selectDate(today)}
          style={styles.todayButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  todayButton: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radius.full,
  },
});
