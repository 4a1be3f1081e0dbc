import type { PactSetup } from '../setup/PactSetup';

export const wakeSetup: PactSetup<'wake'> = {
  suggestion: { habit: { type: 'wake', time: '07:00' }, days: [0, 1, 2, 3, 4, 5, 6] },
};
