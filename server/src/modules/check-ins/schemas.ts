import { z } from 'zod';
import { CHECK_IN_SOURCES, CHECK_IN_STATUSES } from '../../domain/days.js';
import { LIMITS } from '../../domain/limits.js';
import {
  DateSchema,
  IdSchema,
  InstantInputSchema,
  InstantSchema,
  SealSchema,
} from '../../http/fields.js';

const CheckInSourceSchema = z.enum(CHECK_IN_SOURCES).meta({ id: 'CheckInSource' });

export const CheckInSchema = z
  .object({
    id: IdSchema,
    pactId: IdSchema,
    roundId: IdSchema,
    userId: IdSchema,
    date: DateSchema,
    seal: z.string(),
    checkedInAt: InstantSchema.meta({ description: 'The device time.' }),
    receivedAt: InstantSchema,
    isSyncedLater: z.boolean(),
    status: z.enum(CHECK_IN_STATUSES).meta({ id: 'CheckInStatus' }),
    source: CheckInSourceSchema,
    minutes: z.int().nullable(),
    weightPctChange: z.number().nullable(),
    photoId: IdSchema.nullable(),
  })
  .meta({ id: 'CheckIn' });
export type CheckIn = z.infer<typeof CheckInSchema>;

export const CheckInRequestSchema = z
  .strictObject({
    id: IdSchema,
    roundId: IdSchema,
    date: DateSchema,
    seal: SealSchema,
    checkedInAt: InstantInputSchema.meta({
      description:
        'Inside the window. For a wake-up check-in from health data, when the sleep ended.',
    }),
    source: CheckInSourceSchema.optional(),
    minutes: z.int().min(0).max(LIMITS.maxWorkoutMinutes).optional(),
    weightPctChange: z
      .number()
      .min(-LIMITS.maxWeightPctChange)
      .max(LIMITS.maxWeightPctChange)
      .optional(),
    photoId: IdSchema.optional().meta({
      description: 'A photo that the caller has uploaded and not used. Refused in a weight pact.',
    }),
  })
  .meta({ id: 'CheckInRequest' });
export type CheckInRequest = z.infer<typeof CheckInRequestSchema>;

export const CheckInParamsSchema = z.object({ checkInId: IdSchema });

export const UndoQuerySchema = z.strictObject({
  undoneAt: InstantInputSchema.optional().meta({
    description:
      'The device time of the undo. With it, an undo from inside the window is accepted after the window has closed.',
  }),
});

export const UndoneCheckInSchema = CheckInSchema.pick({
  id: true,
  pactId: true,
  roundId: true,
  userId: true,
  date: true,
}).meta({
  id: 'UndoneCheckIn',
  description:
    'The check-in is gone, with its photo, its cheers and their inbox items. pact:update follows.',
});
