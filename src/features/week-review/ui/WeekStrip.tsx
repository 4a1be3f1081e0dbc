import type { ReactNode } from 'react';

import { describeDayMarks, type DayMarks } from '@/features/history/model/dayMarks';
import { DayTile } from '@/features/history/ui/DayTile';
import { formatDate } from '@/shared/time/format';
import { Column, Row } from '@/shared/ui/Stack';

type Props = { days: readonly DayMarks[]; hasFixedSize?: boolean };

export function WeekStrip({ days, hasFixedSize }: Props): ReactNode {
  return (
    <Row gap="xs" role="list">
      {days.map((marks) => (
        <Column
          key={marks.date}
          fill
          accessible
          role="listitem"
          aria-label={describeDayMarks(marks)}
        >
          <DayTile
            marks={marks}
            caption={formatDate(marks.date, 'EEEEEE')}
            hasFixedSize={hasFixedSize}
          />
        </Column>
      ))}
    </Row>
  );
}
