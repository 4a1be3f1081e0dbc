import { ApiError } from './errors.js';
import { LIMITS } from './limits.js';

export const SPECIES = ['shiba', 'cat', 'rabbit', 'panda'] as const;
export type Species = (typeof SPECIES)[number];

const FREE_SPECIES: Species[] = ['shiba', 'cat'];
const PRO_ROUND_DAYS = [30, LIMITS.proMaxRoundDays];

export interface Plan {
  maxMembers: number;
  maxMoneyPacts: number;
  /** The lengths that the app offers. */
  roundDays: number[];
  species: Species[];
}

const FREE_PLAN: Plan = {
  maxMembers: LIMITS.freeMaxMembers,
  maxMoneyPacts: LIMITS.freeMoneyPacts,
  roundDays: [3, 7, LIMITS.freeMaxRoundDays],
  species: FREE_SPECIES,
};

export const PRO_PLAN: Plan = {
  maxMembers: LIMITS.proMaxMembers,
  maxMoneyPacts: Infinity,
  roundDays: [...FREE_PLAN.roundDays, ...PRO_ROUND_DAYS],
  species: [...SPECIES],
};

export function hasPro(proUntil: Date | null, now: Date): boolean {
  return proUntil !== null && proUntil > now;
}

export function getPlan(proUntil: Date | null, now: Date): Plan {
  return hasPro(proUntil, now) ? PRO_PLAN : FREE_PLAN;
}

export function assertPro(
  proUntil: Date | null,
  now: Date,
  code: 'pro_required_next_round' | 'pro_required_reports',
): void {
  if (!hasPro(proUntil, now)) throw new ApiError(code, 'The request requires Pro');
}

export function isRoundLength(roundDays: number): boolean {
  return roundDays <= LIMITS.freeMaxRoundDays || PRO_ROUND_DAYS.includes(roundDays);
}

interface PactUsage {
  maxMembers: number;
  roundDays: number;
  hasMoney: boolean;
  otherMoneyPactCount: number;
}

/** Applied to the owner when a pact is created and when a round starts. */
export function assertPactWithinPlan(plan: Plan, usage: PactUsage): void {
  if (usage.hasMoney && usage.otherMoneyPactCount >= plan.maxMoneyPacts) {
    const message = `More than ${plan.maxMoneyPacts} owned pact with stakes requires Pro`;
    throw new ApiError('pro_required_money_pact', message);
  }
  if (usage.maxMembers > plan.maxMembers) {
    throw new ApiError('pro_required_members', `maxMembers above ${plan.maxMembers} requires Pro`);
  }
  const maxRoundDays = Math.max(...plan.roundDays);
  if (usage.roundDays > maxRoundDays) {
    throw new ApiError('pro_required_round_length', `roundDays above ${maxRoundDays} requires Pro`);
  }
}
