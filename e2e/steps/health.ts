import type { Page } from '@playwright/test';

import type { Interval } from '@/shared/adapters/HealthSource';
import type { Habit } from '@/shared/api/types';

import { STORAGE_KEYS } from '../../dev/browser/controls';
import type { HealthSamples } from '../../dev/healthSamples';
import { createPact, createUser, joinPact, startRound } from '../support/scenarios';
import type { TestServer } from '../support/testServer';
import { grantPro } from './pro';

export const WORKOUT_HABIT = { type: 'workout', weeklyTarget: 3, targetMinutes: 30 } as const;

/** From `HH:mm` to `HH:mm` on 20 January 2027 in New York. */
export function createInterval(startTime: string, endTime: string): Interval {
  const [startMs, endMs] = [startTime, endTime].map((time) =>
    Date.parse(`2027-01-20T${time}:00-05:00`),
  );
  return { startMs: startMs!, endMs: endMs! };
}

export async function setHealthSamples(page: Page, samples: Partial<HealthSamples>): Promise<void> {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    STORAGE_KEYS.healthSamples,
    JSON.stringify(samples),
  ] as const);
}

/** Mina has Pro and owns a running pact with Joon, who has not. */
export async function createHealthPact(server: TestServer, habit: Habit, title: string) {
  const mina = await createUser(server, 'Mina');
  const joon = await createUser(server, 'Joon', { pet: { species: 'cat', name: 'Nabi' } });
  await grantPro(mina);
  const pact = await createPact(mina, { habit, title, roundDays: 7 });
  await joinPact(joon, pact, mina);
  await startRound(mina, pact);
  return { mina, joon, path: `/pact/${pact.id}` };
}
