import type { Dependencies } from '../../dependencies.js';
import { addDays, getLocalDate, getStartOfDate } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import type { CalendarDay } from '../calendar/schemas.js';
import { getCalendar } from '../calendar/service.js';
import type { Caller } from '../users/caller.js';
import { listPactEvents } from './queries.js';
import type { ChatEvent } from './schemas.js';

function listResultEvents({ date, outcome, entries }: CalendarDay): ChatEvent[] {
  return entries.flatMap(({ pact, status, missCount }): ChatEvent[] => {
    const event = { date, pact, friend: null };
    if (missCount > 0) return [{ ...event, type: 'miss' }];
    return outcome === 'kept' && status === 'kept' ? [{ ...event, type: 'kept_day' }] : [];
  });
}

/** Newest first. */
function listCheerEvents({ date, entries }: CalendarDay): ChatEvent[] {
  return entries
    .flatMap(({ pact, cheers }) => cheers.map((cheer) => ({ ...cheer, pact })))
    .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime())
    .map(({ pact, from }) => ({ type: 'cheer', date, pact, friend: from }));
}

/** The latest event of each type, newest first. */
export async function listChatEvents(
  dependencies: Dependencies,
  caller: Caller,
): Promise<ChatEvent[]> {
  const { pool, clock } = dependencies;
  const endDate = getLocalDate(clock.now(), caller.timeZone);
  const startDate = addDays(endDate, 1 - LIMITS.chatEventDays);
  const [{ days }, pactEvents] = await Promise.all([
    getCalendar(dependencies, caller, { startDate, endDate }),
    listPactEvents(pool, caller.id, getStartOfDate(startDate, caller.timeZone)),
  ]);
  const datedPactEvents = pactEvents.map(({ instant, ...event }) => {
    return { ...event, date: getLocalDate(instant, caller.timeZone), friend: null };
  });
  return [...days.flatMap(listCheerEvents), ...days.flatMap(listResultEvents), ...datedPactEvents]
    .sort((first, second) => second.date.localeCompare(first.date))
    .filter(
      (event, index, events) => events.findIndex(({ type }) => type === event.type) === index,
    );
}
