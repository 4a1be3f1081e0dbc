import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { isRoundLength } from '../../domain/plans.js';
import { ROUND_STATES } from '../../domain/round-states.js';
import { DateSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { HolidaySchema } from '../holidays/schemas.js';

export const RoundParamsSchema = z.object({ roundId: IdSchema });

const ROUND_DAYS_MESSAGE = `must be 1 to ${LIMITS.freeMaxRoundDays}, or a Pro length`;

export const RoundDaysSchema = z.int().min(1).refine(isRoundLength, ROUND_DAYS_MESSAGE);

export const RoundSchema = z
  .object({
    id: IdSchema,
    index: z.int().meta({ description: 'The first round is 1.' }),
    state: z.enum(ROUND_STATES).meta({ id: 'RoundState' }),
    startDate: DateSchema,
    endDate: DateSchema,
    endsAt: InstantSchema,
    settlesAt: InstantSchema.nullable().meta({
      description:
        'When state expires. Active: endsAt. Voting: when the recap begins, at the latest. Recap: when the result becomes final. Closed: null.',
    }),
  })
  .meta({ id: 'Round' });
export type Round = z.infer<typeof RoundSchema>;

export const StartRoundRequestSchema = z
  .strictObject({
    id: IdSchema.optional().meta({ description: 'A resend with the same id returns the round.' }),
    roundDays: RoundDaysSchema,
  })
  .meta({ id: 'StartRoundRequest' });

export const RoundPreviewQuerySchema = z.strictObject({
  roundDays: z.coerce.number().int().min(1).refine(isRoundLength, ROUND_DAYS_MESSAGE),
});

export const RoundPreviewSchema = z
  .object({ startDate: DateSchema, endDate: DateSchema, holidays: z.array(HolidaySchema) })
  .meta({ id: 'RoundPreview' });
export type RoundPreview = z.infer<typeof RoundPreviewSchema>;
