import type { Billing } from '@/shared/adapters/Billing';

/** For a build without a store adapter. docs/pro.md explains how to supply one. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: async () => null,
  currentEntitlement: async () => null,
};
