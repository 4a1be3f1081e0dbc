import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useNamedRows } from '@/features/pact-types/model/useNamedRows';
import type { PactDetail, Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, space } from '@/shared/theme/metrics';
import { formatDate, toDateString } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { SetDetailSheet } from '../model/DetailSheet';
import {
  describeDateRange,
  getNearestWeekStartDate,
  getWeekDates,
  listWeekStartDates,
} from '../model/gridLayout';
import { useGridHeading } from '../model/useGridHeading';
import { usePrefetchedGridWeek } from '../model/useGridWeek';
import { GridLine } from './GridLine';
import { GridRows } from './GridRows';

type Props = {
  detail: PactDetail;
  round: Round;
  now: Date;
  onOpenSheet: SetDetailSheet;
};

export function DayGrid({ detail, round, now, onOpenSheet }: Props): ReactNode {
  const [selectedStartDate, setSelectedStartDate] = useState<string>();
  const heading = useGridHeading(useNamedRows(detail.grid).map(({ name }) => name));
  const today = toDateString(now);
  const weekStartDate = selectedStartDate ?? getNearestWeekStartDate(round, today);
  const dates = getWeekDates(weekStartDate);
  const weekStartDates = listWeekStartDates(round);
  const weekIndex = weekStartDates.indexOf(weekStartDate);
  const previousStartDate = weekStartDates[weekIndex - 1];
  const nextStartDate = weekStartDates[weekIndex + 1];
  usePrefetchedGridWeek(detail, round, previousStartDate);
  usePrefetchedGridWeek(detail, round, nextStartDate);

  function showWeek(startDate: string = weekStartDate): void {
    setSelectedStartDate(startDate);
    AccessibilityInfo.announceForAccessibility(describeDateRange(getWeekDates(startDate)));
  }

  // Each cell's label names its date, so screen readers skip these headings.
  function renderWeekday(date: string): ReactNode {
    const tone = date === today ? 'brand' : 'neutral';
    const variant = date === today ? 'captionStrong' : 'caption';
    return (
      <Text aria-hidden variant={variant} tone={tone} align="center">
        {`${formatDate(date, 'EEEEE')}\n${formatDate(date, 'd')}`}
      </Text>
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <Row gap="xs" style={styles.titleRow}>
        <Column fill style={styles.title}>
          <Text variant="label" role="heading">
            {dates.includes(today) ? t('pactDetail.grid.thisWeek') : describeDateRange(dates)}
          </Text>
        </Column>
        {weekStartDates.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('pactDetail.grid.previousWeek')}
              isDisabled={previousStartDate === undefined}
              onPress={() => showWeek(previousStartDate)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('pactDetail.grid.nextWeek')}
              isDisabled={nextStartDate === undefined}
              onPress={() => showWeek(nextStartDate)}
            />
          </>
        )}
      </Row>
      <GridLine heading={heading} dates={dates} renderCell={renderWeekday} />
      <GridRows
        detail={detail}
        round={round}
        heading={heading}
        weekStartDate={weekStartDate}
        now={now}
        onOpenSheet={onOpenSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 6 },
  title: { paddingVertical: space.sm },
  titleRow: { minHeight: MIN_TOUCH_SIZE, paddingLeft: space.lg, paddingRight: space.xs },
});
