import { createCustomRules, type CustomHabit } from './custom.js';
import { createOntimeRules, type OntimeHabit } from './ontime.js';
import { QUIT_RULES } from './quit.js';
import type { HabitRules } from './rules.js';
import { createWakeRules, type WakeHabit } from './wake.js';
import { WEIGHT_RULES } from './weight.js';
import { createWorkoutRules, type WorkoutHabit } from './workout.js';

export type Habit =
  WakeHabit | WorkoutHabit | OntimeHabit | CustomHabit | { type: 'quit' | 'weight' };

/** The only branch on the pact type. A new type adds its rules here and its schema to HabitSchema. */
export function getHabitRules(habit: Habit): HabitRules {
  switch (habit.type) {
    case 'wake':
      return createWakeRules(habit);
    case 'quit':
      return QUIT_RULES;
    case 'weight':
      return WEIGHT_RULES;
    case 'workout':
      return createWorkoutRules(habit);
    case 'ontime':
      return createOntimeRules(habit);
    case 'custom':
      return createCustomRules(habit);
  }
}
