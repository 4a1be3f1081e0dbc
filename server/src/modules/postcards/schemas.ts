import { z } from 'zod';
import { DESTINATIONS } from '../../domain/postcards.js';
import { createNullableSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { PersonSchema } from '../users/schemas.js';

export const PostcardParamsSchema = z.object({ postcardId: IdSchema });

export const DestinationSchema = z.enum(DESTINATIONS).meta({
  id: 'Destination',
  description: 'friendship is the postcard of a referral, and never an adventure.',
});

export const PostcardSchema = z
  .object({
    id: IdSchema,
    destination: DestinationSchema,
    messageIndex: z.int().meta({
      description: "Which of the destination's postcardMessageCount messages it carries, from 0.",
    }),
    visitNumber: z.int().meta({ description: '1 for the first postcard from the destination.' }),
    friend: createNullableSchema(PersonSchema).meta({
      description: 'Only on a friendship postcard, and null once they are deleted or hidden.',
    }),
    arrivedAt: InstantSchema,
    isSeen: z.boolean(),
  })
  .meta({ id: 'Postcard' });
export type Postcard = z.infer<typeof PostcardSchema>;

const AlbumEntrySchema = z
  .object({
    destination: DestinationSchema,
    visitCount: z.int().meta({ description: '0 while the destination is still to find.' }),
    postcards: z.array(PostcardSchema).meta({
      description: 'The latest postcard with each message found so far, newest first.',
    }),
  })
  .meta({ id: 'AlbumEntry' });

export const AlbumSchema = z
  .object({
    entries: z.array(AlbumEntrySchema).meta({ description: 'Every destination, in enum order.' }),
    unseenPostcards: z.array(PostcardSchema).meta({
      description: 'Arrived and not marked seen: the oldest threadPageSize, oldest first.',
    }),
  })
  .meta({ id: 'Album' });
export type Album = z.infer<typeof AlbumSchema>;
