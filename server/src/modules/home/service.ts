import type { Dependencies } from '../../dependencies.js';
import { listJoinRequests } from '../memberships/queries.js';
import { listPacts } from '../pacts/views.js';
import { getStreak } from '../streaks/service.js';
import type { Caller } from '../users/caller.js';
import type { Home } from './schemas.js';

export async function getHome(dependencies: Dependencies, viewer: Caller): Promise<Home> {
  const { pool, clock } = dependencies;
  const [streak, pacts, joinRequests] = await Promise.all([
    getStreak(pool, viewer.id, clock.now()),
    listPacts(dependencies, viewer, 'current'),
    listJoinRequests(pool, viewer.id),
  ]);
  return { streak, pacts, joinRequests };
}
