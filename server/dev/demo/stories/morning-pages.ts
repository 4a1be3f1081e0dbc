import { scheduleDayOffRequest } from '../days-off.js';
import { EVERY_DAY, type Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

/**
 * Remy missed yesterday and has not seen it yet. Ada and Theo have each left a message. Remy's vote
 * decides Theo's day-off request.
 */
export function addMorningPages(demo: Demo): void {
  const { remy, theo, ada } = demo.users;
  const pactId = schedulePact(demo, {
    members: [ada, theo, remy],
    createdDay: -5,
    terms: {
      title: 'Morning Pages',
      habit: { type: 'custom' },
      days: EVERY_DAY,
      holidayRegion: null,
      roundDays: 7,
      maxMembers: 4,
      stakes: { text: 'Pastries for everyone', amountNote: null },
    },
    history: {
      rounds: [{ startDay: -4, skips: { Remy: [3, 4] } }],
      checkIns: {
        between: ['07:10', '09:30'],
        seals: ['☀️', '⭐', '🌱'],
        cheers: ['Three pages before coffee!', 'Your notebook must be nearly full'],
      },
    },
  });
  scheduleDayOffRequest(demo, {
    pactId,
    askedAt: demo.getInstant(-1, '23:59'),
    requester: theo,
    days: [1, 2],
    reason: 'Two days of flights to my sister’s wedding',
    yesVoters: [ada],
  });
}
