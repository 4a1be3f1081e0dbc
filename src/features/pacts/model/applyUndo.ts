// Pure, idempotent updates that remove a check-in, whether its undo is queued, confirmed or a friend's.
import type {
  Day,
  Home,
  Pact,
  PactDetail,
  Round,
  Schemas,
  UndoneCheckIn,
} from '@/shared/api/types';

import { addSessions, type Schedule } from './applyCheckIn';
import { getDayIndex, setDayResult, type GridRow } from './gridRows';

function hasCheckIn({ days }: Schedule, { id }: UndoneCheckIn): boolean {
  return days.some((day) => day.checkIn?.id === id);
}

function findLastKeptDate(days: readonly Day[]): string | null {
  const keptDates = days.filter((day) => day.status === 'kept').map((day) => day.date);
  return keptDates.sort().at(-1) ?? null;
}

/** An excused day takes no redo. */
function getStatusAfterUndo(day: Day | undefined): Day['status'] {
  return day?.offReason ? 'off' : 'pending';
}

function applyToDays(days: Day[], undone: UndoneCheckIn): Day[] {
  return days.map((day) =>
    day.checkIn?.id === undone.id
      ? { ...day, status: getStatusAfterUndo(day), checkIn: null }
      : day,
  );
}

function applyToSchedule<S extends Schedule>(schedule: S, undone: UndoneCheckIn): S {
  return {
    ...schedule,
    days: applyToDays(schedule.days, undone),
    weeks: addSessions(schedule.weeks, undone.date, -1),
  };
}

function applyToPact(pact: Pact, undone: UndoneCheckIn, viewerId: string): Pact {
  if (pact.round?.id !== undone.roundId) return pact;
  const round = hasCheckIn(pact.round, undone) ? applyToSchedule(pact.round, undone) : pact.round;
  // A pact holds only the viewer's days. The refetch after an undo supplies a friend's earlier date.
  const lastKeptDate = undone.userId === viewerId ? findLastKeptDate(round.days) : null;
  return {
    ...pact,
    round,
    members: pact.members.map((member) =>
      member.id === undone.userId && member.lastKeptDate === undone.date
        ? { ...member, lastKeptDate }
        : member,
    ),
  };
}

export function applyUndoToPacts(pacts: Pact[], undone: UndoneCheckIn, viewerId: string): Pact[] {
  return pacts.map((pact) => applyToPact(pact, undone, viewerId));
}

/** The streak is a prediction. The server's count replaces it once the undo has been sent. */
export function applyUndoToHome(home: Home, undone: UndoneCheckIn, viewerId: string): Home {
  const pacts = applyUndoToPacts(home.pacts, undone, viewerId);
  const days = pacts.flatMap((pact) => pact.round?.days ?? []);
  const wasShown = home.pacts.some(({ round }) => round && hasCheckIn(round, undone));
  const isDateStillKept = days.some((day) => day.date === undone.date && day.status === 'kept');
  if (!wasShown || isDateStillKept || home.streak.lastKeptDate !== undone.date) {
    return { ...home, pacts };
  }
  const count = home.streak.count - 1;
  const lastKeptDate = count > 0 ? findLastKeptDate(days) : null;
  return { ...home, pacts, streak: { count, lastKeptDate } };
}

/** Outside the row's full days, only the status tells whether the date has a check-in. */
function applyToRow(row: GridRow, round: Round, undone: UndoneCheckIn): GridRow {
  const dayIndex = getDayIndex(round, undone.date);
  const day = row.days.find(({ date }) => date === undone.date);
  const isShown = day ? hasCheckIn(row, undone) : row.statuses[dayIndex] === 'kept';
  if (!isShown) return row;
  return {
    ...setDayResult(applyToSchedule(row, undone), dayIndex, getStatusAfterUndo(day), null),
    keptCount: row.keptCount - 1,
  };
}

export function applyUndoToDetail(
  detail: PactDetail,
  undone: UndoneCheckIn,
  viewerId: string,
): PactDetail {
  const { round } = detail.pact;
  if (round?.id !== undone.roundId) return detail;
  return {
    ...detail,
    pact: applyToPact(detail.pact, undone, viewerId),
    grid: detail.grid.map((row) =>
      row.person?.id === undone.userId ? applyToRow(row, round, undone) : row,
    ),
  };
}

export function applyUndoToGridWeek(
  week: Schemas['GridWeek'],
  undone: UndoneCheckIn,
): Schemas['GridWeek'] {
  const rows = week.rows.map((row) => ({ ...row, days: applyToDays(row.days, undone) }));
  return { ...week, rows };
}
