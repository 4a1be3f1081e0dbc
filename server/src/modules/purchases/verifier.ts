import type { Subscription } from '../../domain/entitlements.js';
import { ApiError } from '../../domain/errors.js';

export interface VerifiedPurchase extends Subscription {
  /** The same for every renewal, such as Apple's original transaction id. */
  subscriptionId: string;
  /** The start of the period that ends at `expiresAt`. */
  startsAt: Date;
}

/** Asks an app store about a receipt. */
export interface ReceiptVerifier {
  /** Returns null unless the store issued `receipt` for this app. */
  verify: (receipt: string) => Promise<VerifiedPurchase | null>;
}

/** For a deployment without a store adapter. */
export const unavailableReceiptVerifier: ReceiptVerifier = {
  verify: () =>
    Promise.reject(new ApiError('purchases_unavailable', 'The server has no store adapter')),
};
