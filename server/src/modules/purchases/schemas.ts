import { z } from 'zod';
import { PLAN_IDS, PRO_SOURCES } from '../../domain/entitlements.js';
import { LIMITS } from '../../domain/limits.js';
import { createRequiredTextSchema, InstantSchema } from '../../http/fields.js';

export const PlanIdSchema = z.enum(PLAN_IDS).meta({ id: 'PlanId' });

export const PurchaseRequestSchema = z
  .strictObject({ receipt: createRequiredTextSchema(LIMITS.receiptLength) })
  .meta({ id: 'PurchaseRequest' });

export const SubscriptionSchema = z.object({
  planId: PlanIdSchema,
  trialEndsAt: InstantSchema.nullable(),
  expiresAt: InstantSchema.meta({ description: 'Reward days follow it, up to proUntil.' }),
});

export const ProStatusSchema = z
  .object({
    isActive: z.boolean().meta({ description: 'Whether proUntil is in the future.' }),
    source: z.enum(PRO_SOURCES).nullable().meta({
      description: 'Why Pro is active now. Null when it is not.',
    }),
    subscription: SubscriptionSchema.nullable().meta({
      description: 'The one that expires last, even if it has lapsed.',
    }),
  })
  .meta({ id: 'ProStatus' });
