import type { PactSetup } from '../setup/PactSetup';

export const ontimeSetup: PactSetup<'ontime'> = {
  suggestion: {
    habit: { type: 'ontime', time: '09:00', placeName: '', allowManualArrival: false },
    days: [0, 1, 2, 3, 4, 5, 6],
  },
};
