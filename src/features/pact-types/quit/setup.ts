import type { PactSetup } from '../setup/PactSetup';

export const quitSetup: PactSetup<'quit'> = {
  suggestion: { habit: { type: 'quit' }, days: [0, 1, 2, 3, 4, 5, 6] },
};
