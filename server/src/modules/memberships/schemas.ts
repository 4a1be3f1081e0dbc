import { z } from 'zod';
import { createRequiredTextSchema, IdSchema, InstantSchema } from '../../http/fields.js';
import { PersonSchema } from '../users/schemas.js';

const MAX_PASTED_INVITE_LENGTH = 500;

export const InviteInputSchema = createRequiredTextSchema(MAX_PASTED_INVITE_LENGTH).meta({
  description: 'An invite code or link. Case, spaces and hyphens are ignored.',
});

export const JoinPactRequestSchema = z
  .strictObject({ code: InviteInputSchema })
  .meta({ id: 'JoinPactRequest' });

export const TransferRequestSchema = z
  .strictObject({ userId: IdSchema })
  .meta({ id: 'TransferRequest' });

export const MemberParamsSchema = z.object({ pactId: IdSchema, userId: IdSchema });
export type MemberParams = z.infer<typeof MemberParamsSchema>;

export const JoinRequestSchema = z
  .object({
    pactId: IdSchema,
    pactTitle: z.string(),
    person: PersonSchema,
    requestedAt: InstantSchema,
  })
  .meta({ id: 'JoinRequest' });
export type JoinRequest = z.infer<typeof JoinRequestSchema>;
