import { z } from 'zod';
import { DAY_STATUSES, OFF_REASONS } from '../../domain/days.js';
import {
  createNullableSchema,
  DateSchema,
  SerializedInstantSchema,
  TimeSchema,
} from '../../http/fields.js';
import { CheckInSchema } from '../check-ins/schemas.js';

const DayCheckInSchema = CheckInSchema.pick({
  id: true,
  seal: true,
  isSyncedLater: true,
  status: true,
  source: true,
  minutes: true,
  weightPctChange: true,
})
  .extend({
    checkedInAt: SerializedInstantSchema.meta({ description: 'The device time.' }),
    wasChallenged: z.boolean().meta({ description: 'Stays true after the vote.' }),
  })
  .meta({ id: 'DayCheckIn' });

export const DaySchema = z
  .object({
    date: DateSchema,
    status: z.enum(DAY_STATUSES).meta({ id: 'DayStatus' }),
    opensAt: SerializedInstantSchema,
    closesAt: SerializedInstantSchema.meta({ description: 'The last accepted instant.' }),
    targetAt: SerializedInstantSchema.nullable(),
    timeZone: z.string(),
    opensLabel: TimeSchema,
    closesLabel: TimeSchema,
    offReason: z.enum(OFF_REASONS).nullable().meta({
      description: 'excused: a vote gave this member the date off. It takes no new check-in.',
    }),
    holidayName: z.string().nullable(),
    checkIn: createNullableSchema(DayCheckInSchema),
  })
  .meta({ id: 'Day' });
export type Day = z.infer<typeof DaySchema>;

export const WorkoutWeekSchema = z
  .object({
    startDate: DateSchema,
    endDate: DateSchema,
    requiredCount: z.int(),
    sessionCount: z.int(),
    missCount: z.int(),
  })
  .meta({ id: 'WorkoutWeek' });
export type WorkoutWeek = z.infer<typeof WorkoutWeekSchema>;
