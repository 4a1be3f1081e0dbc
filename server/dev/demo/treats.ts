import { getTreatPage, setTreatStatus } from '../../src/modules/treats/service.js';
import type { Caller } from '../../src/modules/users/caller.js';
import type { Demo } from './demo.js';

/** `recipient` marks the pact's latest treat as done. */
export function scheduleTreatDone(
  demo: Demo,
  { pactId, recipient, doneAt }: { pactId: string; recipient: Caller; doneAt: Date },
): void {
  const { dependencies } = demo;
  demo.schedule(doneAt, async () => {
    const { items } = await getTreatPage(dependencies, recipient, {});
    const treat = items.find(({ pact }) => pact.id === pactId);
    if (!treat) throw new Error(`${recipient.person.displayName} has no treat in pact ${pactId}`);
    await setTreatStatus(dependencies, recipient, { treatId: treat.id, isDone: true });
  });
}
