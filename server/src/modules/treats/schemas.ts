import { z } from 'zod';
import { PageQuerySchema } from '../../http/cursor.js';
import { createNullableSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { HistoryPactSchema } from '../calendar/schemas.js';
import { StakesSchema } from '../pacts/terms-schemas.js';
import { PersonSchema } from '../users/schemas.js';

export const TreatParamsSchema = z.object({ treatId: IdSchema });

export const TreatQuerySchema = PageQuerySchema.extend({
  status: z.enum(['open', 'done']).optional().meta({ description: 'By default, both.' }),
});
export type TreatQuery = z.infer<typeof TreatQuerySchema>;

export const TreatSchema = z
  .object({
    id: IdSchema.meta({ description: "The treater's participantId in the recap." }),
    direction: z.enum(['owing', 'owed']).meta({
      id: 'TreatDirection',
      description:
        'owing: the caller is the treater. owed: the caller is a recipient, and can mark it done or take that back.',
    }),
    ...HistoryPactSchema.shape,
    stakes: StakesSchema,
    roundId: IdSchema,
    roundIndex: z.int(),
    roundEndsAt: InstantSchema,
    isFinal: z.boolean().meta({
      description: 'False during the recap, when a late check-in or a vote can still remove it.',
    }),
    treater: PersonSchema,
    recipients: z.array(PersonSchema).meta({
      description:
        "The round's participants who do not treat and are still members, without hidden ones. Never empty.",
    }),
    mealTime: InstantSchema.nullable().meta({
      description: 'The confirmed slot. Null without one, and for a treater who has left.',
    }),
    doneAt: InstantSchema.nullable(),
    doneBy: createNullableSchema(PersonSchema).meta({
      description: 'Also null when they are deleted or hidden.',
    }),
  })
  .meta({
    id: 'Treat',
    description:
      'One per treater of a round with stakes, in recap or closed. Absent when the treater is deleted or hidden.',
  });
export type Treat = z.infer<typeof TreatSchema>;

export const TreatPageSchema = z
  .object({
    items: z.array(TreatSchema).meta({ description: 'Latest roundEndsAt first.' }),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'TreatPage' });
export type TreatPage = z.infer<typeof TreatPageSchema>;
