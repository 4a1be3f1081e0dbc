import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';

import { DateTile } from './DateTile';

type Props = {
  dates: readonly string[];
  selectedDates: readonly string[];
  error: string | undefined;
  onChange: (selectedDates: string[]) => void;
};

const DATES_PER_PAGE = 8;

export function DateChoices({ dates, selectedDates, error, onChange }: Props): ReactNode {
  const now = useNow();
  const cellWidth = useIsTextLarge() ? '50%' : '25%';
  const [visibleCount, setVisibleCount] = useState(DATES_PER_PAGE);
  const visibleDates = dates.filter(
    (date, index) => index < visibleCount || selectedDates.includes(date),
  );

  function toggleDate(date: string): void {
    onChange(
      selectedDates.includes(date)
        ? selectedDates.filter((selectedDate) => selectedDate !== date)
        : [...selectedDates, date],
    );
  }

  return (
    <Section title={t('dayOff.dates.title')} caption={t('dayOff.dates.caption')}>
      <Column>
        <View style={styles.grid}>
          {visibleDates.map((date) => (
            <View key={date} style={[styles.cell, { width: cellWidth }]}>
              <DateTile
                date={date}
                now={now}
                isSelected={selectedDates.includes(date)}
                onPress={() => toggleDate(date)}
              />
            </View>
          ))}
        </View>
        {visibleDates.length < dates.length && (
          <Button
            variant="plain"
            size="medium"
            icon="chevron-down"
            title={t('dayOff.dates.more')}
            onPress={() => setVisibleCount(visibleCount + DATES_PER_PAGE)}
          />
        )}
      </Column>
      {error !== undefined && <FieldError message={error} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
