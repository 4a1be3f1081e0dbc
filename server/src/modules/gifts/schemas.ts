import { z } from 'zod';
import { DateSchema } from '../../http/fields.js';
import { CollectibleSchema, DecorationSchema, PetSummarySchema } from '../pets/schemas.js';
import { PostcardSchema } from '../postcards/schemas.js';

const GiftSchema = z
  .discriminatedUnion('type', [
    ...CollectibleSchema.options,
    z.object({ type: z.literal('ticket'), postcard: PostcardSchema }).meta({
      description: 'Given once the collection is complete. Its postcard has arrived, unseen.',
    }),
  ])
  .meta({ id: 'Gift' });
export type Gift = z.infer<typeof GiftSchema>;

export const DailyGiftSchema = z
  .object({
    date: DateSchema,
    gift: GiftSchema,
    ownedCount: z.int().meta({ description: 'Seals and decorations, including this gift.' }),
    totalCount: z.int(),
    pet: PetSummarySchema,
  })
  .meta({ id: 'DailyGift' });
export type DailyGift = z.infer<typeof DailyGiftSchema>;

export const DecorationParamsSchema = z.object({ decoration: DecorationSchema });

export const DecorationRequestSchema = z
  .strictObject({ isShown: z.boolean() })
  .meta({ id: 'DecorationRequest' });
