import type { ReactNode } from 'react';

import { getWeekStartDate } from '@/features/pacts/model/gridRows';
import type { PactDetail, Round } from '@/shared/api/types';

import type { SetDetailSheet } from '../model/DetailSheet';
import { useGridWeek } from '../model/useGridWeek';
import { DaySheet } from './DaySheet';

type Props = {
  detail: PactDetail;
  round: Round;
  participantId: string;
  date: string;
  now: Date;
  onChange: SetDetailSheet;
};

/** Reads the day from the cached week, so that the sheet follows live changes. */
export function GridDaySheet({ round, participantId, date, ...sheetProps }: Props): ReactNode {
  const { rows } = useGridWeek(sheetProps.detail, round, getWeekStartDate(date));
  const row = rows?.find((each) => each.participantId === participantId);
  const day = row?.days.find((each) => each.date === date);
  return row && day && <DaySheet row={row} day={day} {...sheetProps} />;
}
