import type { Schemas } from '../api/types';

export type BillingPlan = {
  id: Schemas['PlanId'];
  /** The price of one period, in the store's currency. */
  amount: number;
  /** `amount` as the store formats it, such as "$29.99". */
  price: string;
  pricePerMonth: string;
  /** 0 when the plan has no trial, or the store account has used it. */
  trialDays: number;
};

/** The store's view of a subscription. Only the server turns its receipt into Pro. */
export type Entitlement = { proUntil: string; receipt: string };

export type PurchaseResult =
  | { outcome: 'success'; entitlement: Entitlement }
  | { outcome: 'cancelled' | 'failed' | 'pending' | 'unavailable' };

/** The app store's own billing. */
export type Billing = {
  /** Empty when purchases are unavailable. Rejects when the store cannot be reached. */
  getPlans: () => Promise<BillingPlan[]>;
  purchase: (planId: BillingPlan['id']) => Promise<PurchaseResult>;
  /** Asks the store again, which may prompt for its account. Null without a subscription. */
  restore: () => Promise<Entitlement | null>;
  /** Never prompts. It includes renewals, and pending purchases that have since completed. */
  currentEntitlement: () => Promise<Entitlement | null>;
};
