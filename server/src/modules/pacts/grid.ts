import type { Dependencies } from '../../dependencies.js';
import { getDateBounds } from '../../domain/date-bounds.js';
import {
  addDays,
  createDateRange,
  getLaterDate,
  getWeekday,
  type DateRange,
  type LocalDate,
} from '../../domain/dates.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { DAYS_PER_WEEK } from '../../domain/scoring.js';
import { listHiddenUserIds } from '../blocks/queries.js';
import type { Day } from '../days/schemas.js';
import { listUnscoredDaysByParticipant } from '../days/view-queries.js';
import { addStatuses } from '../days/views.js';
import { requireRoundMember } from '../rounds/access.js';
import { listParticipants, type Participant } from '../rounds/participant-queries.js';
import type { RoundRecord } from '../rounds/queries.js';
import type { ScoredParticipant } from '../rounds/scores.js';
import type { Caller } from '../users/caller.js';
import type { GridRow, GridWeek } from './grid-schemas.js';

export interface GridScope<Member extends Participant = Participant> {
  round: RoundRecord;
  participants: Member[];
  hiddenUserIds: string[];
}

function isHidden({ person }: Participant, hiddenUserIds: string[]): boolean {
  return person !== null && hiddenUserIds.includes(person.id);
}

function hideDay(day: Day): Day {
  const offReason = day.offReason === 'excused' ? null : day.offReason;
  return { ...day, status: 'hidden', checkIn: null, offReason };
}

/** Each participant's days in `range`, as the viewer may see them. */
async function listGridDays(
  { pool, clock }: Dependencies,
  { round, participants, hiddenUserIds }: GridScope,
  range: DateRange,
): Promise<Map<string, Day[]>> {
  const participantIds = participants.map(({ participantId }) => participantId);
  const unscoredDays = await listUnscoredDaysByParticipant(pool, participantIds, range);
  return new Map(
    participants.map((participant) => {
      const { participantId } = participant;
      const { days } = addStatuses(unscoredDays.get(participantId) ?? [], round, clock.now());
      return [participantId, isHidden(participant, hiddenUserIds) ? days.map(hideDay) : days];
    }),
  );
}

/** The Monday of the week that holds `today`, or of the round's nearest week. */
export function getWeekStartDate({ startDate, endDate }: DateRange, today: LocalDate): LocalDate {
  const date = today > endDate ? endDate : getLaterDate(startDate, today);
  return addDays(date, -((getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));
}

/** The week, and any adjacent date whose window can be open in some zone at `now`. */
function getDetailRange(weekStartDate: LocalDate, now: Date): DateRange {
  const week = createDateRange(weekStartDate, DAYS_PER_WEEK);
  const { closedDate, unopenedDate } = getDateBounds(now);
  const firstOpenDate = addDays(closedDate, 1);
  return {
    startDate: firstOpenDate < week.startDate ? firstOpenDate : week.startDate,
    endDate: getLaterDate(addDays(unopenedDate, -1), week.endDate),
  };
}

/** A hidden participant's row keeps the totals, which the standings show anyway. */
export async function getGrid(
  dependencies: Dependencies,
  scope: GridScope<ScoredParticipant>,
  weekStartDate: LocalDate,
): Promise<GridRow[]> {
  const range = getDetailRange(weekStartDate, dependencies.clock.now());
  const daysByParticipant = await listGridDays(dependencies, scope, range);
  const hasWeighIns = getHabitRules(scope.round.habit).measurement === 'weightPctChange';
  return scope.participants.map((participant) => {
    const { participantId, person, hasLeft, score, scorecard } = participant;
    const days = daysByParticipant.get(participantId) ?? [];
    const row = { participantId, person, hasLeft, ...score, days };
    if (isHidden(participant, scope.hiddenUserIds)) {
      const statuses = scorecard.days.map(() => 'hidden' as const);
      return { ...row, statuses, weightPctChanges: [], weeks: [] };
    }
    return {
      ...row,
      statuses: scorecard.days.map(({ status }) => status),
      weightPctChanges: (hasWeighIns ? scorecard.days : []).map(({ status, checkIn }) =>
        status === 'kept' && checkIn ? checkIn.weightPctChange : null,
      ),
      weeks: scorecard.weeks,
    };
  });
}

export async function getGridWeek(
  dependencies: Dependencies,
  viewer: Caller,
  roundId: string,
  startDate: LocalDate,
): Promise<GridWeek> {
  const { pool } = dependencies;
  const { round } = await requireRoundMember(pool, roundId, viewer.id);
  const participants = await listParticipants(pool, roundId);
  const scope = { round, participants, hiddenUserIds: await listHiddenUserIds(pool, [viewer.id]) };
  // After the round there are no days, and the week of a date in 9999 can exceed the date format.
  const range = createDateRange(startDate, startDate > round.endDate ? 1 : DAYS_PER_WEEK);
  const daysByParticipant = await listGridDays(dependencies, scope, range);
  const rows = participants.map(({ participantId, person }) => ({
    participantId,
    userId: person?.id ?? null,
    days: daysByParticipant.get(participantId) ?? [],
  }));
  return { roundId, rows };
}
