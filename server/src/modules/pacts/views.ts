import type { Dependencies } from '../../dependencies.js';
import { listCheckInSources } from '../../domain/check-ins.js';
import { getHabitRules } from '../../domain/habits/registry.js';
import { createSchedule } from '../../domain/schedule.js';
import { listDaysByParticipant, type StoredDay } from '../days/queries.js';
import type { Round } from '../rounds/schemas.js';
import type { Caller } from '../users/caller.js';
import { createNotMemberError } from './access.js';
import { listPactOverviews, type PactFilter, type PactOverview } from './overview-queries.js';
import type { Pact, PactRound } from './schemas.js';

/** The days of a member who joined after `round` had ended, and so has no stored days in it. */
function createAbsentDays(pact: PactOverview, round: Round, viewer: Caller): StoredDay[] {
  const timeZone = pact.timeZone ?? viewer.timeZone;
  const schedule = createSchedule(pact.terms, { ...round, holidays: [] }, timeZone, round.endsAt);
  return schedule.map((day) => ({ ...day, offReason: 'not_member', checkIn: null }));
}

function toPactRound(
  pact: PactOverview,
  viewer: Caller,
  daysByParticipant: Map<string, StoredDay[]>,
  now: Date,
): PactRound | null {
  if (!pact.round) return null;
  const { habit } = pact.terms;
  const { endsAt, settlesAt, ownerHadPro, ...storedRound } = pact.round;
  const round = {
    ...storedRound,
    hasHealthCheckIns: listCheckInSources({ habit, ownerHadPro }).includes('health'),
    endsAt: new Date(endsAt),
    settlesAt: settlesAt === null ? null : new Date(settlesAt),
  };
  const storedDays =
    daysByParticipant.get(pact.participantId ?? '') ?? createAbsentDays(pact, round, viewer);
  const { scoreDays } = getHabitRules(habit);
  const { days, weeks } = scoreDays(storedDays, round.startDate, now);
  return { ...round, days, weeks };
}

/** The pacts as `viewer` may see them. A pending requester sees no members, code or round. */
export async function listPacts(
  { pool, clock, config }: Dependencies,
  viewer: Caller,
  filter: PactFilter,
): Promise<Pact[]> {
  const overviews = await listPactOverviews(pool, viewer.id, filter);
  const participantIds = overviews.flatMap((pact) => pact.participantId ?? []);
  const daysByParticipant = await listDaysByParticipant(pool, participantIds);
  const now = clock.now();

  return overviews.map((pact) => {
    const { id, state, terms, timeZone, owner, membership, memberCount, inviteCode } = pact;
    const isOwner = owner.id === viewer.id;
    const summary = { id, state, terms, timeZone, owner, isOwner, membership, memberCount };
    if (membership === 'requested') return { ...summary, members: [], invite: null, round: null };
    return {
      ...summary,
      members: pact.members,
      invite: { code: inviteCode, url: `${config.PUBLIC_URL}/join/${inviteCode}` },
      round: toPactRound(pact, viewer, daysByParticipant, now),
    };
  });
}

export async function getPact(
  dependencies: Dependencies,
  viewer: Caller,
  pactId: string,
): Promise<Pact> {
  const [pact] = await listPacts(dependencies, viewer, { pactId });
  if (!pact) throw createNotMemberError();
  return pact;
}
