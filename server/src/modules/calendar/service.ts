import type { Dependencies } from '../../dependencies.js';
import { groupBy } from '../../domain/collections.js';
import { listDates, type DateRange, type LocalDate } from '../../domain/dates.js';
import { getDateOutcome, type HistoryEntry } from '../../domain/history.js';
import { listUserCheckIns } from '../check-ins/queries.js';
import { listReceivedCheers } from '../cheers/queries.js';
import { listHistory } from '../history/service.js';
import type { Caller } from '../users/caller.js';
import { listHistoryPacts } from './queries.js';
import type { Calendar } from './schemas.js';

function isListed({ status, offReason, missCount }: HistoryEntry): boolean {
  return status !== 'off' || offReason === 'holiday' || offReason === 'excused' || missCount > 0;
}

function getDayKey({ roundId, date }: { roundId: string; date: LocalDate }): string {
  return `${roundId} ${date}`;
}

/** A date is the stored one of its window, so a later zone change moves nothing. */
export async function getCalendar(
  { pool, clock }: Dependencies,
  viewer: Caller,
  range: DateRange,
): Promise<Calendar> {
  const [allEntries, checkIns, cheers] = await Promise.all([
    listHistory(pool, viewer.id, range, clock.now()),
    listUserCheckIns(pool, viewer.id, range),
    listReceivedCheers(pool, viewer.id, range),
  ]);
  const history = allEntries.filter(isListed);
  const pacts = await listHistoryPacts(pool, viewer.id, history);
  const historyByDate = groupBy(history, (entry) => entry.date);
  const checkInsByDay = new Map(checkIns.map((checkIn) => [getDayKey(checkIn), checkIn]));
  const cheersByDay = groupBy(cheers, getDayKey);

  const days = listDates(range).map((date) => {
    const dateHistory = historyByDate.get(date) ?? [];
    const entries = pacts.flatMap(({ pact, isMember }) =>
      dateHistory
        .filter((entry) => entry.pactId === pact.id)
        .map(({ roundId, status, offReason, missCount }) => ({
          pact,
          isMember,
          roundId,
          status,
          offReason,
          missCount,
          checkIn: checkInsByDay.get(getDayKey({ roundId, date })) ?? null,
          cheers: cheersByDay.get(getDayKey({ roundId, date })) ?? [],
        })),
    );
    return { date, outcome: getDateOutcome(dateHistory), entries };
  });
  return { days };
}
