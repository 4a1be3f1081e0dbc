import { z } from 'zod';
import { MISS_KINDS } from '../../domain/misses.js';
import { DateSchema, IdSchema } from '../../http/fields.js';
import { CheerSchema } from '../cheers/schemas.js';
import { PactSummarySchema } from '../pacts/summary.js';
import { PersonSchema } from '../users/schemas.js';

const MAX_SEEN_MISSES = 300;

export const MissSchema = z
  .object({
    pact: PactSummarySchema,
    person: PersonSchema,
    roundId: IdSchema,
    date: DateSchema.meta({ description: 'For a weekly shortfall, the last date of the week.' }),
    kind: z.enum(MISS_KINDS).meta({ id: 'MissKind' }),
    missCount: z.int().meta({ description: '1, or the number of sessions that a week lacked.' }),
    messages: z.array(CheerSchema).meta({
      description: 'Oldest first. POST /cheers with roundId, date and person.id adds one.',
    }),
  })
  .meta({ id: 'Miss' });
export type Miss = z.infer<typeof MissSchema>;

export const MissListSchema = z.object({ misses: z.array(MissSchema) }).meta({ id: 'MissList' });

export const SeenMissesRequestSchema = z
  .strictObject({
    misses: z.array(z.strictObject({ roundId: IdSchema, date: DateSchema })).max(MAX_SEEN_MISSES),
  })
  .meta({ id: 'SeenMissesRequest' });
export type MissKey = z.infer<typeof SeenMissesRequestSchema>['misses'][number];
