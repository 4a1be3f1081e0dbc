import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import type { Pact } from '@/shared/api/types';

import { getRunningAdventure, type PetSummary } from './petSummary';

const BEDTIME_HOUR = 22;
const WAKE_HOUR = 5;

/** The pet stays up for an adventure, and until midnight for an open check-in. */
export function isPetAsleep(pet: PetSummary, pacts: readonly Pact[], now: Date): boolean {
  if (getRunningAdventure(pet, now)) return false;
  const hour = now.getHours();
  if (hour < BEDTIME_HOUR) return hour < WAKE_HOUR;
  return !pacts.some((pact) => getPactPresentation(pact, now).today?.state === 'open');
}
