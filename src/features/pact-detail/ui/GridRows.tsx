import { useState, type ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail, Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { QueryFallback } from '@/shared/ui/QueryFallback';

import type { SetDetailSheet } from '../model/DetailSheet';
import { COLLAPSED_ROW_COUNT, getWeekDates, sortGridRows } from '../model/gridLayout';
import { useGridWeek } from '../model/useGridWeek';
import { GridRowsSkeleton } from './GridSkeleton';
import { MemberWeek } from './MemberWeek';

type Props = {
  detail: PactDetail;
  round: Round;
  weekStartDate: string;
  now: Date;
  onOpenSheet: SetDetailSheet;
};

export function GridRows({ detail, round, weekStartDate, now, onOpenSheet }: Props): ReactNode {
  const userId = useUserId();
  const { rows, query } = useGridWeek(detail, round, weekStartDate);
  const [isExpanded, setIsExpanded] = useState(false);
  const dates = getWeekDates(weekStartDate);
  const rowCount = detail.grid.length;
  const shownCount = isExpanded ? rowCount : Math.min(rowCount, COLLAPSED_ROW_COUNT);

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
