import { z } from 'zod';
import { DateSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { PactSummarySchema } from '../pacts/summary.js';
import { PersonSchema } from '../users/schemas.js';

export const NudgeSchema = z
  .object({
    pact: PactSummarySchema,
    roundId: IdSchema,
    date: DateSchema,
    from: PersonSchema,
    targetUserId: IdSchema,
    closesAt: InstantSchema.meta({ description: "The end of the target's window." }),
    createdAt: InstantSchema,
  })
  .meta({ id: 'Nudge' });
export type Nudge = z.infer<typeof NudgeSchema>;

export const NudgeRequestSchema = z
  .strictObject({
    roundId: IdSchema,
    targetUserId: IdSchema,
    date: DateSchema.meta({
      description:
        "That of the day in the friend's GridRow whose status is pending and whose window has opened. It can differ from the caller's date.",
    }),
  })
  .meta({ id: 'NudgeRequest' });
export type NudgeRequest = z.infer<typeof NudgeRequestSchema>;
