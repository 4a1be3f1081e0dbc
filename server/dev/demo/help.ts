import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../src/domain/dates.js';
import { createHelpReply, createHelpRequest } from '../../src/modules/help/service.js';
import type { Caller } from '../../src/modules/users/caller.js';
import type { Demo } from './demo.js';

interface HelpScript {
  pactId: string;
  askedAt: Date;
  requester: Caller;
  replies: [from: Caller, seal: string, text: string][];
}

export function scheduleHelpRequest(demo: Demo, script: HelpScript): void {
  const { dependencies } = demo;
  const { pactId, askedAt, requester } = script;
  const id = randomUUID();
  demo.schedule(askedAt, () => createHelpRequest(dependencies, requester, pactId, id));
  script.replies.forEach(([from, seal, text], index) => {
    demo.schedule(addMilliseconds(askedAt, (index + 1) * MINUTE_MS), () =>
      createHelpReply(dependencies, from, id, { id: randomUUID(), seal, text }),
    );
  });
}
