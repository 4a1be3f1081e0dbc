import { createRunningPact } from './runningPact';
import { checkIn } from './scenarios';
import type { TestClock } from './testClock';
import type { TestServer } from './testServer';

/** A three-day round with a forfeit has ended. Mina kept every day, and Joon missed the last two. */
export async function createFinishedRound(
  server: TestServer,
  clock: TestClock,
  terms: Parameters<typeof createRunningPact>[1] = {},
) {
  const stakes = { text: 'Brunch for everyone', amountNote: null };
  const { mina, joon, pact, round } = await createRunningPact(server, { stakes, ...terms });
  await checkIn(joon, pact);
  for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
    await checkIn(mina, pact);
    await clock.advance({ days: 1 });
  }
  return { mina, joon, pact, round, recapPath: `/pact/${pact.id}/recap/${round.id}` };
}
