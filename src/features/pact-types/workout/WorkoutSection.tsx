import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { formatDate, toDateString } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useNamedRows } from '../model/useNamedRows';
import type { DetailSectionProps } from '../PactTypeDefinition';
import { CollapsibleList } from '../ui/CollapsibleList';
import { MemberWeekRow } from './MemberWeekRow';
import { findNearestWeek, findWeek } from './weeks';
import { WeekSummary } from './WeekSummary';

const DATE_PATTERN = 'd MMM';

export function WorkoutSection({ detail }: DetailSectionProps<'workout'>): ReactNode {
  const today = toDateString(useNow());
  const rows = useNamedRows(detail.grid);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const weeks = detail.pact.round?.weeks ?? [];
  const week = findNearestWeek(weeks, selectedDate ?? today);
  if (!week) return null;

  const weekIndex = weeks.indexOf(week);
  const previousWeek = weeks[weekIndex - 1];
  const nextWeek = week.endDate < today ? weeks[weekIndex + 1] : undefined;
  const memberRows = rows.flatMap((row) => {
    const memberWeek = findWeek(row.weeks, week.startDate);
    const isDue = memberWeek !== undefined && memberWeek.requiredCount > 0;
    return isDue ? <MemberWeekRow key={row.participantId} row={row} week={memberWeek} /> : [];
  });

  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="label" role="heading">
            {t('workout.weekTitle', { weekNumber: weekIndex + 1, weekCount: weeks.length })}
          </Text>
          <Text variant="caption" tone="neutral">
            {t('workout.dateRange', {
              startDate: formatDate(week.startDate, DATE_PATTERN),
              endDate: formatDate(week.endDate, DATE_PATTERN),
            })}
          </Text>
        </Column>
        {(previousWeek ?? nextWeek) && (
          <Row gap="xs" style={styles.arrows}>
            <IconButton
              icon="chevron-back"
              label={t('workout.previousWeek')}
              isDisabled={!previousWeek}
              onPress={() => setSelectedDate(previousWeek?.startDate ?? null)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('workout.nextWeek')}
              isDisabled={!nextWeek}
              onPress={() => setSelectedDate(nextWeek?.startDate ?? null)}
            />
          </Row>
        )}
      </Row>
      {week.requiredCount > 0 && <WeekSummary week={week} today={today} />}
      <CollapsibleList>{memberRows}</CollapsibleList>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the card's padding, in line with the day grid's arrows.
  arrows: { marginRight: -space.md },
});
