import { randomUUID } from 'node:crypto';
import { createDayOffRequest, voteOnDayOffRequest } from '../../src/modules/days-off/service.js';
import { getPact } from '../../src/modules/pacts/views.js';
import type { Caller } from '../../src/modules/users/caller.js';
import type { Demo } from './demo.js';

interface DayOffScript {
  pactId: string;
  askedAt: Date;
  requester: Caller;
  /** Relative to today. */
  days: number[];
  reason: string;
  yesVoters: Caller[];
}

export function scheduleDayOffRequest(demo: Demo, script: DayOffScript): void {
  const { dependencies } = demo;
  const { pactId, askedAt, requester, reason } = script;
  demo.schedule(askedAt, async () => {
    const { round, terms } = await getPact(dependencies, requester, pactId);
    if (!round) throw new Error(`Pact ${terms.title} has no round`);
    const id = randomUUID();
    const dates = script.days.map(demo.getDate);
    await createDayOffRequest(dependencies, requester, { id, roundId: round.id, dates, reason });
    for (const voter of script.yesVoters) await voteOnDayOffRequest(dependencies, voter, id, 'yes');
  });
}
