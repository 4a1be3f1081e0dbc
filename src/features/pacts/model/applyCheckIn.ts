// Pure, idempotent updates that show a check-in, whether it is queued, confirmed or a friend's.
import type { CheckIn, Day, Home, Pact, PactDetail, Round, Schemas } from '@/shared/api/types';

import { getDayIndex, setDayResult, type GridRow } from './gridRows';

export type Schedule = { days: Day[]; weeks: Schemas['WorkoutWeek'][] };

function hasCheckInOn({ days }: Schedule, date: string): boolean {
  return days.some((day) => day.date === date && day.checkIn !== null);
}

function getLaterDate(currentDate: string | null, date: string): string {
  return currentDate !== null && currentDate > date ? currentDate : date;
}

export function addSessions(
  weeks: Schedule['weeks'],
  date: string,
  count: number,
): Schedule['weeks'] {
  return weeks.map((week) =>
    week.startDate <= date && date <= week.endDate
      ? { ...week, sessionCount: week.sessionCount + count }
      : week,
  );
}

function applyToDays(days: Day[], checkIn: CheckIn): Day[] {
  return days.map((day) =>
    day.date === checkIn.date && day.checkIn === null
      ? { ...day, status: 'kept', checkIn: { ...checkIn, wasChallenged: false } }
      : day,
  );
}

function applyToSchedule<S extends Schedule>(schedule: S, checkIn: CheckIn): S {
  return {
    ...schedule,
    days: applyToDays(schedule.days, checkIn),
    weeks: addSessions(schedule.weeks, checkIn.date, 1),
  };
}

function applyToPact(pact: Pact, checkIn: CheckIn, viewerId: string): Pact {
  if (pact.round?.id !== checkIn.roundId) return pact;
  const isNew = checkIn.userId === viewerId && !hasCheckInOn(pact.round, checkIn.date);
  return {
    ...pact,
    members: pact.members.map((member) =>
      member.id === checkIn.userId
        ? { ...member, lastKeptDate: getLaterDate(member.lastKeptDate, checkIn.date) }
        : member,
    ),
    round: isNew ? applyToSchedule(pact.round, checkIn) : pact.round,
  };
}

export function applyCheckInToPacts(pacts: Pact[], checkIn: CheckIn, viewerId: string): Pact[] {
  return pacts.map((pact) => applyToPact(pact, checkIn, viewerId));
}

/** The streak is a prediction. The server's count replaces it once the check-in has been sent. */
export function applyCheckInToHome(home: Home, checkIn: CheckIn, viewerId: string): Home {
  const pacts = applyCheckInToPacts(home.pacts, checkIn, viewerId);
  const { count, lastKeptDate } = home.streak;
  const hasMissOnDate = pacts.some((pact) =>
    pact.round?.days.some((day) => day.date === checkIn.date && day.status === 'missed'),
  );
  const isNewDate = lastKeptDate === null || checkIn.date > lastKeptDate;
  const extendsStreak = checkIn.userId === viewerId && isNewDate && !hasMissOnDate;
  return {
    ...home,
    pacts,
    streak: extendsStreak ? { count: count + 1, lastKeptDate: checkIn.date } : home.streak,
  };
}

/** A row has full days for one week only, so a check-in of another week shows in its status. */
function applyToRow(row: GridRow, round: Round, checkIn: CheckIn): GridRow {
  const dayIndex = getDayIndex(round, checkIn.date);
  const status = row.statuses[dayIndex];
  if (status === 'kept' || hasCheckInOn(row, checkIn.date)) return row;
  return {
    ...setDayResult(applyToSchedule(row, checkIn), dayIndex, 'kept', checkIn.weightPctChange),
    keptCount: row.keptCount + 1,
    missCount: row.missCount - Number(status === 'missed'),
  };
}

export function applyCheckInToDetail(
  detail: PactDetail,
  checkIn: CheckIn,
  viewerId: string,
): PactDetail {
  const { round } = detail.pact;
  if (round?.id !== checkIn.roundId) return detail;
  return {
    ...detail,
    pact: applyToPact(detail.pact, checkIn, viewerId),
    grid: detail.grid.map((row) =>
      row.person?.id === checkIn.userId ? applyToRow(row, round, checkIn) : row,
    ),
  };
}

export function applyCheckInToGridWeek(
  week: Schemas['GridWeek'],
  checkIn: CheckIn,
): Schemas['GridWeek'] {
  if (week.roundId !== checkIn.roundId) return week;
  const rows = week.rows.map((row) =>
    row.userId === checkIn.userId ? { ...row, days: applyToDays(row.days, checkIn) } : row,
  );
  return { ...week, rows };
}
