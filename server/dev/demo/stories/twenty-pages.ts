import { scheduleChallenge } from '../challenges.js';
import { EVERY_DAY, type Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

const FIRST_DAY = -35;

/**
 * A daily pact without stakes. Mina's last miss, 13 days ago, leaves her a streak of 12. Her vote
 * decides the challenge of Ada's check-in.
 */
export function addTwentyPages(demo: Demo): void {
  const { mina, theo, ada } = demo.users;
  const pactId = schedulePact(demo, {
    members: [mina, ada, theo],
    createdDay: -37,
    terms: {
      title: 'Twenty Pages a Day',
      habit: { type: 'custom' },
      days: EVERY_DAY,
      holidayRegion: null,
      roundDays: 30,
      maxMembers: 8,
      stakes: null,
    },
    history: {
      rounds: [
        { startDay: FIRST_DAY, skips: { Mina: [8, -13 - FIRST_DAY], Theo: [4, 15, 16] } },
        { startDay: -5, roundDays: 14, skips: { Theo: [4] } },
      ],
      checkIns: {
        between: ['08:00', '22:30'],
        photos: { member: ada, scene: 'book', fromDay: -1 },
        seals: ['📚', '⭐', '🐾', '🌱', '🔥'],
        cheers: ['No spoilers!', 'Lend it to me when you’re done?', 'One more chapter…'],
      },
    },
  });
  scheduleChallenge(demo, {
    pactId,
    openedAt: demo.getInstant(-1, '23:59'),
    opener: theo,
    subject: ada,
    reason: 'That bookmark hasn’t moved since last week!',
    votes: [[theo, 'no']],
  });
}
