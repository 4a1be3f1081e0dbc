import { ApiError } from '../errors.js';
import { createWeeklyScoringRule } from '../scoring.js';
import { DEFAULT_RULES, type HabitRules } from './rules.js';

export interface WorkoutHabit {
  type: 'workout';
  weeklyTarget: number;
  targetMinutes: number;
}

export function createWorkoutRules({ weeklyTarget, targetMinutes }: WorkoutHabit): HabitRules {
  return {
    ...DEFAULT_RULES,
    scoreDays: createWeeklyScoringRule(weeklyTarget),
    sources: ['manual', 'health'],
    measurement: 'minutes',
    isWorkout: true,
    assertInput({ minutes = 0 }) {
      if (minutes < targetMinutes) {
        const message = `minutes: must be at least ${targetMinutes}`;
        throw new ApiError('workout_too_short', message, { field: 'minutes' });
      }
    },
  };
}
