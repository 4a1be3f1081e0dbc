import { z } from 'zod';
import { createNullableSchema, DateSchema, IdSchema } from '../../http/fields.js';
import { DaySchema, WorkoutWeekSchema } from '../days/schemas.js';
import { PersonSchema } from '../users/schemas.js';

export const GridRowSchema = z
  .object({
    person: createNullableSchema(PersonSchema),
    participantId: IdSchema,
    hasLeft: z.boolean(),
    days: z.array(DaySchema).meta({
      description:
        'The week of gridWeekStartDate, and the adjacent dates whose window can be open. GET /rounds/{roundId}/grid has the other weeks.',
    }),
    statuses: z.array(DaySchema.shape.status).meta({
      description: "One per date of the round, from the round's startDate.",
    }),
    weightPctChanges: z.array(z.number().nullable()).meta({
      description:
        'In a weight pact, one per date like statuses: null without a valid weigh-in. Otherwise empty.',
    }),
    weeks: z.array(WorkoutWeekSchema),
    keptCount: z.int(),
    missCount: z.int(),
  })
  .meta({ id: 'GridRow' });
export type GridRow = z.infer<typeof GridRowSchema>;

export const GridWeekQuerySchema = z.object({
  startDate: DateSchema.meta({ description: 'The first of the seven dates.' }),
});

export const GridWeekSchema = z
  .object({
    roundId: IdSchema,
    rows: z.array(
      z.object({
        participantId: IdSchema,
        userId: IdSchema.nullable(),
        days: z.array(DaySchema).meta({ description: 'Those that lie within the round.' }),
      }),
    ),
  })
  .meta({ id: 'GridWeek' });
export type GridWeek = z.infer<typeof GridWeekSchema>;
