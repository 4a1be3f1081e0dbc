import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CalendarDay } from '@/features/history/api/historyApi';
import { SafetySheet } from '@/features/safety/ui/SafetySheet';
import { useIsOffline } from '@/shared/api/connectivity';
import type { Cheer } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { formatDate } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { sortEntries } from '../model/sortEntries';
import { DayMood } from './DayMood';
import { EntryCheers } from './EntryCheers';
import { EntryRow } from './EntryRow';

type Props = { date: string; today: string; query: UseQueryResult<CalendarDay[]> };

/** The mood does not depend on `query`, so it can be edited while the month is not loaded. */
export function DayCard({ date, today, query }: Props): ReactNode {
  const day = query.data?.find((candidate) => candidate.date === date);
  const entries = day && sortEntries(day.entries);
  const [menuCheer, setMenuCheer] = useState<Cheer | null>(null);
  const isFuture = date > today;
  const isOffline = useIsOffline();
  // `MonthNotice` reports the offline state, also while a request is being retried.
  const isLoading = !entries && query.isFetching && !isOffline;
  return (
    <Card style={[styles.card, !entries && !isLoading && styles.headingOnly]}>
      <Row wrap style={styles.heading}>
        <Text variant="heading" role="heading" style={styles.title}>
          {formatDate(date, 'EEEE d')}
        </Text>
        {!isFuture && <DayMood date={date} />}
      </Row>
      {isLoading && <QueryFallback query={query} skeleton={<Skeleton height={48} />} />}
      {entries?.length === 0 && (
        <Text tone="neutral">
          {t(date < today ? 'calendar.nothingDue' : 'calendar.nothingDueYet')}
        </Text>
      )}
      {entries?.map((entry) => (
        <Column key={entry.roundId}>
          <EntryRow entry={entry} isFuture={isFuture} />
          <EntryCheers cheers={entry.cheers} onOpenMenu={setMenuCheer} />
        </Column>
      ))}
      {menuCheer && (
        <SafetySheet
          person={menuCheer.from}
          subject={{ kind: 'cheer', cheerId: menuCheer.id }}
          onClose={() => setMenuCheer(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.xs },
  headingOnly: { paddingBottom: space.xs },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  title: { paddingVertical: 10 },
});
