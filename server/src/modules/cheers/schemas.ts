import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import {
  createTextSchema,
  DateSchema,
  IdSchema,
  InstantSchema,
  SealSchema,
} from '../../http/fields.js';
import { PersonSchema } from '../users/schemas.js';

export const CheerSchema = z
  .object({
    id: IdSchema,
    pactId: IdSchema,
    roundId: IdSchema,
    date: DateSchema,
    checkInId: IdSchema.nullable(),
    targetUserId: IdSchema,
    from: PersonSchema,
    seal: z.string(),
    text: z.string().meta({ description: 'Empty for a one-tap cheer.' }),
    createdAt: InstantSchema,
  })
  .meta({ id: 'Cheer' });
export type Cheer = z.infer<typeof CheerSchema>;

export const CheerRequestSchema = z
  .strictObject({
    id: IdSchema,
    roundId: IdSchema,
    targetUserId: IdSchema,
    date: DateSchema,
    seal: SealSchema,
    text: createTextSchema(LIMITS.cheerTextLength),
  })
  .meta({ id: 'CheerRequest' });
export type CheerRequest = z.infer<typeof CheerRequestSchema>;
