import { addMinutes, format } from 'date-fns';
import fc from 'fast-check';

import { buildDay, buildPact, buildPactRound, buildTerms, TODAY } from '@test/builders';

import { planReminders } from './planReminders';

const OPTIONS = { seed: 20270119, numRuns: 60 };
const DAY_MINUTES = 24 * 60;

const isCheckIn = ({ target }) => target.type === 'checkIn';
const toInstant = (minutes) => addMinutes(`${TODAY}T00:00:00Z`, minutes);

/** Minutes relative to the set time, or to the end of the date. */
const WINDOWS = {
  wake: { opens: -180, closes: 15 },
  ontime: { opens: -60, closes: 5 },
  quit: { opens: -360, closes: 0 },
  custom: { opens: -DAY_MINUTES, closes: 0 },
};

function buildWindow(type, anchorMinutes, index, status) {
  const { opens, closes } = WINDOWS[type];
  const anchor = toInstant(index * DAY_MINUTES + anchorMinutes);
  const hasSetTime = closes > 0;
  return buildDay({
    date: format(toInstant(index * DAY_MINUTES), 'yyyy-MM-dd'),
    status,
    opensAt: addMinutes(anchor, opens).toISOString(),
    closesAt: new Date(addMinutes(anchor, closes).getTime() - (hasSetTime ? 0 : 1)).toISOString(),
    targetAt: hasSetTime ? anchor.toISOString() : null,
  });
}

const minuteOfDay = fc.nat(DAY_MINUTES - 1);

// A random anchor stands for any set time in any zone, relative to the device's.
const pactSpecs = fc.record({
  type: fc.constantFrom(...Object.keys(WINDOWS)),
  anchorMinutes: minuteOfDay,
  statuses: fc.array(fc.constantFrom('pending', 'pending', 'pending', 'kept', 'off', 'missed'), {
    maxLength: 30,
    size: 'max',
  }),
  setting: fc.oneof(
    fc.constant({ mode: 'suggested' }),
    minuteOfDay.map((minutes) => ({ mode: 'custom', time: format(toInstant(minutes), 'HH:mm') })),
  ),
});

const scenarios = fc
  .tuple(fc.array(pactSpecs, { maxLength: 14, size: 'max' }), fc.nat(5 * DAY_MINUTES))
  .map(([specs, nowMinutes]) => {
    const pacts = specs.map(({ type, anchorMinutes, statuses }, pactIndex) => {
      const days = statuses.map((status, index) => buildWindow(type, anchorMinutes, index, status));
      const terms = buildTerms({ habit: { type } });
      return buildPact({ id: String(pactIndex), terms, round: buildPactRound({ days }) });
    });
    const settings = Object.fromEntries(specs.map(({ setting }, index) => [index, setting]));
    return { pacts, settings, moodEntries: {}, now: toInstant(nowMinutes) };
  });

function assertForEachPlan(assertPlan) {
  fc.assert(
    fc.property(scenarios, ({ now, ...input }) => {
      assertPlan({ ...planReminders(input, now), ...input, now });
    }),
    OPTIONS,
  );
}

test('every reminder fires inside a window that still needs a check-in', () => {
  assertForEachPlan(({ due, pending, pacts }) => {
    for (const { target, fireAt } of [...due, ...pending].filter(isCheckIn)) {
      const day = pacts[target.pactId].round.days.find(
        ({ opensAt, closesAt }) => new Date(opensAt) <= fireAt && fireAt < new Date(closesAt),
      );
      expect(day?.status).toBe('pending');
    }
  });
});

test('every open or upcoming window has one reminder, up to 64 pending', () => {
  assertForEachPlan(({ due, pending, pacts, now }) => {
    const windowCount = pacts
      .flatMap(({ round }) => round.days)
      .filter(({ status, closesAt }) => status === 'pending' && new Date(closesAt) >= now).length;
    const pendingLimit = 64 - pending.filter((reminder) => !isCheckIn(reminder)).length;
    expect(new Set(pending.filter(isCheckIn).map(({ id }) => id)).size).toBe(
      Math.min(pendingLimit, windowCount - due.filter(isCheckIn).length),
    );
  });
});

test('no reminder that the limit drops is sooner than a pending one', () => {
  assertForEachPlan(({ pending, pacts, settings, now }) => {
    const allReminders = pacts.flatMap(
      (pact) => planReminders({ pacts: [pact], settings, moodEntries: {} }, now).pending,
    );
    const allTimes = [...new Map(allReminders.map((reminder) => [reminder.id, reminder])).values()]
      .map(({ fireAt }) => fireAt.getTime())
      .sort((first, second) => first - second);
    expect(pending.map(({ fireAt }) => fireAt.getTime())).toEqual(allTimes.slice(0, 64));
  });
});
