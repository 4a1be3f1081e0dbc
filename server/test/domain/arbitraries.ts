import fc from 'fast-check';
import { addDays } from '../../src/domain/dates.js';
import type { Habit } from '../../src/domain/habits/registry.js';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

/** Zones with a half-hour shift, a change at midnight or an extreme offset get half of the runs. */
export const timeZoneArbitrary = fc.oneof(
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  fc.constantFrom(
    'America/New_York',
    'America/Havana',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Europe/London',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  ),
);

/** Dates on which clocks change get half of the runs. */
export const dateArbitrary = fc.oneof(
  fc.nat(1000).map((dayCount) => addDays('2027-01-01', dayCount)),
  fc.constantFrom(
    ...['03-14', '03-28', '04-03', '04-04', '09-05', '10-03', '10-31', '11-07'].map(
      (monthDay) => `2027-${monthDay}`,
    ),
  ),
);

const timeArbitrary = fc
  .nat(24 * 60 - 1)
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));

export const dailyHabitArbitrary: fc.Arbitrary<Habit> = fc.oneof(
  fc.record({ type: fc.constant('wake' as const), time: timeArbitrary }),
  timeArbitrary.map((time) => {
    return { type: 'ontime' as const, time, placeName: 'Gym', allowManualArrival: false };
  }),
  fc.record({ type: fc.constantFrom('quit' as const, 'weight' as const, 'custom' as const) }),
);
