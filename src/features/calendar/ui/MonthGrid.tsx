import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CalendarDay } from '@/features/history/api/historyApi';
import {
  buildMonthGrid,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
} from '@/features/history/model/calendarDates';
import { describeDayMarks, getDayMarks } from '@/features/history/model/dayMarks';
import { DayTile } from '@/features/history/ui/DayTile';
import { moodStore } from '@/features/mood/model/moodStore';
import { t } from '@/shared/i18n/i18n';
import { GUTTER, MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const RING_WIDTH = 2;

type Props = {
  month: string;
  days: readonly CalendarDay[];
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
};

export function MonthGrid({ month, days, today, selectedDate, onSelect }: Props): ReactNode {
  const { colors } = useTheme();
  const moodEntries = moodStore.useValue();
  // On a narrow phone the grid extends into the gutter, so that each day keeps its touch size.
  const spareWidth = useWindowDimensions().width - 2 * GUTTER - DAYS_PER_WEEK * MIN_TOUCH_SIZE;
  const marginHorizontal = Math.min(-RING_WIDTH, spareWidth / 2);

  function renderDay(date: string): ReactNode {
    const marks = getDayMarks(date, days, moodEntries);
    const description = describeDayMarks(marks);
    return (
      <Touchable
        key={date}
        role="radio"
        label={date === today ? `${t('common.today')}, ${description}` : description}
        aria-checked={date === selectedDate}
        onPress={() => onSelect(date)}
        style={[styles.cell, date === selectedDate && { borderColor: colors.text }]}
      >
        <DayTile
          marks={marks}
          caption={formatDate(date, 'd')}
          isToday={date === today}
          isFuture={date > today}
        />
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={formatDate(month, 'MMMM yyyy')}
      style={{ marginHorizontal }}
    >
      <View aria-hidden style={styles.week}>
        {listWeekDates(getWeekStart(today)).map((date) => (
          <Text
            key={date}
            maxFontSizeMultiplier={1.4}
            variant="caption"
            tone="neutral"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, 'EEEEE')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date ? renderDay(date) : <View key={dayIndex} style={styles.cell} />,
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: space.xs },
  cell: {
    flex: 1,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.md + RING_WIDTH,
  },
});
