import { queuePactUpdate, runChange } from '../../change.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { addDays, countDaysBetween, createDateRange, getLocalDate } from '../../domain/dates.js';
import { ApiError } from '../../domain/errors.js';
import { listHolidays, type Holiday } from '../../domain/holidays.js';
import { LIMITS } from '../../domain/limits.js';
import { assertPactWithinPlan, assertPro, getPlan, hasPro } from '../../domain/plans.js';
import { createDayWindow, getRoundEnd, getRoundStartDate } from '../../domain/schedule.js';
import { notify } from '../inbox/notify.js';
import { listMembers, lockMembers, type Member } from '../memberships/queries.js';
import {
  assertPactOpen,
  createNotMemberError,
  hasPactEnded,
  lockOwnedPact,
  requireOwner,
} from '../pacts/access.js';
import { activatePact, countMoneyPacts, type PactRecord } from '../pacts/queries.js';
import type { Caller } from '../users/caller.js';
import { advanceRound } from './lifecycle.js';
import { enrollMembers } from './participation.js';
import {
  findLatestRound,
  findRound,
  insertRound,
  lockLatestRound,
  toRound,
  type RoundRecord,
} from './queries.js';
import type { Round, RoundPreview } from './schemas.js';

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

interface NextRound {
  pact: PactRecord;
  members: Member[];
  previousRound: RoundRecord | null;
  roundDays: number;
}

function planRound(next: NextRound, now: Date): RoundPreview & { endsAt: Date } {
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

async function assertRoundCanStart(
  transaction: Transaction,
  owner: Caller,
  { pact, members, previousRound, roundDays }: NextRound,
  now: Date,
): Promise<void> {
  assertPactOpen(pact);
  if (previousRound?.state === 'active' && previousRound.endsAt > now) {
    throw new ApiError('round_in_progress', `Round ${previousRound.index} is still active`);
  }
  if (members.length < LIMITS.minMembers) {
    throw new ApiError('not_enough_members', `A round needs ${LIMITS.minMembers} active members`);
  }
  assertPactWithinPlan(getPlan(owner.proUntil, now), {
    roundDays,
    maxMembers: pact.terms.maxMembers,
    hasMoney: pact.terms.stakes !== null,
    otherMoneyPactCount: await countMoneyPacts(transaction, owner.id, ['active'], pact.id),
  });
}

export function startRound(
  dependencies: Dependencies,
  caller: Caller,
  pactId: string,
  roundDays: number,
): Promise<Round> {
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const pact = await lockOwnedPact(transaction, pactId, caller.id);
    // Holds back zone changes, and the owner's other round starts that count against the plan.
    const members = await lockMembers(transaction, pactId);
    const previousRound = await lockLatestRound(transaction, pactId);
    const next = { pact, members, previousRound, roundDays };
    await assertRoundCanStart(transaction, caller, next, now);

    // The settle job can be up to a minute behind the previous round's end.
    if (previousRound) await advanceRound(change, previousRound);
    const index = (previousRound?.index ?? 0) + 1;
    const ownerHadPro = hasPro(caller.proUntil, now);
    const newRound = { ...planRound(next, now), pactId, index, ownerHadPro };
    const storedRound = await insertRound(transaction, newRound, now);
    await enrollMembers(transaction, pact, storedRound, members, now);
    await activatePact(transaction, pactId, roundDays);

    const { id: roundId, startDate } = storedRound;
    const fields = { roundId, roundIndex: index, startDate, roundDays };
    await notify(change, { pactId, exceptUserId: caller.id }, { type: 'round_started', ...fields });
    queuePactUpdate(change, pactId);
    return toRound(storedRound);
  });
}

/** Starts a round of the same length as `roundId`, for the pact's present members. */
export async function startNextRound(
  dependencies: Dependencies,
  caller: Caller,
  roundId: string,
): Promise<Round> {
  const { pool, clock } = dependencies;
  const round = await findRound(pool, roundId);
  if (!round) throw createNotMemberError();
  await requireOwner(pool, round.pactId, caller.id);
  assertPro(caller.proUntil, clock.now(), 'pro_required_next_round');
  const roundDays = countDaysBetween(round.startDate, round.endDate) + 1;
  return startRound(dependencies, caller, round.pactId, roundDays);
}
