import type { BillingPlan } from '@/shared/adapters/Billing';

export const BILLING_PLANS: BillingPlan[] = [
  { id: 'monthly', amount: 4.99, price: '$4.99', pricePerMonth: '$4.99', trialDays: 0 },
  { id: 'yearly', amount: 29.99, price: '$29.99', pricePerMonth: '$2.50', trialDays: 7 },
];
