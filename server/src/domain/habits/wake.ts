import type { LocalTime } from '../dates.js';
import { createSetTimeWindowRule } from '../windows.js';
import { DEFAULT_RULES, type HabitRules } from './rules.js';

export interface WakeHabit {
  type: 'wake';
  time: LocalTime;
}

export function createWakeRules({ time }: WakeHabit): HabitRules {
  return {
    ...DEFAULT_RULES,
    getWindow: createSetTimeWindowRule(time, { minutesBefore: 180, minutesAfter: 15 }),
    sources: ['manual', 'health'],
  };
}
