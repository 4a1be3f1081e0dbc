import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWeekdayNumber, WEEKDAYS_FROM_MONDAY } from '@/features/pacts/model/describeTerms';
import { MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = { days: readonly number[]; onChange: (days: number[]) => void };

export function WeekdayToggles({ days, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isSelected = days.includes(weekday);
        const toggledDays = isSelected ? days.filter((day) => day !== weekday) : [...days, weekday];
        const backgroundColor = isSelected ? colors.buttonFill : colors.mutedFill;
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            label={formatWeekdayNumber(weekday, 'EEEE')}
            aria-checked={isSelected}
            onPress={() => onChange(toggledDays.sort())}
            style={styles.target}
          >
            <View style={[styles.toggle, { backgroundColor }]}>
              <Text
                variant="bodyStrong"
                maxFontSizeMultiplier={1.4}
                style={isSelected && { color: colors.onFill }}
              >
                {formatWeekdayNumber(weekday, 'EEEEEE')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -space.xs / 2 },
  // On a narrow phone the minimum width makes the row extend into the gutters.
  target: { flex: 1, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: space.xs / 2 },
  toggle: {
    minHeight: MIN_TOUCH_SIZE + space.xs,
    borderRadius: radius.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
