import type { PactSetup } from '../setup/PactSetup';

export const workoutSetup: PactSetup<'workout'> = {
  suggestion: {
    habit: { type: 'workout', weeklyTarget: 3, targetMinutes: 30 },
    days: [0, 1, 2, 3, 4, 5, 6],
  },
};
