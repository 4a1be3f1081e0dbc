import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonth, getYear, shiftMonth } from '@/features/history/model/calendarDates';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/typography';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

type Props = { month: string; today: string; onChangeMonth: (month: string) => void };

export function CalendarHeader({ month, today, onChangeMonth }: Props): ReactNode {
  const { colors } = useTheme();
  const monthLabel = formatDate(month, 'MMMM yyyy');
  useAnnouncement(monthLabel);
  const title = (
    <Column accessible role="heading" aria-label={monthLabel}>
      <Text
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {formatDate(month, 'MMMM')}
      </Text>
      {getYear(month) !== getYear(today) && (
        <Text variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {getYear(month)}
        </Text>
      )}
    </Column>
  );

  return (
    <Header navigation="none" title={title}>
      <Row style={styles.actions}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          isDisabled={month >= getMonth(today)}
          onPress={() => onChangeMonth(shiftMonth(month, 1))}
        />
        <Touchable
          label={t('year.title')}
          onPress={() => router.push(`/year/${getYear(today)}`)}
          style={styles.yearButton}
        >
          <View style={[styles.yearPill, { backgroundColor: colors.mutedFill }]}>
            <Text variant="captionStrong" tone="neutral" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {t('year.title')}
            </Text>
          </View>
        </Touchable>
      </Row>
    </Header>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 20 },
  actions: { gap: 0 },
  yearButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginRight: 10 },
  yearPill: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.full },
});
