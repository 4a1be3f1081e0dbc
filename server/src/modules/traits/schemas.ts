import { z } from 'zod';
import { INITIAL_GENTLE_SCORE, TRAIT_CAUSES, TRAITS } from '../../domain/traits.js';
import { createNullableSchema, InstantSchema } from '../../http/fields.js';
import { PactSummarySchema } from '../pacts/summary.js';
import { PersonSchema } from '../users/schemas.js';

export const PersonalitySchema = z.enum(TRAITS).meta({
  id: 'Personality',
  description:
    'A trait. The one with the top score is the personality; a tie keeps the current one.',
});

export const TraitScoresSchema = z
  .object({ energetic: z.int(), gentle: z.int(), curious: z.int(), disciplined: z.int() })
  .meta({
    id: 'TraitScores',
    description: `gentle starts at ${INITIAL_GENTLE_SCORE} and the others at 0. They only rise.`,
  });

export const TraitEventSchema = z
  .object({
    id: z.string(),
    cause: z.enum(TRAIT_CAUSES).meta({ id: 'TraitCause' }),
    trait: PersonalitySchema,
    points: z.int(),
    pact: createNullableSchema(PactSummarySchema).meta({ description: 'Null once deleted.' }),
    friend: createNullableSchema(PersonSchema).meta({
      description: 'Who was cheered. Null for another cause, and when they are hidden.',
    }),
    createdAt: InstantSchema,
  })
  .meta({ id: 'TraitEvent' });
export type TraitEventView = z.infer<typeof TraitEventSchema>;
