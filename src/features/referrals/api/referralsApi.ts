import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function fetchReferrals(): Promise<Schemas['Referrals']> {
  return callApi('get', '/me/referrals', {});
}

export function fetchReferralInvite(code: string): Promise<Schemas['ReferralInvite']> {
  return callApi('get', '/referrals/{code}', { path: { code } });
}

export function redeemReferralCode(code: string): Promise<Schemas['RedeemedReferral']> {
  return callApi('post', '/referrals', { body: { code } });
}
