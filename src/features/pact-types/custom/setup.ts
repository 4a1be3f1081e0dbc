import type { PactSetup } from '../setup/PactSetup';

export const customSetup: PactSetup<'custom'> = {
  suggestion: { habit: { type: 'custom' }, days: [0, 1, 2, 3, 4, 5, 6] },
};
