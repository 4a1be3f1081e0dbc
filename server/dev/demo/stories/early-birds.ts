import type { Demo } from '../demo.js';
import { scheduleMeal } from '../meals.js';
import { requestToJoinPact, schedulePact } from '../pact-script.js';
import { scheduleTreatDone } from '../treats.js';

/** Theo treated after round 1, round 2 is on its ninth day, and Sora is waiting to join. */
export function addEarlyBirds(demo: Demo): void {
  const { mina, joon, theo, ada, sora } = demo.users;
  const id = schedulePact(demo, {
    members: [mina, joon, theo, ada],
    createdDay: -40,
    terms: {
      title: 'Early Birds',
      habit: { type: 'wake', time: '07:00' },
      days: [1, 2, 3, 4, 5],
      holidayRegion: 'US',
      roundDays: 14,
      maxMembers: 6,
      stakes: { text: 'Brunch for everyone', amountNote: 'Up to $60' },
    },
    history: {
      rounds: [
        { startDay: -22, skips: { Theo: [2, 6], Ada: [4] } },
        { startDay: -8, skips: { Theo: [3] } },
      ],
      checkIns: {
        between: ['06:10', '06:58'],
        photos: { member: ada, scene: 'sunrise', fromDay: -2 },
        seals: ['☀️', '☀️', '🔥', '⭐', '🌱', '🐾'],
        cheers: ['Up before the sun again!', 'Coffee’s on. Morning!', 'How are you this awake?'],
      },
    },
  });
  scheduleMeal(demo, {
    pactId: id,
    owner: mina,
    proposedAt: demo.getInstant(-8, '00:40'),
    slots: [
      {
        startsAt: demo.getInstant(-6, '11:00'),
        pickedBy: [mina, joon, theo, ada],
        isConfirmed: true,
      },
      { startsAt: demo.getInstant(-5, '10:30'), pickedBy: [joon] },
    ],
  });
  scheduleTreatDone(demo, { pactId: id, recipient: ada, doneAt: demo.getInstant(-6, '13:00') });
  demo.schedule(demo.getInstant(-1, '21:40'), () =>
    requestToJoinPact(demo, { id, owner: mina }, sora),
  );
}
