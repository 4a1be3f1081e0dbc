import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findOpenRequest } from '@/features/day-off/model/dayOffDates';
import { getDayState } from '@/features/pacts/model/dayState';
import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { MIN_TOUCH_SIZE, radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Touchable } from '@/shared/ui/Touchable';

import { DayMark } from './DayMark';
import { GridLine } from './GridLine';
import { GridRowHeading } from './GridRowHeading';

type Props = {
  detail: PactDetail;
  row: Schemas['GridRow'];
  dates: readonly string[];
  now: Date;
  onSelectDate: (date: string) => void;
};

export function MemberWeek({
  detail: { pact, dayOffRequests },
  row,
  dates,
  now,
  onSelectDate,
}: Props): ReactNode {
  const { colors, tones } = useTheme();
  const name = getPersonName(row.person, useUserId());

  function renderCell(date: string): ReactNode {
    const day = row.days.find((each) => each.date === date);
    if (!day) return null;
    const state = getDayState(pact, day, now);
    const hasOpenVote =
      day.checkIn?.status === 'challenged' ||
      findOpenRequest(dayOffRequests, { roundId: pact.round?.id, userId: row.person?.id, date }) !==
        undefined;
    const label = t(hasOpenVote ? 'pactDetail.grid.openVoteCell' : 'pactDetail.grid.cell', {
      name,
      date: formatDate(date, 'EEEE d MMMM'),
      state: t(`pactDetail.dayState.${state}`),
    });
    return (
      <Touchable label={label} onPress={() => onSelectDate(date)} style={styles.cell}>
        <DayMark state={state} seal={day.checkIn?.seal} size={32} />
        {hasOpenVote && (
          <View
            style={[
              styles.voteDot,
              { backgroundColor: tones.violet.graphic, borderColor: colors.surface },
            ]}
          />
        )}
      </Touchable>
    );
  }

  const heading = <GridRowHeading row={row} name={name} />;
  return <GridLine heading={heading} dates={dates} renderCell={renderCell} />;
}

const styles = StyleSheet.create({
  voteDot: {
    position: 'absolute',
    top: 2,
    left: '56%',
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
