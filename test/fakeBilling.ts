import type { Billing, Entitlement } from '@/shared/adapters/Billing';

import { BILLING_PLANS } from '../dev/billingPlans';

export const ENTITLEMENT: Entitlement = {
  proUntil: '2028-01-08T09:00:00.000Z',
  receipt: 'store-receipt',
};

/** A store without a subscription, in which every purchase succeeds. */
export function createFakeBilling(overrides: Partial<Billing> = {}): Billing {
  return {
    getPlans: jest.fn(async () => BILLING_PLANS),
    purchase: jest.fn(async () => ({ outcome: 'success' as const, entitlement: ENTITLEMENT })),
    restore: jest.fn(async () => null),
    currentEntitlement: jest.fn(async () => null),
    ...overrides,
  };
}
