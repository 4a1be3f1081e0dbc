import { z } from 'zod';
import { LIMITS } from '../../domain/limits.js';
import { SPECIES } from '../../domain/plans.js';
import {
  createNullableSchema,
  createRequiredTextSchema,
  IdSchema,
  InstantSchema,
  TimeZoneSchema,
} from '../../http/fields.js';
import { ProStatusSchema } from '../purchases/schemas.js';

export const SpeciesSchema = z.enum(SPECIES).meta({ id: 'Species' });

export const PersonSchema = z
  .object({ id: IdSchema, displayName: z.string(), species: SpeciesSchema })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof PersonSchema>;

export const PetSchema = z
  .strictObject({ name: createRequiredTextSchema(LIMITS.petNameLength), species: SpeciesSchema })
  .meta({ id: 'Pet' });
export type Pet = z.infer<typeof PetSchema>;

const PlanLimitsSchema = z.object({
  maxMembers: z.int(),
  roundDays: z.array(z.int()),
  species: z.array(SpeciesSchema),
});

export const UserSchema = z
  .object({
    id: IdSchema,
    email: z.string().nullable(),
    displayName: z.string().nullable(),
    timeZone: z.string(),
    createdAt: InstantSchema,
    proUntil: InstantSchema.nullable(),
    pro: ProStatusSchema,
    usageStats: z.boolean().meta({ description: 'Whether the app may send screen-view counts.' }),
    contentVersion: z.int().meta({
      description:
        'Changes when content that the app may have cached is no longer visible. The app then discards its cache.',
    }),
    pet: createNullableSchema(PetSchema),
    plan: z.object({
      ...PlanLimitsSchema.shape,
      canCreateMoneyPact: z.boolean(),
      proLimits: PlanLimitsSchema.meta({
        description: 'What Pro allows. An option here that the plan lacks is locked.',
      }),
    }),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof UserSchema>;

export const UpdateUserRequestSchema = z
  .strictObject({
    displayName: createRequiredTextSchema(LIMITS.displayNameLength).optional(),
    timeZone: TimeZoneSchema.optional(),
    usageStats: z.boolean().optional(),
  })
  .meta({ id: 'UpdateUserRequest' });
export type UpdateUserRequest = z.infer<typeof UpdateUserRequestSchema>;

export const AccountStatusSchema = z
  .object({
    isDeleted: z.boolean().meta({
      description:
        'A deletion leaves no record, so this is also true for an id that was never used.',
    }),
  })
  .meta({ id: 'AccountStatus' });
export type AccountStatus = z.infer<typeof AccountStatusSchema>;
