import { z } from 'zod';
import { createNullableSchema, InstantSchema } from '../../http/fields.js';
import { InviteInputSchema } from '../memberships/schemas.js';
import { PostcardSchema } from '../postcards/schemas.js';
import { PersonSchema } from '../users/schemas.js';

export const ReferralRequestSchema = z
  .strictObject({ code: InviteInputSchema })
  .meta({ id: 'ReferralRequest' });

export const ReferredFriendSchema = z
  .object({
    person: createNullableSchema(PersonSchema).meta({ description: 'Null when hidden.' }),
    joinedAt: InstantSchema,
    hasCheckedIn: z.boolean(),
  })
  .meta({ id: 'ReferredFriend' });
export type ReferredFriend = z.infer<typeof ReferredFriendSchema>;

export const ReferralsSchema = z
  .object({
    code: z.string().meta({
      description: 'Has referralCodeLength characters, so it is never the code of a pact.',
    }),
    url: z.string().meta({ description: 'A page that opens pawpact://invite/CODE.' }),
    checkedInCount: z.int().meta({
      description: 'Progress, from 0 to referralGoal. It stays at the goal after the reward.',
    }),
    rewardedAt: InstantSchema.nullable().meta({
      description: 'When referralRewardDays of Pro were added, which happens once.',
    }),
    friends: z.array(ReferredFriendSchema).meta({
      description:
        "The latest referralListSize who came by the code or by the caller's pact invite.",
    }),
    canRedeem: z.boolean().meta({
      description: "Whether the caller can enter a friend's code: until referred or checked in.",
    }),
    inviter: createNullableSchema(PersonSchema).meta({
      description: 'Who referred the caller. Also null when they are deleted or hidden.',
    }),
  })
  .meta({ id: 'Referrals' });
export type Referrals = z.infer<typeof ReferralsSchema>;

export const ReferralInviteSchema = z
  .object({
    code: z.string(),
    inviter: PersonSchema,
    status: z.enum(['open', 'accepted', 'own_code', 'already_referred', 'too_late']).meta({
      description:
        'open: it can be redeemed. accepted: this inviter referred the caller. already_referred: someone else did. too_late: the caller has checked in.',
    }),
  })
  .meta({ id: 'ReferralInvite' });
export type ReferralInvite = z.infer<typeof ReferralInviteSchema>;

export const RedeemedReferralSchema = z
  .object({ inviter: PersonSchema, postcard: PostcardSchema })
  .meta({ id: 'RedeemedReferral', description: "postcard is the caller's friendship postcard." });
export type RedeemedReferral = z.infer<typeof RedeemedReferralSchema>;
