import { getWeekday } from '../../../src/domain/dates.js';
import type { Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

const PCT_CHANGES: Record<string, number[]> = {
  Mina: [0, -0.4, -0.9, -0.7, -1.5, -1.9, -2.3],
  Theo: [0, -0.8, -1.3, -1.9, -2.1, -2.6, -2.9],
  Joon: [0, 0.3, -0.2, -0.6, -0.5, -1.1, -1.2],
};

/** Today is always a weigh day. */
export function addLighterTogether(demo: Demo): void {
  const { mina, joon, theo } = demo.users;
  schedulePact(demo, {
    members: [theo, mina, joon],
    createdDay: -24,
    terms: {
      title: 'Lighter Together',
      habit: { type: 'weight' },
      days: [0, 3].map((dayOffset) => getWeekday(demo.getDate(dayOffset))).sort(),
      holidayRegion: null,
      roundDays: 30,
      maxMembers: 4,
      stakes: { text: 'Smoothies all round', amountNote: null },
    },
    history: {
      rounds: [{ startDay: -21, skips: { Joon: [3] } }],
      checkIns: {
        between: ['07:20', '09:00'],
        seals: ['🌱', '⭐', '💪'],
        cheers: ['Slow and steady!', 'Showing up is the win'],
        getInput: ({ person }, dueIndex) => ({
          weightPctChange: PCT_CHANGES[person.displayName]?.[dueIndex],
        }),
      },
    },
  });
}
