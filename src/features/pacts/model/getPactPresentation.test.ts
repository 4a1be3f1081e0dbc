import {
  buildCheckIn,
  buildDay,
  buildPact,
  buildPactRound,
  buildTerms,
  NOW,
  TODAY,
} from '@test/builders';

import { getPactPresentation } from './getPactPresentation';

const now = new Date(NOW);

function buildPactWithDays(days, overrides = {}) {
  return buildPact({ round: buildPactRound({ days }), ...overrides });
}

const wakeDay = buildDay({
  opensAt: `${TODAY}T04:00:00.000Z`,
  closesAt: `${TODAY}T07:15:00.000Z`,
});

describe('before the first round', () => {
  const recruitingPact = buildPact({ state: 'recruiting', round: null });

  test('a requester can cancel', () => {
    const pact = { ...recruitingPact, membership: 'requested' };
    expect(getPactPresentation(pact, now).action).toBe('cancelRequest');
  });

  test('an owner without members invites', () => {
    expect(getPactPresentation({ ...recruitingPact, memberCount: 1 }, now).action).toBe('invite');
  });

  test('an owner with a member starts the round', () => {
    expect(getPactPresentation(recruitingPact, now).action).toBe('startRound');
  });

  test('a member has no main action', () => {
    expect(getPactPresentation({ ...recruitingPact, isOwner: false }, now).action).toBeNull();
  });
});

describe('during a round', () => {
  test.each([
    ['03:59:59', null, 'Opens at 4:00'],
    ['04:00:00', 'checkIn', '3 h left'],
    ['06:52:00', 'checkIn', '23 min left'],
    ['07:15:00', 'checkIn', '1 min left'],
    ['07:15:01', null, 'Closed for today'],
  ])('at %s the action is %s and the badge reads "%s"', (time, action, text) => {
    const presentation = getPactPresentation(
      buildPactWithDays([wakeDay]),
      new Date(`${TODAY}T${time}Z`),
    );
    expect(presentation).toMatchObject({ action, badge: { text } });
  });

  test('a kept day shows its time and offers no second check-in', () => {
    const pact = buildPactWithDays([buildDay({ status: 'kept', checkIn: buildCheckIn() })]);
    expect(getPactPresentation(pact, now)).toMatchObject({
      action: null,
      badge: { text: 'Kept at 12:00' },
    });
  });

  test('a holiday is named and is not due', () => {
    const day = buildDay({ status: 'off', offReason: 'holiday', holidayName: 'Seollal' });
    expect(getPactPresentation(buildPactWithDays([day]), now)).toMatchObject({
      today: null,
      badge: { text: 'Seollal' },
    });
  });

  test('a window that opens before midnight belongs to the next date', () => {
    const nextDay = buildDay({
      date: '2027-01-20',
      opensAt: `${TODAY}T22:00:00.000Z`,
      closesAt: '2027-01-20T01:15:00.000Z',
    });
    const pact = buildPactWithDays([{ ...wakeDay, status: 'kept' }, nextDay]);
    const { today } = getPactPresentation(pact, new Date(`${TODAY}T23:00:00Z`));
    expect(today?.day.date).toBe('2027-01-20');
  });

  test('a closed workout day without a session is a rest day', () => {
    const habit = { type: 'workout', weeklyTarget: 3, targetMinutes: 30 };
    const pact = buildPactWithDays([wakeDay], { terms: buildTerms({ habit }) });
    expect(getPactPresentation(pact, now).today?.state).toBe('rest');
  });

  test('a member approved today is told of their first date', () => {
    const days = [
      buildDay({ status: 'off', offReason: 'not_member' }),
      buildDay({ date: '2027-01-20' }),
    ];
    expect(getPactPresentation(buildPactWithDays(days), now).badge.text).toBe('Starts tomorrow');
  });

  test('a round past its last date waits for the recap', () => {
    const presentation = getPactPresentation(buildPact(), new Date('2027-01-22T00:01:00Z'));
    expect(presentation).toMatchObject({ action: null, badge: { text: 'Recap on its way' } });
  });
});

describe('after a round', () => {
  test.each([
    ['voting', true, 'viewRecap', 'startRound'],
    ['recap', true, 'viewRecap', 'startRound'],
    ['recap', false, 'viewRecap', null],
    ['closed', true, 'startRound', 'viewRecap'],
    ['closed', false, 'viewRecap', null],
  ])('in %s with isOwner=%s the actions are %s and %s', (state, isOwner, action, secondary) => {
    const pact = buildPact({ isOwner, round: buildPactRound({ state }) });
    expect(getPactPresentation(pact, now)).toMatchObject({ action, secondaryAction: secondary });
  });

  test('an ended pact offers only its recap', () => {
    expect(getPactPresentation(buildPact({ state: 'ended' }), now)).toMatchObject({
      action: 'viewRecap',
      secondaryAction: null,
    });
  });
});
