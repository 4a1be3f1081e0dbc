import { z } from 'zod';
import { IdSchema, InstantInputSchema, InstantSchema } from '../../http/fields.js';
import { PersonSchema } from '../users/schemas.js';

export const MealSlotParamsSchema = z.object({ slotId: IdSchema });

const MealSlotSchema = z
  .object({
    id: IdSchema,
    startsAt: InstantSchema,
    isPicked: z.boolean().meta({ description: 'Whether the caller has picked it.' }),
    isConfirmed: z.boolean().meta({ description: 'True for at most one slot: the meal time.' }),
    pickCount: z.int(),
    pickedBy: z.array(PersonSchema).meta({
      description: 'Includes the caller. Omits hidden members, whom pickCount includes.',
    }),
  })
  .meta({ id: 'MealSlot' });
export type MealSlot = z.infer<typeof MealSlotSchema>;

export const MealSchema = z
  .object({ slots: z.array(MealSlotSchema).meta({ description: 'Earliest first.' }) })
  .meta({ id: 'Meal', description: 'Can be changed in every round state but active.' });
export type Meal = z.infer<typeof MealSchema>;

export const MealSlotRequestSchema = z
  .strictObject({ id: IdSchema, startsAt: InstantInputSchema })
  .meta({ id: 'MealSlotRequest' });
export type MealSlotRequest = z.infer<typeof MealSlotRequestSchema>;
