import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate, formatRelativeDate } from '@/shared/time/format';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = { date: string; now: Date; isSelected: boolean; onPress: () => void };

export function DateTile({ date, now, isSelected, onPress }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const label = formatRelativeDate(date, now);
  const hasRelativeName = Math.abs(differenceInCalendarDays(parseISO(date), now)) <= 1;
  const tileColors = isSelected
    ? { backgroundColor: tones.brand.fill, borderColor: tones.brand.graphic }
    : { backgroundColor: colors.surface, borderColor: colors.borderStrong };

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, tileColors]}
    >
      <Text variant="caption" tone={isSelected ? 'brand' : 'neutral'} numberOfLines={1}>
        {hasRelativeName ? label : formatDate(date, 'EEE')}
      </Text>
      <Text variant="label" tone={isSelected ? 'brand' : undefined} align="center">
        {formatDate(date, 'd MMM')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
