// A cached week can be much older than the detail, whose `statuses` cover the whole round.
import { getDayIndex, type GridRow } from '@/features/pacts/model/gridRows';
import type { Day, Round, Schemas } from '@/shared/api/types';

type GridWeek = Schemas['GridWeek'];

function findDays(week: GridWeek, row: GridRow): Day[] | undefined {
  return week.rows.find(({ participantId }) => participantId === row.participantId)?.days;
}

function getCurrentStatus(round: Round, row: GridRow, day: Day): Day['status'] {
  return row.statuses[getDayIndex(round, day.date)] ?? day.status;
}

/** The rows of `grid` with the days of `week`, each with its status in `grid`. */
export function mergeGridWeek(round: Round, grid: readonly GridRow[], week: GridWeek): GridRow[] {
  return grid.map((row) => ({
    ...row,
    days: (findDays(week, row) ?? []).map((day) => ({
      ...day,
      status: getCurrentStatus(round, row, day),
    })),
  }));
}

export function isGridWeekCurrent(round: Round, grid: readonly GridRow[], week: GridWeek): boolean {
  return grid.every((row) =>
    findDays(week, row)?.every((day) => day.status === getCurrentStatus(round, row, day)),
  );
}
