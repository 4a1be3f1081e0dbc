import { z } from 'zod';
import { InstantSchema } from '../../http/fields.js';
import { BlockListSchema } from '../blocks/schemas.js';
import { CheckInSchema } from '../check-ins/schemas.js';
import { CheerSchema } from '../cheers/schemas.js';
import { InboxItemSchema } from '../inbox/item-schemas.js';
import { NudgeSchema } from '../nudges/schemas.js';
import { PetChatSchema } from '../pet-chats/schemas.js';
import { PetDetailSchema } from '../pets/schemas.js';
import { PostcardSchema } from '../postcards/schemas.js';
import { ReferralsSchema, ReferredFriendSchema } from '../referrals/schemas.js';
import { ReportListSchema } from '../reports/schemas.js';
import { TraitEventSchema } from '../traits/schemas.js';
import { TreatSchema } from '../treats/schemas.js';
import { UserSchema } from '../users/schemas.js';
import { ExportRecordsSchema } from './record-schemas.js';

export const EXPORT_VERSION = 1;

export const AccountExportSchema = z
  .object({
    version: z.literal(EXPORT_VERSION),
    exportedAt: InstantSchema,
    user: UserSchema,
    pet: PetDetailSchema.omit({ events: true }),
    traitEvents: z.array(TraitEventSchema),
    postcards: z.array(PostcardSchema).meta({ description: 'Those that have arrived.' }),
    petChats: z.array(PetChatSchema),
    checkIns: z.array(CheckInSchema),
    sentCheers: z.array(CheerSchema),
    receivedCheers: z.array(CheerSchema),
    nudges: z.array(NudgeSchema).meta({ description: 'Sent and received.' }),
    treats: z.array(TreatSchema),
    inbox: z.array(InboxItemSchema),
    referrals: z.object({
      code: z.string().nullable().meta({ description: 'Null until the user first asks for it.' }),
      ...ReferralsSchema.pick({ rewardedAt: true, inviter: true }).shape,
      friends: z.array(ReferredFriendSchema),
    }),
    ...BlockListSchema.shape,
    ...ReportListSchema.shape,
    ...ExportRecordsSchema.shape,
  })
  .meta({
    id: 'AccountExport',
    description:
      "The account's server data. No list is truncated. Other people appear only as the user sees them in the app, so blocks apply.",
  });
export type AccountExport = z.infer<typeof AccountExportSchema>;
