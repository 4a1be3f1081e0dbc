import { z } from 'zod';
import { DAY_OFF_OUTCOMES } from '../../domain/days-off.js';
import { LIMITS } from '../../domain/limits.js';
import { createRequiredTextSchema, DateSchema, IdSchema } from '../../http/fields.js';
import { PollSchema } from '../polls/schemas.js';

export const DayOffParamsSchema = z.object({ dayOffRequestId: IdSchema });

export const DayOffRequestSchema = z
  .object({
    ...PollSchema.shape,
    dates: z.array(DateSchema).meta({ description: 'The requested dates, in order.' }),
    outcome: z.enum(DAY_OFF_OUTCOMES).meta({
      id: 'DayOffOutcome',
      description:
        'approved: more yes than no, so each date has the offReason excused, and one with a check-in stays kept. declined: anything else, including a tie or no votes. Nothing changes.',
    }),
  })
  .meta({
    id: 'DayOffRequest',
    description:
      'person asked for the dates off, and is also openedBy. With no eligible voter it is declined at once.',
  });
export type DayOffRequest = z.infer<typeof DayOffRequestSchema>;

export const CreateDayOffRequestSchema = z
  .strictObject({
    id: IdSchema,
    roundId: IdSchema,
    dates: z
      .array(DateSchema)
      .min(1)
      .max(LIMITS.proMaxRoundDays)
      .overwrite((dates) => [...new Set(dates)].sort())
      .meta({
        description:
          "The caller's days of the round from yesterday on, in the caller's own timeZone. Each has no offReason and no check-in, and is in no open request. Yesterday counts even if the round ended with it.",
      }),
    reason: createRequiredTextSchema(LIMITS.dayOffReasonLength),
  })
  .meta({ id: 'CreateDayOffRequest' });
export type CreateDayOffRequest = z.infer<typeof CreateDayOffRequestSchema>;
