import type { ReactNode } from 'react';

import { describeDayMarks, type DayMarks } from '@/features/history/model/calendarDays';
import { DayTile } from '@/features/history/ui/DayTile';
import { formatDate } from '@/shared/time/format';
import { Column, Row } from '@/shared/ui/Stack';

type Props = { days: readonly DayMarks[] };

export function WeekStrip({ days }: Props): ReactNode {
  return (
    <Row gap="xs">
      {days.map((marks) => (
        <Column key={marks.date} fill accessible role="img" aria-label={describeDayMarks(marks)}>
          <DayTile marks={marks} caption={formatDate(marks.date, 'EEEEEE')} />
        </Column>
      ))}
    </Row>
  );
}
