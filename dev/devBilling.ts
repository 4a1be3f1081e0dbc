import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, BillingPlan, Entitlement } from '@/shared/adapters/Billing';

import { BILLING_PLANS } from './billingPlans';
import { STORAGE_KEYS, type PurchaseOutcome } from './browser/controls';
import { createReceipt } from './devApi';

type PlanId = BillingPlan['id'];

export async function readPurchaseOutcome(): Promise<PurchaseOutcome> {
  const outcome = await AsyncStorage.getItem(STORAGE_KEYS.purchaseOutcome);
  return (outcome as PurchaseOutcome | null) ?? 'success';
}

/** Starts a period in the fake store. The app learns of it only by asking the adapter. */
export async function grantEntitlement(planId: PlanId): Promise<Entitlement> {
  const receipt = await createReceipt(planId);
  const proUntil = new URLSearchParams(receipt).get('expiresAt');
  if (!proUntil) throw new Error(`The receipt "${receipt}" has no expiresAt.`);
  const entitlement = { proUntil, receipt };
  await AsyncStorage.setItem(STORAGE_KEYS.entitlement, JSON.stringify(entitlement));
  await AsyncStorage.removeItem(STORAGE_KEYS.pendingPlanId);
  return entitlement;
}

/** A pending purchase completes once the chosen outcome is 'success'. */
async function readEntitlement(): Promise<Entitlement | null> {
  const pendingPlanId = await AsyncStorage.getItem(STORAGE_KEYS.pendingPlanId);
  if (pendingPlanId && (await readPurchaseOutcome()) === 'success') {
    return grantEntitlement(pendingPlanId as PlanId);
  }
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEYS.entitlement)) ?? 'null');
}

/** A store whose receipts the dev server issues and accepts. */
export const devBilling: Billing = {
  async getPlans() {
    const delayMs = Number(await AsyncStorage.getItem(STORAGE_KEYS.plansDelayMs));
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return (await readPurchaseOutcome()) === 'unavailable' ? [] : BILLING_PLANS;
  },
  async purchase(planId) {
    const outcome = await readPurchaseOutcome();
    if (outcome === 'success') return { outcome, entitlement: await grantEntitlement(planId) };
    if (outcome === 'pending') await AsyncStorage.setItem(STORAGE_KEYS.pendingPlanId, planId);
    return { outcome };
  },
  restore: readEntitlement,
  currentEntitlement: readEntitlement,
};
