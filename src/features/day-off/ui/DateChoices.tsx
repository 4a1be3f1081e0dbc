import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { formatRelativeDate } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Chip } from '@/shared/ui/Chip';
import { Section } from '@/shared/ui/Section';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = {
  dates: readonly string[];
  selectedDates: readonly string[];
  error: string | undefined;
  onChange: (selectedDates: string[]) => void;
};

const DATES_PER_PAGE = 8;

export function DateChoices({ dates, selectedDates, error, onChange }: Props): ReactNode {
  const now = useNow();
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
      <Row wrap>
        {visibleDates.map((date) => (
          <Chip
            key={date}
            role="checkbox"
            text={formatRelativeDate(date, now)}
            isSelected={selectedDates.includes(date)}
            onPress={() => toggleDate(date)}
          />
        ))}
        {visibleDates.length < dates.length && (
          <Chip
            icon="add"
            text={t('dayOff.dates.more')}
            onPress={() => setVisibleCount(visibleCount + DATES_PER_PAGE)}
          />
        )}
      </Row>
      {error !== undefined && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Section>
  );
}
