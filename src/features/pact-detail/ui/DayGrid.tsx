import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail, Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, space } from '@/shared/theme/metrics';
import { formatDate, toDateString } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { describeDateRange, findWeekIndex, getRoundWeeks, sortGridRows } from '../model/gridLayout';
import { GridLine } from './GridLine';
import { MemberWeek } from './MemberWeek';

type Props = {
  detail: PactDetail;
  round: Round;
  now: Date;
  onSelectDay: (participantId: string, date: string) => void;
};

const COLLAPSED_ROW_COUNT = 6;

export function DayGrid({ detail, round, now, onSelectDay }: Props): ReactNode {
  const rows = sortGridRows(detail.grid, useUserId());
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedWeekIndex, setSelectedWeekIndex] = useState<number | null>(null);
  const today = toDateString(now);
  const weeks = getRoundWeeks(round);
  const weekIndex = selectedWeekIndex ?? findWeekIndex(weeks, today);
  const dates = weeks[weekIndex] ?? [];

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
        <Column fill>
          <Text variant="label" role="heading" aria-live="polite">
            {dates.includes(today) ? t('pactDetail.grid.thisWeek') : describeDateRange(dates)}
          </Text>
        </Column>
        {weeks.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label={t('pactDetail.grid.previousWeek')}
              isDisabled={weekIndex === 0}
              onPress={() => setSelectedWeekIndex(weekIndex - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('pactDetail.grid.nextWeek')}
              isDisabled={weekIndex === weeks.length - 1}
              onPress={() => setSelectedWeekIndex(weekIndex + 1)}
            />
          </>
        )}
      </Row>
      <GridLine dates={dates} renderCell={renderWeekday} />
      {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row) => (
        <MemberWeek
          key={row.participantId}
          detail={detail}
          row={row}
          dates={dates}
          now={now}
          onSelectDate={(date) => onSelectDay(row.participantId, date)}
        />
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          size="medium"
          title={
            isExpanded
              ? t('pactDetail.grid.showFewer')
              : t('pactDetail.grid.showAll', { count: rows.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingTop: 2, paddingBottom: 6 },
  titleRow: { minHeight: MIN_TOUCH_SIZE, paddingLeft: space.sm },
});
