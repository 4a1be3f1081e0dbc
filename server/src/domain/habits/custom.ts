import { DEFAULT_RULES, type HabitRules } from './rules.js';

export interface CustomHabit {
  type: 'custom';
  targetSteps?: number | null;
}

/** The device compares its step count with `targetSteps`, and reports only that it was reached. */
export function createCustomRules({ targetSteps }: CustomHabit): HabitRules {
  return targetSteps ? { ...DEFAULT_RULES, sources: ['manual', 'health'] } : DEFAULT_RULES;
}
