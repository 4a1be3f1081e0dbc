import type { Dependencies } from '../../dependencies.js';
import { listCheckInSources } from '../../domain/check-ins.js';
import { createSchedule } from '../../domain/schedule.js';
import type { UnscoredDay } from '../days/view-queries.js';
import { addStatuses } from '../days/views.js';
import type { Caller } from '../users/caller.js';
import { createNotMemberError } from './access.js';
import { listPactOverviews, type PactOverview, type RoundOverview } from './overview-queries.js';
import type { Pact, PactRound } from './schemas.js';

/** The days of a member who joined after `round` had ended, and so has no stored days in it. */
function createAbsentDays(pact: PactOverview, round: RoundOverview, viewer: Caller): UnscoredDay[] {
  const timeZone = pact.timeZone ?? viewer.timeZone;
  const endsAt = new Date(round.endsAt);
  return createSchedule(pact.terms, { ...round, holidays: [] }, timeZone, endsAt).map((day) => ({
    ...day,
    opensAt: day.opensAt.toISOString(),
    closesAt: day.closesAt.toISOString(),
    targetAt: day.targetAt?.toISOString() ?? null,
    offReason: 'not_member',
    checkIn: null,
  }));
}

function toPactRound(pact: PactOverview, viewer: Caller, now: Date): PactRound | null {
  if (!pact.round) return null;
  const { habit } = pact.terms;
  const { id, index, state, startDate, endDate, endsAt, settlesAt, ownerHadPro } = pact.round;
  const unscoredDays = pact.round.days ?? createAbsentDays(pact, pact.round, viewer);
  const { days, weeks } = addStatuses(unscoredDays, { habit, startDate }, now);
  return {
    id,
    index,
    state,
    startDate,
    endDate,
    endsAt: new Date(endsAt),
    settlesAt: settlesAt === null ? null : new Date(settlesAt),
    hasHealthCheckIns: listCheckInSources({ habit, ownerHadPro }).includes('health'),
    days,
    weeks,
  };
}

/** The pact as `viewer` may see it. A pending requester sees no members, code or round. */
export function toPact({ clock, config }: Dependencies, viewer: Caller, pact: PactOverview): Pact {
  const { id, state, terms, timeZone, owner, membership, members, inviteCode } = pact;
  const isMember = membership === 'active';
  return {
    id,
    state,
    terms,
    timeZone,
    owner,
    isOwner: owner.id === viewer.id,
    membership,
    memberCount: members.length,
    members: isMember ? members : [],
    invite: isMember ? { code: inviteCode, url: `${config.PUBLIC_URL}/join/${inviteCode}` } : null,
    round: isMember ? toPactRound(pact, viewer, clock.now()) : null,
  };
}

export async function listPacts(dependencies: Dependencies, viewer: Caller): Promise<Pact[]> {
  const overviews = await listPactOverviews(dependencies.pool, viewer.id);
  return overviews.map((overview) => toPact(dependencies, viewer, overview));
}

export async function getPact(
  dependencies: Dependencies,
  viewer: Caller,
  pactId: string,
): Promise<Pact> {
  const [overview] = await listPactOverviews(dependencies.pool, viewer.id, pactId);
  if (!overview) throw createNotMemberError();
  return toPact(dependencies, viewer, overview);
}
