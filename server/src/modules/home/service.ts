import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, getLocalDate, HOUR_MS } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { getRecentMissStartDate, listUnseenMisses } from '../../domain/misses.js';
import { getDateBounds } from '../../domain/date-bounds.js';
import { listChallenges } from '../challenges/views.js';
import { listDayOffRequests } from '../days-off/views.js';
import { listWaitingHelpRequests } from '../help/views.js';
import { scoreParticipation } from '../history/service.js';
import { listJoinRequests } from '../memberships/queries.js';
import { toPact } from '../pacts/views.js';
import { toPetSummary } from '../pets/summary.js';
import { advanceStreak } from '../streaks/service.js';
import type { Caller } from '../users/caller.js';
import { getHomeRow } from './queries.js';
import type { Home } from './schemas.js';

export async function getHome(dependencies: Dependencies, viewer: Caller): Promise<Home> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const helpSince = addMilliseconds(now, -LIMITS.helpWaitingHours * HOUR_MS);
  const missSince = getRecentMissStartDate(getLocalDate(now, viewer.timeZone));
  const dateBounds = getDateBounds(now);
  const row = await getHomeRow(pool, viewer.id, { now, helpSince, missSince, dateBounds });

  const { signals, history } = row;
  const { revision, checkpoint } = history;
  const participations = history.participations.map((item) => scoreParticipation(item, now));
  const [streak, joinRequests, helpRequests, challenges, dayOffRequests] = await Promise.all([
    advanceStreak(pool, viewer.id, { revision, checkpoint, participations }, dateBounds),
    signals.mayHaveJoinRequests ? listJoinRequests(pool, viewer.id) : [],
    signals.mayHaveHelpRequests ? listWaitingHelpRequests(pool, viewer.id, helpSince) : [],
    signals.mayHaveChallenges ? listChallenges(dependencies, viewer.id, {}) : [],
    signals.mayHaveDayOffRequests ? listDayOffRequests(dependencies, viewer.id, {}) : [],
  ]);
  return {
    streak,
    pet: toPetSummary(row),
    pacts: row.pacts.map((overview) => toPact(dependencies, viewer, overview)),
    joinRequests,
    helpRequests,
    challenges,
    dayOffRequests,
    hasUnseenMiss: participations.some((item) => listUnseenMisses(item, missSince).length > 0),
    unreadCount: row.unreadCount,
  };
}
