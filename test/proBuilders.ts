import { buildFriend, buildUser, type Builder } from './builders';
import { buildTotals, buildYearSummary } from './calendarBuilders';
import { buildPostcard } from './petBuilders';

const PRO_UNTIL = '2028-01-08T09:00:00.000Z';
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({ weekday, keptCount: 0, dueCount: 0 }));

export const buildProUser: Builder<'User'> = (overrides) => {
  const { proLimits } = buildUser().plan;
  return buildUser({
    proUntil: PRO_UNTIL,
    pro: {
      isActive: true,
      source: 'subscription',
      subscription: { planId: 'yearly', trialEndsAt: null, expiresAt: PRO_UNTIL },
    },
    plan: { ...proLimits, canCreateMoneyPact: true, proLimits },
    ...overrides,
  });
};

export const buildReferrals: Builder<'Referrals'> = (overrides) => ({
  code: 'M4K7Q2XP',
  url: 'https://example.com/invite/M4K7Q2XP',
  checkedInCount: 0,
  rewardedAt: null,
  friends: [],
  canRedeem: false,
  inviter: null,
  ...overrides,
});

export const buildReferralInvite: Builder<'ReferralInvite'> = (overrides) => ({
  code: 'T9H3E6WB',
  inviter: buildFriend(),
  status: 'open',
  ...overrides,
});

export const buildRedeemedReferral: Builder<'RedeemedReferral'> = (overrides) => ({
  inviter: buildFriend(),
  postcard: buildPostcard({ destination: 'friendship', friend: buildFriend() }),
  ...overrides,
});

export const buildMonthReport: Builder<'MonthReport'> = (overrides) => ({
  month: '2027-01',
  firstYear: 2027,
  days: [],
  totals: buildTotals(),
  previousTotals: buildTotals(),
  currentStreak: 0,
  pacts: [],
  weekdays: WEEKDAYS,
  supporters: [],
  ...overrides,
});

export const buildYearReport: Builder<'YearReport'> = (overrides) => ({
  ...buildYearSummary({ year: overrides?.year }),
  pacts: [],
  weekdays: WEEKDAYS,
  supporters: [],
  ...overrides,
});
