// Pure, idempotent updates that show a check-in, whether it is queued, confirmed or a friend's.
import type { CheckIn, Day, Home, Pact, PactDetail, Schemas } from '@/shared/api/types';

export type Schedule = { days: Day[]; weeks: Schemas['WorkoutWeek'][] };

function lacksCheckIn({ days }: Schedule, date: string): boolean {
  return days.some((day) => day.date === date && day.checkIn === null);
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

function applyToSchedule<S extends Schedule>(schedule: S, checkIn: CheckIn): S {
  const { date } = checkIn;
  if (!lacksCheckIn(schedule, date)) return schedule;
  return {
    ...schedule,
    days: schedule.days.map((day) =>
      day.date === date
        ? { ...day, status: 'kept', checkIn: { ...checkIn, wasChallenged: false } }
        : day,
    ),
    weeks: addSessions(schedule.weeks, date, 1),
  };
}

function applyToPact(pact: Pact, checkIn: CheckIn, viewerId: string): Pact {
  if (pact.round?.id !== checkIn.roundId) return pact;
  return {
    ...pact,
    members: pact.members.map((member) =>
      member.id === checkIn.userId
        ? { ...member, lastKeptDate: getLaterDate(member.lastKeptDate, checkIn.date) }
        : member,
    ),
    round: checkIn.userId === viewerId ? applyToSchedule(pact.round, checkIn) : pact.round,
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

export function applyCheckInToDetail(
  detail: PactDetail,
  checkIn: CheckIn,
  viewerId: string,
): PactDetail {
  if (detail.pact.round?.id !== checkIn.roundId) return detail;
  return {
    ...detail,
    pact: applyToPact(detail.pact, checkIn, viewerId),
    grid: detail.grid.map((row) =>
      row.person?.id === checkIn.userId && lacksCheckIn(row, checkIn.date)
        ? { ...applyToSchedule(row, checkIn), keptCount: row.keptCount + 1 }
        : row,
    ),
  };
}
