import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, HOUR_MS } from '../../domain/dates.js';
import { LIMITS } from '../../domain/limits.js';
import { listChallenges } from '../challenges/views.js';
import { listDayOffRequests } from '../days-off/views.js';
import { listWaitingHelpRequests } from '../help/views.js';
import { listJoinRequests } from '../memberships/queries.js';
import { getScoredRange, hasUnseenMisses } from '../misses/service.js';
import { listPacts } from '../pacts/views.js';
import { toPetSummary } from '../pets/summary.js';
import { getStreak } from '../streaks/service.js';
import type { Caller } from '../users/caller.js';
import { getHomeSignals } from './queries.js';
import type { Home } from './schemas.js';

async function getPendingItems(
  dependencies: Dependencies,
  viewer: Caller,
): Promise<Omit<Home, 'streak' | 'pacts'>> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const helpSince = addMilliseconds(now, -LIMITS.helpWaitingHours * HOUR_MS);
  const missSince = getScoredRange(viewer, now).startDate;
  const signals = await getHomeSignals(pool, viewer.id, { now, helpSince, missSince });
  const [joinRequests, helpRequests, challenges, dayOffRequests, hasUnseenMiss] = await Promise.all(
    [
      signals.mayHaveJoinRequests ? listJoinRequests(pool, viewer.id) : [],
      signals.mayHaveHelpRequests ? listWaitingHelpRequests(pool, viewer.id, helpSince) : [],
      signals.mayHavePolls ? listChallenges(dependencies, viewer.id, {}) : [],
      signals.mayHavePolls ? listDayOffRequests(dependencies, viewer.id, {}) : [],
      signals.mayHaveUnseenMiss && hasUnseenMisses(dependencies, viewer),
    ],
  );
  const { unreadCount } = signals;
  return {
    joinRequests,
    helpRequests,
    challenges,
    dayOffRequests,
    hasUnseenMiss,
    unreadCount,
    pet: toPetSummary(signals),
  };
}

export async function getHome(dependencies: Dependencies, viewer: Caller): Promise<Home> {
  const [streak, pacts, pendingItems] = await Promise.all([
    getStreak(dependencies.pool, viewer.id, dependencies.clock.now()),
    listPacts(dependencies, viewer, 'current'),
    getPendingItems(dependencies, viewer),
  ]);
  return { streak, pacts, ...pendingItems };
}
