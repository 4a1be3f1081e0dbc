import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { createTextSchema, IdSchema, InstantSchema, SealSchema } from '../../http/fields.js';
import { PactSummarySchema } from '../pacts/summary.js';
import { PersonSchema } from '../users/schemas.js';

export const HelpRequestParamsSchema = z.object({ helpRequestId: IdSchema });

export const HelpReplySchema = z
  .object({
    id: IdSchema,
    helpRequestId: IdSchema,
    pactId: IdSchema,
    from: PersonSchema,
    seal: z.string(),
    text: z.string().meta({ description: 'Empty for a one-tap reply.' }),
    createdAt: InstantSchema,
  })
  .meta({ id: 'HelpReply' });
export type HelpReply = z.infer<typeof HelpReplySchema>;

export const HelpRequestSchema = z
  .object({
    id: IdSchema,
    pact: PactSummarySchema,
    person: PersonSchema,
    createdAt: InstantSchema,
    replies: z.array(HelpReplySchema).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'HelpRequest', description: 'person is the member who asked for help.' });
export type HelpRequest = z.infer<typeof HelpRequestSchema>;

export const HelpRequestListSchema = z
  .object({ requests: z.array(HelpRequestSchema) })
  .meta({ id: 'HelpRequestList' });

export const CreateHelpRequestSchema = z
  .strictObject({ id: IdSchema })
  .meta({ id: 'CreateHelpRequest' });

export const HelpReplyRequestSchema = z
  .strictObject({
    id: IdSchema,
    seal: SealSchema,
    text: createTextSchema(LIMITS.helpReplyTextLength),
  })
  .meta({ id: 'HelpReplyRequest' });
export type HelpReplyRequest = z.infer<typeof HelpReplyRequestSchema>;
