import { buildCheckIn, buildPactSummary, TODAY, type Builder } from './builders';

export const buildCalendarEntry: Builder<'CalendarEntry'> = (overrides) => ({
  pact: buildPactSummary(),
  isMember: true,
  roundId: 'round-1',
  status: 'kept',
  offReason: null,
  missCount: 0,
  checkIn: buildCheckIn(),
  cheers: [],
  ...overrides,
});

export const buildCalendarDay: Builder<'CalendarDay'> = (overrides) => ({
  date: TODAY,
  outcome: 'kept',
  entries: [buildCalendarEntry()],
  ...overrides,
});

export const buildTotals: Builder<'Totals'> = (overrides) => ({
  keptDayCount: 0,
  missedDayCount: 0,
  keptCount: 0,
  dueCount: 0,
  bestStreak: 0,
  ...overrides,
});

export const buildYearSummary: Builder<'YearSummary'> = ({ year = 2027, ...overrides } = {}) => ({
  year,
  firstYear: year,
  days: [],
  totals: buildTotals(),
  months: Array.from({ length: 12 }, (_, index) => ({
    month: `${year}-${String(index + 1).padStart(2, '0')}`,
    totals: buildTotals(),
  })),
  ...overrides,
});
