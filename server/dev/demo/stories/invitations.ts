import { getReferrals, redeemReferralCode } from '../../../src/modules/referrals/service.js';
import type { DemoSetting } from '../demo.js';

/**
 * Alexandria's code refers Mina and Theo before any pact does. Early Birds then makes Mina the
 * inviter of Joon, Ada and Sora, who has not checked in: two of three.
 */
export async function addInvitations({ dependencies, users }: DemoSetting): Promise<void> {
  const { code } = await getReferrals(dependencies, users.alexandria);
  for (const user of [users.mina, users.theo]) await redeemReferralCode(dependencies, user, code);
}
