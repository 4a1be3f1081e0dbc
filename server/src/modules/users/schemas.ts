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

export const SpeciesSchema = z.enum(SPECIES).meta({ id: 'Species' });

export const PersonSchema = z
  .object({ id: IdSchema, displayName: z.string(), species: SpeciesSchema })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof PersonSchema>;

export const PetSchema = z
  .strictObject({ name: createRequiredTextSchema(LIMITS.petNameLength), species: SpeciesSchema })
  .meta({ id: 'Pet' });
export type Pet = z.infer<typeof PetSchema>;

export const UserSchema = z
  .object({
    id: IdSchema,
    email: z.string().nullable(),
    displayName: z.string().nullable(),
    timeZone: z.string(),
    createdAt: InstantSchema,
    proUntil: InstantSchema.nullable(),
    usageStats: z.boolean().meta({ description: 'Whether the app may send screen-view counts.' }),
    pet: createNullableSchema(PetSchema),
    plan: z.object({
      maxMembers: z.int(),
      roundDays: z.array(z.int()),
      canCreateMoneyPact: z.boolean(),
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
