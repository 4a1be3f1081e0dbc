import { EVERY_DAY, type Demo } from '../demo.js';
import { scheduleMeal } from '../meals.js';
import { schedulePact } from '../pact-script.js';

/** The round ended last night, and Joon treats. Mina has yet to confirm a meal time. */
export function addRecentRecap(demo: Demo): void {
  const { mina, joon, theo, ada } = demo.users;
  const pactId = schedulePact(demo, {
    members: [mina, joon, theo, ada],
    createdDay: -9,
    terms: {
      title: 'Lunchtime Walks',
      habit: { type: 'custom' },
      days: EVERY_DAY,
      holidayRegion: null,
      roundDays: 7,
      maxMembers: 6,
      stakes: { text: 'Pizza night', amountNote: 'About $40' },
    },
    history: {
      rounds: [{ startDay: -7, skips: { Joon: [2, 5], Ada: [4] } }],
      checkIns: {
        between: ['12:20', '14:10'],
        seals: ['🐾', '🐾', '☀️', '🌱'],
        cheers: ['Perfect day for it', 'Did you take the park loop?', 'Even in the rain!'],
      },
    },
  });
  scheduleMeal(demo, {
    pactId,
    owner: mina,
    proposedAt: demo.getInstant(0, '00:00'),
    slots: [
      { startsAt: demo.getInstant(2, '19:00'), pickedBy: [joon, theo, ada] },
      { startsAt: demo.getInstant(3, '12:30'), pickedBy: [ada] },
      { startsAt: demo.getInstant(4, '18:30'), pickedBy: [mina, theo] },
    ],
  });
}
