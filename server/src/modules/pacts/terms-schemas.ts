import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import {
  createNullableSchema,
  createRequiredTextSchema,
  createTextSchema,
  TimeSchema,
} from '../../http/fields.js';
import { HolidayRegionCodeSchema } from '../holidays/schemas.js';
import { RoundDaysSchema } from '../rounds/schemas.js';

const HabitSchema = z
  .discriminatedUnion('type', [
    z.strictObject({ type: z.literal('wake'), time: TimeSchema }).meta({ id: 'WakeHabit' }),
    z.strictObject({ type: z.literal('quit') }).meta({ id: 'QuitHabit' }),
    z.strictObject({ type: z.literal('weight') }).meta({ id: 'WeightHabit' }),
    z
      .strictObject({
        type: z.literal('workout'),
        weeklyTarget: z.int().min(1).max(LIMITS.maxWeeklyTarget),
        targetMinutes: z.int().min(LIMITS.minTargetMinutes).max(LIMITS.maxTargetMinutes),
      })
      .meta({ id: 'WorkoutHabit' }),
    z
      .strictObject({
        type: z.literal('ontime'),
        time: TimeSchema,
        placeName: createRequiredTextSchema(LIMITS.placeNameLength),
        allowManualArrival: z.boolean(),
      })
      .meta({ id: 'OntimeHabit' }),
    z
      .strictObject({
        type: z.literal('custom'),
        targetSteps: z.int().min(LIMITS.minTargetSteps).max(LIMITS.maxTargetSteps).nullish().meta({
          description: 'A daily step goal, which health data can confirm. Absent or null for none.',
        }),
      })
      .meta({ id: 'CustomHabit' }),
  ])
  .meta({ id: 'Habit' });

export const PactTypeSchema = z
  .enum(HabitSchema.options.map((option) => option.shape.type.value))
  .meta({ id: 'PactType' });

export const StakesSchema = z
  .strictObject({
    text: createRequiredTextSchema(LIMITS.stakesTextLength),
    amountNote: createTextSchema(LIMITS.amountNoteLength)
      .nullable()
      .overwrite((note) => note || null),
  })
  .meta({ id: 'Stakes' });

export const TermsSchema = z
  .strictObject({
    title: createRequiredTextSchema(LIMITS.pactTitleLength),
    habit: HabitSchema,
    days: z
      .array(z.int().min(0).max(6))
      .min(1)
      .overwrite((days) => [...new Set(days)].sort())
      .meta({ description: 'Scheduled weekdays. 0 is Sunday.' }),
    holidayRegion: HolidayRegionCodeSchema.nullable(),
    roundDays: RoundDaysSchema,
    maxMembers: z.int().min(LIMITS.minMembers).max(LIMITS.proMaxMembers),
    stakes: createNullableSchema(StakesSchema),
  })
  .meta({ id: 'Terms' });
export type Terms = z.infer<typeof TermsSchema>;
