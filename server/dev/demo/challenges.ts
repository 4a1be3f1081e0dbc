import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../src/domain/dates.js';
import type { VoteChoice } from '../../src/domain/polls.js';
import { createChallenge, voteOnChallenge } from '../../src/modules/challenges/service.js';
import { getFeedPage } from '../../src/modules/feed/service.js';
import type { Caller } from '../../src/modules/users/caller.js';
import type { Demo } from './demo.js';

interface ChallengeScript {
  pactId: string;
  openedAt: Date;
  opener: Caller;
  /** Their latest check-in is challenged. */
  subject: Caller;
  reason: string;
  votes: [Caller, VoteChoice][];
}

export function scheduleChallenge(demo: Demo, script: ChallengeScript): void {
  const { dependencies } = demo;
  const { pactId, openedAt, opener, subject, reason } = script;
  const id = randomUUID();
  demo.schedule(openedAt, async () => {
    const { items } = await getFeedPage(dependencies, opener, pactId, undefined);
    const item = items.find(({ person }) => person.id === subject.id);
    if (!item) throw new Error(`${subject.person.displayName} has no check-in to challenge`);
    await createChallenge(dependencies, opener, { id, checkInId: item.checkIn.id, reason });
  });
  script.votes.forEach(([voter, choice], index) => {
    demo.schedule(addMilliseconds(openedAt, (index + 1) * MINUTE_MS), () =>
      voteOnChallenge(dependencies, voter, id, choice),
    );
  });
}
