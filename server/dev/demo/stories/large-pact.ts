import { SPECIES } from '../../../src/domain/plans.js';
import { createAccount } from '../accounts.js';
import { EVERY_DAY, pickSeeded, type Demo } from '../demo.js';
import { schedulePact } from '../pact-script.js';

const GIVEN_NAMES = [
  'Maximilian',
  'Oluwaseun',
  'Guadalupe',
  'Anastasia',
  'Bartholomew',
  'Seo-yeon',
];
const FAMILY_NAMES = ['Wolfenstein', 'Papadopoulos', 'Ramachandran', 'de la Fuente', 'O’Callaghan'];
const FRIEND_COUNT = 29;

/** Thirty members, with names and terms near their length limits. */
export async function addLargePact(demo: Demo): Promise<void> {
  const { alexandria } = demo.users;
  const names = FAMILY_NAMES.flatMap((family) => GIVEN_NAMES.map((given) => `${given} ${family}`));
  const friends = await Promise.all(
    names.slice(0, FRIEND_COUNT).map((displayName, index) => {
      const profile = {
        email: `runner${index + 1}@example.com`,
        displayName,
        species: pickSeeded(SPECIES, displayName),
        petName: 'Pebble',
        proUntil: alexandria.proUntil ?? undefined,
      };
      return createAccount(demo.dependencies, profile, demo.timeZone);
    }),
  );
  schedulePact(demo, {
    members: [alexandria, ...friends],
    createdDay: -6,
    terms: {
      title: 'The Riverside Neighbourhood Running Club',
      habit: { type: 'custom' },
      days: EVERY_DAY,
      holidayRegion: null,
      roundDays: 30,
      maxMembers: 30,
      stakes: {
        text: 'A long Sunday picnic by the river, with homemade lemonade',
        amountNote: 'Around $15 per person',
      },
    },
    history: {
      // Indexes from 5 are in the future, so about half of the members have missed a date.
      rounds: [
        {
          startDay: -4,
          skips: Object.fromEntries(names.map((name, index) => [name, [index % 9]])),
        },
      ],
      checkIns: {
        between: ['06:30', '20:00'],
        seals: ['🔥', '💪', '🐾', '☀️', '⭐'],
        cheers: [
          'That hill by the old bridge is no joke, and you ran all the way up it without stopping once. See you at the finish!',
          'Great pace!',
        ],
      },
    },
  });
}
