import { z } from 'zod';
import { IdSchema, InstantSchema } from '../../http/fields.js';
import { PersonSchema } from '../users/schemas.js';

export const BlockParamsSchema = z.object({ userId: IdSchema });

const BlockSchema = z
  .object({ person: PersonSchema, createdAt: InstantSchema })
  .meta({ id: 'Block' });
export type Block = z.infer<typeof BlockSchema>;

export const BlockListSchema = z.object({ blocks: z.array(BlockSchema) }).meta({ id: 'BlockList' });
