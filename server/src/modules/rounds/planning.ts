import type { Dependencies } from '../../dependencies.js';
import { addDays, createDateRange, getLocalDate } from '../../domain/dates.js';
import { listHolidays, type Holiday } from '../../domain/holidays.js';
import { createDayWindow, getRoundEnd, getRoundStartDate } from '../../domain/schedule.js';
import { listMembers, type Member } from '../memberships/queries.js';
import { hasPactEnded, requireOwner } from '../pacts/access.js';
import type { PactRecord } from '../pacts/queries.js';
import type { Caller } from '../users/caller.js';
import { findLatestRound, type RoundRecord } from './queries.js';
import type { RoundPreview } from './schemas.js';

/** The holidays of the running round, or else of a round that could start today in `timeZone`. */
export function listUpcomingHolidays(
  { terms, state }: Pick<PactRecord, 'terms' | 'state'>,
  latestRound: RoundRecord | null | undefined,
  timeZone: string,
  now: Date,
): Holiday[] {
  if (hasPactEnded({ state })) return [];
  if (latestRound?.state === 'active') return latestRound.holidays;
  const startDate = getRoundStartDate(terms.habit, [timeZone], getLocalDate(now, timeZone), now);
  return listHolidays(terms.holidayRegion, createDateRange(startDate, terms.roundDays));
}

export interface NextRound {
  pact: PactRecord;
  members: Member[];
  previousRound: RoundRecord | null;
  roundDays: number;
}

export function planRound(next: NextRound, now: Date): RoundPreview & { endsAt: Date } {
  const { pact, members, previousRound, roundDays } = next;
  const { habit, holidayRegion } = pact.terms;
  const timeZones = [...new Set(members.map((member) => pact.timeZone ?? member.timeZone))];
  const today = getLocalDate(now, pact.timeZone ?? pact.ownerTimeZone);
  // A date is scored once, even if the owner has travelled west since the previous round.
  const isOverlapping = previousRound && previousRound.endDate >= today;
  const earliestDate = isOverlapping ? addDays(previousRound.endDate, 1) : today;
  const range = createDateRange(getRoundStartDate(habit, timeZones, earliestDate, now), roundDays);
  return {
    ...range,
    holidays: listHolidays(holidayRegion, range),
    endsAt: getRoundEnd(timeZones.map((zone) => createDayWindow(habit, range.endDate, zone))),
  };
}

export async function previewRound(
  { pool, clock }: Dependencies,
  caller: Caller,
  pactId: string,
  roundDays: number,
): Promise<RoundPreview> {
  const pact = await requireOwner(pool, pactId, caller.id);
  const members = await listMembers(pool, pactId);
  const previousRound = await findLatestRound(pool, pactId);
  const { endsAt, ...preview } = planRound(
    { pact, members, previousRound, roundDays },
    clock.now(),
  );
  return preview;
}
