import { EVERY_DAY, type Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

/** It has two members, so Mina can start its first round. */
export function addRecruitingPact(demo: Demo): void {
  schedulePact(demo, {
    members: [demo.users.mina, demo.users.ada],
    createdDay: -1,
    terms: {
      title: 'Ten-Minute Stretch',
      habit: { type: 'custom' },
      days: EVERY_DAY,
      holidayRegion: null,
      roundDays: 7,
      maxMembers: 6,
      stakes: { text: 'Bubble tea', amountNote: null },
    },
  });
}
