import { randomUUID } from 'node:crypto';
import { confirmSlot, pickSlot, proposeSlot } from '../../src/modules/meals/service.js';
import { getPact } from '../../src/modules/pacts/views.js';
import type { Caller } from '../../src/modules/users/caller.js';
import type { Demo } from './demo.js';

interface MealScript {
  pactId: string;
  owner: Caller;
  /** The pact's latest round must have ended by then. */
  proposedAt: Date;
  slots: { startsAt: Date; pickedBy: Caller[]; isConfirmed?: boolean }[];
}

export function scheduleMeal(demo: Demo, { pactId, owner, proposedAt, slots }: MealScript): void {
  const { dependencies } = demo;
  demo.schedule(proposedAt, async () => {
    const { round, terms } = await getPact(dependencies, owner, pactId);
    if (!round) throw new Error(`Pact ${terms.title} has no round`);
    for (const { startsAt, pickedBy, isConfirmed } of slots) {
      const id = randomUUID();
      await proposeSlot(dependencies, owner, round.id, { id, startsAt });
      for (const member of pickedBy) await pickSlot(dependencies, member, id);
      if (isConfirmed) await confirmSlot(dependencies, owner, id);
    }
  });
}
