import { z } from 'zod';
import { IdSchema } from '../../http/fields.js';
import { HolidaySchema } from '../holidays/schemas.js';
import { InviteInputSchema } from '../memberships/schemas.js';
import { PactStateSchema } from '../pacts/schemas.js';
import { TermsSchema } from '../pacts/terms-schemas.js';
import { SpeciesSchema } from '../users/schemas.js';

export const InviteParamsSchema = z.object({ code: InviteInputSchema });

export const InviteSchema = z
  .object({
    code: z.string(),
    pactId: IdSchema,
    terms: TermsSchema,
    timeZone: z.string().nullable(),
    ownerName: z.string(),
    ownerSpecies: SpeciesSchema,
    memberCount: z.int(),
    state: PactStateSchema,
    isFull: z.boolean(),
    holidays: z.array(HolidaySchema),
    membership: z.enum(['none', 'requested', 'active']),
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof InviteSchema>;
