import { scheduleChallenge } from '../challenges.js';
import { EVERY_DAY, pickSeeded, type Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

/** The rest days of a 14-day round with sessions on `sessionDays` of each week. */
function listRestDays(sessionDays: number[]): number[] {
  return EVERY_DAY.filter((day) => !sessionDays.includes(day)).flatMap((day) => [day, day + 7]);
}

/** Today is the sixth day of a week, and Mina's ring stands at 2 of 3. Joon won a vote. */
export function addGymBuddies(demo: Demo): void {
  const { mina, joon, theo } = demo.users;
  const skips = {
    Mina: listRestDays([0, 3, 5]),
    Joon: listRestDays([0, 2, 4, 5]),
    Theo: listRestDays([1, 4, 6]),
  };
  const pactId = schedulePact(demo, {
    members: [joon, mina, theo],
    createdDay: -39,
    terms: {
      title: 'Gym Buddies',
      habit: { type: 'workout', weeklyTarget: 3, targetMinutes: 30 },
      days: EVERY_DAY,
      holidayRegion: null,
      roundDays: 14,
      maxMembers: 4,
      stakes: { text: 'Ramen night', amountNote: null },
    },
    history: {
      rounds: [
        { startDay: -33, skips },
        { startDay: -19, skips: { ...skips, Theo: [...skips.Theo, 11] } },
        { startDay: -5, skips },
      ],
      checkIns: {
        between: ['12:00', '20:30'],
        photos: { member: joon, scene: 'weights', fromDay: -1 },
        seals: ['💪', '💪', '🔥', '⭐'],
        cheers: ['Leg day survivor!', 'Strong week. Keep going!', 'Save me a bench next time'],
        getInput: (member, dueIndex) => ({
          minutes: pickSeeded([30, 35, 40, 45, 50, 60, 75], `${member.email} ${dueIndex}`),
        }),
      },
    },
  });
  scheduleChallenge(demo, {
    pactId,
    openedAt: demo.getInstant(-3, '21:15'),
    opener: theo,
    subject: joon,
    reason: 'Does the sauna really count as a workout?',
    votes: [[mina, 'yes']],
  });
}
