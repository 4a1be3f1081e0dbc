import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import { useIsOffline } from '@/shared/api/connectivity';
import type { PactDetail, Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Column } from '@/shared/ui/Stack';

import type { SetDetailSheet } from '../model/DetailSheet';
import { COLLAPSED_ROW_COUNT, getWeekDates, sortGridRows } from '../model/gridLayout';
import type { GridHeading } from '../model/useGridHeading';
import { useGridWeek } from '../model/useGridWeek';
import { GridRowsSkeleton } from './GridSkeleton';
import { MemberWeek } from './MemberWeek';

type Props = {
  detail: PactDetail;
  round: Round;
  heading: GridHeading;
  weekStartDate: string;
  now: Date;
  onOpenSheet: SetDetailSheet;
};

export function GridRows({
  detail,
  round,
  heading,
  weekStartDate,
  now,
  onOpenSheet,
}: Props): ReactNode {
  const userId = useUserId();
  const isOffline = useIsOffline();
  const { rows, query } = useGridWeek(detail, round, weekStartDate);
  const [isExpanded, setIsExpanded] = useState(false);
  const dates = getWeekDates(weekStartDate);
  const rowCount = detail.grid.length;
  const shownCount = isExpanded ? rowCount : Math.min(rowCount, COLLAPSED_ROW_COUNT);

  if (!rows && isOffline) {
    return (
      <Column style={styles.notice}>
        <Notice icon="cloud-offline-outline" text={t('pactDetail.grid.offline')} isAnnounced />
      </Column>
    );
  }
  if (!rows) {
    const skeleton = <GridRowsSkeleton rowCount={shownCount} />;
    return <QueryFallback query={query} size="section" skeleton={skeleton} />;
  }
  return (
    <>
      {sortGridRows(rows, userId)
        .slice(0, shownCount)
        .map((row) => (
          <MemberWeek
            key={row.participantId}
            detail={detail}
            row={row}
            heading={heading}
            dates={dates}
            now={now}
            onOpenSheet={onOpenSheet}
          />
        ))}
      {rowCount > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          size="medium"
          title={
            isExpanded
              ? t('pactDetail.grid.showFewer')
              : t('pactDetail.grid.showAll', { count: rowCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, paddingBottom: 6 },
});
