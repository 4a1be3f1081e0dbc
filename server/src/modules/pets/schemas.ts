import { z } from 'zod';
import { DECORATIONS, GIFT_SEALS } from '../../domain/gifts.js';
import { createNullableSchema, DateSchema, InstantSchema } from '../../http/fields.js';
import { DestinationSchema } from '../postcards/schemas.js';
import { PersonalitySchema, TraitEventSchema, TraitScoresSchema } from '../traits/schemas.js';

const GiftSealSchema = z.enum(GIFT_SEALS).meta({ id: 'GiftSeal' });
export const DecorationSchema = z.enum(DECORATIONS).meta({ id: 'Decoration' });

const AdventureSchema = z
  .object({ destination: DestinationSchema, returnsAt: InstantSchema })
  .meta({
    id: 'Adventure',
    description: "A date's first check-in starts one. At returnsAt, it becomes a postcard.",
  });

export const PetSummarySchema = z
  .object({
    personality: PersonalitySchema,
    lastGiftDate: DateSchema.nullable().meta({
      description: 'A gift waits when this is null or before the local date.',
    }),
    lastChatDate: DateSchema.nullable().meta({
      description: 'A chat can start when this is null or before the local date.',
    }),
    seals: z.array(GiftSealSchema).meta({
      description: 'The seals received as gifts, oldest first. The starter seals are not listed.',
    }),
    decorations: z.array(DecorationSchema).meta({ description: 'Those owned and switched on.' }),
    adventure: createNullableSchema(AdventureSchema).meta({
      description: 'The pet is away while the clock is before returnsAt.',
    }),
    unseenPostcardAt: InstantSchema.nullable().meta({
      description:
        'When the earliest unseen postcard arrives. One waits once the clock has reached this.',
    }),
  })
  .meta({ id: 'PetSummary' });
export type PetSummary = z.infer<typeof PetSummarySchema>;

export const CollectibleSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('seal'), seal: GiftSealSchema }),
    z.object({ type: z.literal('decoration'), decoration: DecorationSchema }),
  ])
  .meta({ id: 'Collectible' });
export type Collectible = z.infer<typeof CollectibleSchema>;

export const PetDetailSchema = z
  .object({
    summary: PetSummarySchema,
    hatchedAt: InstantSchema,
    scores: TraitScoresSchema,
    events: z.array(TraitEventSchema).meta({
      description: 'The latest traitEventListSize, newest first.',
    }),
    collection: z.array(z.object({ item: CollectibleSchema, isOwned: z.boolean() })).meta({
      description: 'Every seal and decoration, in the order in which they are given.',
    }),
  })
  .meta({ id: 'PetDetail', description: 'The name and the species are in User.pet.' });
export type PetDetail = z.infer<typeof PetDetailSchema>;
