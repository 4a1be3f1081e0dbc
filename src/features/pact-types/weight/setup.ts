import type { PactSetup } from '../setup/PactSetup';

export const weightSetup: PactSetup<'weight'> = {
  suggestion: { habit: { type: 'weight' }, days: [0, 1, 2, 3, 4, 5, 6] },
};
