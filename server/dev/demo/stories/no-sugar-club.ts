import { EVERY_DAY, type Demo } from '../demo.js';
import { scheduleHelpRequest } from '../help.js';
import { schedulePact } from '../pact-script.js';

/** Joon and Mina have each asked for help, and were answered. */
export function addNoSugarClub(demo: Demo): void {
  const { mina, joon, ada } = demo.users;
  const pactId = schedulePact(demo, {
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
  scheduleHelpRequest(demo, {
    pactId,
    askedAt: demo.getInstant(-2, '21:05'),
    requester: joon,
    replies: [[mina, '💪', 'Brush your teeth now. It works every time']],
  });
  scheduleHelpRequest(demo, {
    pactId,
    askedAt: demo.getInstant(-1, '15:20'),
    requester: mina,
    replies: [
      [ada, '🧡', 'Ten minutes and it passes. Make some tea with me?'],
      [joon, '💪', ''],
    ],
  });
}
