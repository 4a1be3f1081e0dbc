import { buildDay, buildPact, buildPactRound, buildTerms, TODAY } from '@test/builders';

import { planReminders } from './planReminders';

const MIDNIGHT = new Date(`${TODAY}T00:00:00Z`);
const WAKE_DAY = buildDay({
  opensAt: `${TODAY}T04:00:00Z`,
  targetAt: `${TODAY}T07:00:00Z`,
  closesAt: `${TODAY}T07:15:00Z`,
});

function buildPactWithDays(type, days, weeks = []) {
  return buildPact({
    terms: buildTerms({ habit: { type } }),
    round: buildPactRound({ days, weeks }),
  });
}

function planPact(pact, setting, now = MIDNIGHT) {
  const plan = planReminders(
    { pacts: [pact], settings: { [pact.id]: setting }, moodEntries: {} },
    now,
  );
  return { ...plan, pending: plan.pending.filter(({ target }) => target.type === 'checkIn') };
}

function listFireTimes(pact, setting) {
  return planPact(pact, setting).pending.map(({ fireAt }) => fireAt.toISOString().slice(5, 16));
}

test.each([
  ['wake', WAKE_DAY, '01-19T07:00'],
  ['ontime', WAKE_DAY, '01-19T06:30'],
  ['quit', buildDay({ opensAt: `${TODAY}T18:00:00Z` }), '01-19T21:00'],
  ['weight', buildDay(), '01-19T20:00'],
  ['workout', buildDay(), '01-19T20:00'],
  ['custom', buildDay(), '01-19T20:00'],
])('suggests a time for a %s pact', (type, day, expectedTime) => {
  expect(listFireTimes(buildPactWithDays(type, [day]))).toEqual([expectedTime]);
});

test.each([
  ['wake', WAKE_DAY, true],
  ['custom', buildDay(), false],
])('marks only a reminder with a set time as time-sensitive: %s', (type, day, isTimeSensitive) => {
  expect(planPact(buildPactWithDays(type, [day])).pending).toMatchObject([{ isTimeSensitive }]);
});

test('states the time that is left when it fires', () => {
  const [{ body }] = planPact(buildPactWithDays('wake', [WAKE_DAY])).pending;
  expect(body).toBe('Good morning! You have 15 min to check in.');
});

test('uses a custom time inside the window', () => {
  const pact = buildPactWithDays('wake', [WAKE_DAY]);
  expect(listFireTimes(pact, { mode: 'custom', time: '06:45' })).toEqual(['01-19T06:45']);
});

test.each(['03:59', '07:15', '20:00'])(
  'replaces %s, outside the window, by the suggestion',
  (time) => {
    const pact = buildPactWithDays('wake', [WAKE_DAY]);
    expect(listFireTimes(pact, { mode: 'custom', time })).toEqual(['01-19T07:00']);
  },
);

test('finds a custom time before midnight in a window that crosses it', () => {
  const day = buildDay({
    date: '2027-01-20',
    opensAt: `${TODAY}T22:00:00Z`,
    targetAt: '2027-01-20T01:00:00Z',
    closesAt: '2027-01-20T01:15:00Z',
  });
  const pact = buildPactWithDays('wake', [day]);
  expect(listFireTimes(pact, { mode: 'custom', time: '23:30' })).toEqual(['01-19T23:30']);
});

test('plans nothing for a pact whose reminder is off', () => {
  expect(listFireTimes(buildPact(), { mode: 'off' })).toEqual([]);
});

test('plans nothing on a holiday', () => {
  const holiday = buildDay({ status: 'off', offReason: 'holiday' });
  expect(listFireTimes(buildPactWithDays('custom', [holiday]))).toEqual([]);
});

test('plans nothing on an excused day', () => {
  const excusedDay = buildDay({ status: 'off', offReason: 'excused' });
  expect(listFireTimes(buildPactWithDays('custom', [excusedDay]))).toEqual([]);
});

test('plans nothing for an ended pact', () => {
  expect(listFireTimes(buildPact({ state: 'ended' }))).toEqual([]);
});

test('skips the rest of a workout week whose target is met', () => {
  const days = [buildDay(), buildDay({ date: '2027-01-20' })];
  const weeks = [
    { startDate: '2027-01-13', endDate: TODAY, requiredCount: 3, sessionCount: 3 },
    { startDate: '2027-01-20', endDate: '2027-01-26', requiredCount: 3, sessionCount: 0 },
  ];
  expect(listFireTimes(buildPactWithDays('workout', days, weeks))).toEqual(['01-20T20:00']);
});

test.each([
  ['06:59:59', 0],
  ['07:00:00', 1],
  ['07:15:00', 1],
  ['07:15:01', 0],
])('at %s, %i reminders are due', (time, expectedCount) => {
  const pact = buildPactWithDays('wake', [WAKE_DAY]);
  expect(planPact(pact, undefined, new Date(`${TODAY}T${time}Z`)).due).toHaveLength(expectedCount);
});

test('keeps the soonest 64 reminders of 12 daily pacts', () => {
  const days = Array.from({ length: 10 }, (_, index) =>
    buildDay({ date: `2027-01-${19 + index}` }),
  );
  const pacts = Array.from({ length: 12 }, (_, index) => ({
    ...buildPactWithDays('custom', days),
    id: `pact-${index}`,
  }));
  const { pending } = planReminders({ pacts, settings: {}, moodEntries: {} }, MIDNIGHT);
  // The week in review on the 24th takes the position of one of that date's check-ins.
  const expectedDates = Array.from({ length: 64 }, (_, index) => 19 + Math.floor(index / 12));
  expect(pending.map(({ fireAt }) => fireAt.getUTCDate())).toEqual(expectedDates);
});
