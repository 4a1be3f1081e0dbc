import { buildFriend, buildPactSummary, buildPerson, type Builder } from './builders';

/** Theo treats the viewer. */
export const buildTreat: Builder<'Treat'> = (overrides) => ({
  id: 'treat-1',
  direction: 'owed',
  pact: buildPactSummary({ title: 'Early Birds', hasMoney: true }),
  isMember: true,
  stakes: { text: 'Brunch', amountNote: null },
  roundId: 'round-1',
  roundIndex: 1,
  roundEndsAt: '2027-01-15T00:00:00.000Z',
  isFinal: true,
  treater: buildFriend(),
  recipients: [buildPerson()],
  mealTime: null,
  doneAt: null,
  doneBy: null,
  ...overrides,
});
