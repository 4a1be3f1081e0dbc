import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../src/domain/dates.js';
import { approveRequest, requestToJoin } from '../../src/modules/memberships/service.js';
import { createPact } from '../../src/modules/pacts/service.js';
import type { Terms } from '../../src/modules/pacts/terms-schemas.js';
import { getPact } from '../../src/modules/pacts/views.js';
import { settleDueRounds } from '../../src/modules/rounds/lifecycle.js';
import { startRound } from '../../src/modules/rounds/service.js';
import type { Caller } from '../../src/modules/users/caller.js';
import { scheduleCheckIns, type CheckInScript, type Skips } from './check-ins.js';
import type { Demo } from './demo.js';

interface RoundScript {
  /** Relative to today. */
  startDay: number;
  roundDays?: number;
  skips?: Skips;
}

interface PactScript {
  /** The first member is the owner. */
  members: [Caller, ...Caller[]];
  terms: Terms;
  createdDay: number;
  history?: { rounds: RoundScript[]; checkIns: CheckInScript };
}

export async function requestToJoinPact(
  { dependencies }: Demo,
  pact: { id: string; owner: Caller },
  requester: Caller,
): Promise<void> {
  const { invite } = await getPact(dependencies, pact.owner, pact.id);
  await requestToJoin(dependencies, requester, pact.id, invite?.code ?? '');
}

/** Creates the pact, admits its members and plays its rounds. Returns the pact's id. */
export function schedulePact(demo: Demo, script: PactScript): string {
  const { dependencies } = demo;
  const [owner, ...friends] = script.members;
  const { terms, history } = script;
  const id = randomUUID();
  const createdAt = demo.getInstant(script.createdDay, '12:00');
  demo.schedule(createdAt, () => createPact(dependencies, owner, { id, terms }));

  friends.forEach((friend, index) => {
    demo.schedule(addMilliseconds(createdAt, (index + 1) * 9 * MINUTE_MS), async () => {
      await requestToJoinPact(demo, { id, owner }, friend);
      await approveRequest(dependencies, owner, { pactId: id, userId: friend.id });
    });
  });

  history?.rounds.forEach(({ startDay, roundDays = terms.roundDays, skips = {} }) => {
    demo.schedule(demo.getInstant(startDay, '01:30'), async () => {
      const round = await startRound(dependencies, owner, id, roundDays);
      demo.schedule(round.endsAt, () => settleDueRounds(dependencies));
      await scheduleCheckIns(demo, { id, members: script.members }, history.checkIns, skips);
    });
  });
  return id;
}
