import { EVERY_DAY, type Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

export function addNoSugarClub(demo: Demo): void {
  const { mina, joon, ada } = demo.users;
  schedulePact(demo, {
    members: [ada, mina, joon],
    createdDay: -38,
    terms: {
      title: 'No Sugar Club',
      habit: { type: 'quit' },
      days: EVERY_DAY,
      holidayRegion: null,
      roundDays: 30,
      maxMembers: 6,
      stakes: { text: 'Tacos for the table', amountNote: null },
    },
    history: {
      rounds: [{ startDay: -17, skips: { Joon: [5, 12], Ada: [9] } }],
      checkIns: {
        between: ['19:30', '22:45'],
        seals: ['🌱', '🌱', '🐾', '⭐'],
        cheers: ['You walked right past the cake!', 'Proud of you', 'It gets easier, promise'],
      },
    },
  });
}
