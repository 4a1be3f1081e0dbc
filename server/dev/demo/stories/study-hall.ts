import { getWeekday } from '../../../src/domain/dates.js';
import type { Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

/** Today is always a meeting day. One of Theo's arrivals is manual. */
export function addStudyHall(demo: Demo): void {
  const { mina, theo, ada } = demo.users;
  schedulePact(demo, {
    members: [ada, mina, theo],
    createdDay: -12,
    terms: {
      title: 'Study Hall',
      habit: {
        type: 'ontime',
        time: '19:00',
        placeName: 'Central Library',
        allowManualArrival: true,
      },
      days: [0, 2, 4].map((dayOffset) => getWeekday(demo.getDate(dayOffset))).sort(),
      holidayRegion: null,
      roundDays: 14,
      maxMembers: 5,
      stakes: { text: 'Coffee for everyone', amountNote: null },
    },
    history: {
      rounds: [{ startDay: -10, skips: { Theo: [1] } }],
      checkIns: {
        between: ['18:38', '19:02'],
        seals: ['🐾', '⭐', '📚'],
        cheers: ['Got us the window table!', 'Right on time'],
        getInput: (member, dueIndex) => ({
          source: member === theo && dueIndex === 3 ? 'manual' : 'arrival',
        }),
      },
    },
  });
}
