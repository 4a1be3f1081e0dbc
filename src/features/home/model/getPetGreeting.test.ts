import petGreetings from '@/shared/i18n/en/petGreetings.json';
import {
  buildDay,
  buildHome,
  buildPact,
  buildPactRound,
  buildPetSummary,
  TODAY,
} from '@test/builders';

import { getPetGreeting } from './getPetGreeting';

function getGreeting({
  time = '12:00',
  days = [],
  pet = {},
  reaction = { cause: null, count: 0 },
}) {
  const pacts = [buildPact({ round: buildPactRound({ days }) })];
  const home = buildHome({ pacts, pet: buildPetSummary(pet) });
  return getPetGreeting({ home, name: 'Mina', now: new Date(`${TODAY}T${time}:00Z`), reaction });
}

test('sleeps at night', () => {
  expect(getGreeting({ time: '23:00' }).expression).toBe('sleepy');
});

test('stays up for an open check-in', () => {
  expect(getGreeting({ time: '23:00', days: [buildDay()] }).expression).toBe('idle');
});

test('does not sleep during an adventure', () => {
  const adventure = { destination: 'beach', returnsAt: `${TODAY}T23:30:00.000Z` };
  expect(getGreeting({ time: '23:00', pet: { adventure } }).expression).toBe('happy');
});

test('comforts on the day after a miss', () => {
  const days = [buildDay({ date: '2027-01-18', status: 'missed' }), buildDay()];
  expect(getGreeting({ days }).expression).toBe('caring');
});

test('speaks in its personality’s voice', () => {
  const { text } = getGreeting({ time: '23:00', pet: { personality: 'disciplined' } });
  expect(petGreetings.asleep.disciplined).toContain(text);
});

test('consecutive taps get different lines', () => {
  const texts = [1, 2, 3].map((count) => getGreeting({ reaction: { cause: 'tap', count } }).text);
  expect(new Set(texts).size).toBe(3);
});
