import { z } from 'zod';
import {
  HistoryPactSchema,
  MonthSchema,
  TotalsSchema,
  YearSummarySchema,
} from '../calendar/schemas.js';
import { PersonSchema } from '../users/schemas.js';

export const MonthParamsSchema = z.object({ month: MonthSchema });

const PactTotalsSchema = z
  .object({ ...HistoryPactSchema.shape, totals: TotalsSchema })
  .meta({ id: 'PactTotals', description: 'The kept rate is keptCount ÷ dueCount.' });

const SupporterSchema = z
  .object({ person: PersonSchema, cheerCount: z.int() })
  .meta({ id: 'Supporter' });
export type Supporter = z.infer<typeof SupporterSchema>;

const BreakdownSchema = z.object({
  weekdays: z
    .array(
      z.object({
        weekday: z.int().meta({ description: '0 is Sunday.' }),
        keptCount: z.int(),
        dueCount: z.int(),
      }),
    )
    .meta({
      description: "All seven, from Monday. A workout week's shortfall belongs to no weekday.",
    }),
  supporters: z.array(SupporterSchema).meta({
    description: "The supporterListSize friends who cheered the caller's days most, most first.",
  }),
});
export type Breakdown = z.infer<typeof BreakdownSchema>;

const PACTS_DESCRIPTION = 'The pacts with a check-in or a miss in the period, by title.';

export const MonthReportSchema = z
  .object({
    month: MonthSchema,
    firstYear: YearSummarySchema.shape.firstYear,
    days: YearSummarySchema.shape.days,
    totals: TotalsSchema,
    previousTotals: TotalsSchema.meta({ description: 'Those of the whole previous month.' }),
    currentStreak: z.int().meta({ description: 'As of now, whatever the month.' }),
    pacts: z.array(PactTotalsSchema).meta({ description: PACTS_DESCRIPTION }),
    ...BreakdownSchema.shape,
  })
  .meta({ id: 'MonthReport' });
export type MonthReport = z.infer<typeof MonthReportSchema>;

export const YearReportSchema = z
  .object({
    ...YearSummarySchema.shape,
    pacts: z
      .array(z.object({ ...PactTotalsSchema.shape, months: YearSummarySchema.shape.months }))
      .meta({ description: PACTS_DESCRIPTION }),
    ...BreakdownSchema.shape,
  })
  .meta({ id: 'YearReport' });
export type YearReport = z.infer<typeof YearReportSchema>;
