import { runChange } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { addPaidPeriod } from '../../domain/entitlements.js';
import { ApiError } from '../../domain/errors.js';
import { lockAccount, updateProUntil } from '../users/queries.js';
import type { User } from '../users/schemas.js';
import { getUser } from '../users/service.js';
import { findSubscription, upsertSubscription } from './queries.js';

const FIELD = { field: 'receipt' };

/** Serves a purchase, a renewal and a restore alike. */
export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: string,
): Promise<User> {
  const purchase = await dependencies.receiptVerifier.verify(receipt);
  if (!purchase) throw new ApiError('receipt_invalid', 'receipt: was refused by the store', FIELD);

  await runChange(dependencies, async ({ transaction, now }) => {
    if (purchase.expiresAt <= now) {
      const message = `receipt: expired at ${purchase.expiresAt.toISOString()}`;
      throw new ApiError('receipt_expired', message, FIELD);
    }
    const { proUntil } = await lockAccount(transaction, userId);
    const paidUntil = (await findSubscription(transaction, userId))?.expiresAt ?? null;
    if (!(await upsertSubscription(transaction, userId, purchase))) {
      throw new ApiError('receipt_in_use', 'receipt: belongs to another account', FIELD);
    }
    await updateProUntil(transaction, userId, addPaidPeriod({ proUntil, paidUntil }, purchase));
  });
  return getUser(dependencies, userId);
}
