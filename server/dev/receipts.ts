import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../src/domain/dates.js';
import type { PlanId } from '../src/domain/entitlements.js';
import { InstantInputSchema } from '../src/http/fields.js';
import { PlanIdSchema } from '../src/modules/purchases/schemas.js';
import type { ReceiptVerifier, VerifiedPurchase } from '../src/modules/purchases/verifier.js';

const PLAN_TERMS: Record<PlanId, { trialDays: number; paidDays: number }> = {
  monthly: { trialDays: 0, paidDays: 30 },
  yearly: { trialDays: 7, paidDays: 365 },
};

/** A receipt holds its own purchase, so it stays valid across a restart of the dev server. */
const ReceiptSchema = z.strictObject({
  subscriptionId: z.string(),
  planId: PlanIdSchema,
  startsAt: InstantInputSchema,
  trialEndsAt: InstantInputSchema.nullable().default(null),
  expiresAt: InstantInputSchema,
});

/** Stands in for a store. `changes` can make the receipt a renewal, or move its expiry. */
export function issueReceipt(
  planId: PlanId,
  startsAt: Date,
  changes: Partial<Pick<VerifiedPurchase, 'subscriptionId' | 'expiresAt'>> = {},
): string {
  const { trialDays, paidDays } = PLAN_TERMS[planId];
  const addDays = (dayCount: number): Date => addMilliseconds(startsAt, dayCount * DAY_MS);
  const { subscriptionId = randomUUID(), expiresAt = addDays(trialDays + paidDays) } = changes;
  return new URLSearchParams({
    subscriptionId,
    planId,
    startsAt: startsAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
    ...(trialDays > 0 && { trialEndsAt: addDays(trialDays).toISOString() }),
  }).toString();
}

export const fakeReceiptVerifier: ReceiptVerifier = {
  async verify(receipt) {
    return ReceiptSchema.safeParse(Object.fromEntries(new URLSearchParams(receipt))).data ?? null;
  },
};
