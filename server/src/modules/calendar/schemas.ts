import { z } from 'zod';
import { countDaysBetween } from '../../domain/dates.js';
import { DATE_OUTCOMES } from '../../domain/history.js';
import { LIMITS } from '../../domain/limits.js';
import { createNullableSchema, DateSchema, IdSchema } from '../../http/fields.js';
import { CheckInSchema } from '../check-ins/schemas.js';
import { CheerSchema } from '../cheers/schemas.js';
import { DaySchema } from '../days/schemas.js';
import { PactSummarySchema } from '../pacts/summary.js';

export const CalendarQuerySchema = z
  .strictObject({
    from: DateSchema,
    to: DateSchema.meta({ description: 'Inclusive. The range has at most calendarDays dates.' }),
  })
  .refine(({ from, to }) => from <= to && countDaysBetween(from, to) < LIMITS.calendarDays, {
    path: ['to'],
    message: `must end a range of 1 to ${LIMITS.calendarDays} dates`,
  });

export const YearParamsSchema = z.object({ year: z.coerce.number().int().min(1970).max(9999) });

const DateOutcomeSchema = z.enum(DATE_OUTCOMES).meta({
  id: 'DateOutcome',
  description:
    'Across all pacts. kept: a valid check-in and no miss, which is what the streak counts. partial: both. missed: only misses. pending: something is still due. none: nothing was due.',
});

export const HistoryPactSchema = z.object({
  pact: PactSummarySchema,
  isMember: z.boolean().meta({ description: 'False after leaving: the pact cannot be opened.' }),
});
export type HistoryPact = z.infer<typeof HistoryPactSchema>;

const CalendarEntrySchema = z
  .object({
    ...HistoryPactSchema.shape,
    roundId: IdSchema,
    status: DaySchema.shape.status,
    offReason: DaySchema.shape.offReason,
    missCount: z.int().meta({
      description: 'In a workout pact, the shortfall of a week that ends on this date.',
    }),
    checkIn: createNullableSchema(CheckInSchema).meta({
      description: 'Can be a rejected one. Its seal counts only when status is kept.',
    }),
    cheers: z.array(CheerSchema).meta({ description: "Friends' words and seals, oldest first." }),
  })
  .meta({ id: 'CalendarEntry' });

const CalendarDaySchema = z
  .object({
    date: DateSchema,
    outcome: DateOutcomeSchema,
    entries: z.array(CalendarEntrySchema).meta({
      description: 'The pacts that were due, excused or off for a holiday, by title.',
    }),
  })
  .meta({ id: 'CalendarDay' });
export type CalendarDay = z.infer<typeof CalendarDaySchema>;

export const CalendarSchema = z
  .object({ days: z.array(CalendarDaySchema).meta({ description: 'Every date of the range.' }) })
  .meta({ id: 'Calendar' });
export type Calendar = z.infer<typeof CalendarSchema>;

export const TotalsSchema = z
  .object({
    keptDayCount: z.int().meta({ description: 'Dates whose outcome is kept.' }),
    missedDayCount: z.int().meta({ description: 'Dates whose outcome is partial or missed.' }),
    keptCount: z.int().meta({ description: 'Valid check-ins.' }),
    dueCount: z.int().meta({ description: 'keptCount plus the misses. It can be 0.' }),
    bestStreak: z.int().meta({ description: 'The longest streak within the period.' }),
  })
  .meta({ id: 'Totals' });

export const MonthSchema = z
  .string()
  .regex(/^(19[7-9]\d|[2-9]\d{3})-(0[1-9]|1[0-2])$/, 'must be YYYY-MM, in 1970 or later');

export const YearSummarySchema = z
  .object({
    year: z.int(),
    firstYear: z.int().nullable().meta({ description: "That of the caller's first round." }),
    days: z.array(z.object({ date: DateSchema, outcome: DateOutcomeSchema })).meta({
      description: 'Only the dates that are kept, partial or missed, in order.',
    }),
    totals: TotalsSchema,
    months: z.array(z.object({ month: MonthSchema, totals: TotalsSchema })).meta({
      description: 'All twelve, from January.',
    }),
  })
  .meta({ id: 'YearSummary' });
export type YearSummary = z.infer<typeof YearSummarySchema>;
