import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { findOpenRequest } from '@/features/day-off/model/dayOffDates';
import { getDayState } from '@/features/pacts/model/dayState';
import type { GridRow } from '@/features/pacts/model/gridRows';
import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail } from '@/shared/api/types';
import { getPersonName } from '@/shared/text/getPersonName';
import { Column } from '@/shared/ui/Stack';

import type { SetDetailSheet } from '../model/DetailSheet';
import type { GridHeading } from '../model/useGridHeading';
import { DayMark } from './DayMark';
import { GridCell } from './GridCell';
import { GridLine } from './GridLine';
import { GridRowHeading } from './GridRowHeading';

type Props = {
  detail: PactDetail;
  row: GridRow;
  heading: GridHeading;
  dates: readonly string[];
  now: Date;
  onOpenSheet: SetDetailSheet;
};

export function MemberWeek({ detail, row, heading, dates, now, onOpenSheet }: Props): ReactNode {
  const { pact, dayOffRequests } = detail;
  const name = getPersonName(row.person, useUserId());

  function renderCell(date: string): ReactNode {
    const day = row.days.find((each) => each.date === date);
    if (!day)
      return (
        <Column style={styles.outsideRound}>
          <DayMark state="off" seal={undefined} size={30} />
        </Column>
      );
    const dayKey = { roundId: pact.round?.id, userId: row.person?.id, date };
    const hasOpenRequest = findOpenRequest(dayOffRequests, dayKey) !== undefined;
    return (
      <GridCell
        participantId={row.participantId}
        name={name}
        date={date}
        state={getDayState(pact, day, now)}
        seal={day.checkIn?.seal}
        hasOpenVote={day.checkIn?.status === 'challenged' || hasOpenRequest}
        onOpenSheet={onOpenSheet}
      />
    );
  }

  return (
    <GridLine heading={heading} dates={dates} renderCell={renderCell}>
      <GridRowHeading row={row} name={name} layout={heading.layout} />
    </GridLine>
  );
}

const styles = StyleSheet.create({
  outsideRound: { alignItems: 'center' },
});
