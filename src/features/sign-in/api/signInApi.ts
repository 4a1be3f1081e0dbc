import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export function requestSignInCode(email: string): Promise<void> {
  return callApi('post', '/auth/email/request', { body: { email } });
}

export function verifySignInCode(body: Schemas['EmailSignInRequest']): Promise<Schemas['Session']> {
  return callApi('post', '/auth/email/verify', { body });
}

export function verifyAppleCredential(
  body: Schemas['AppleSignInRequest'],
): Promise<Schemas['Session']> {
  return callApi('post', '/auth/apple', { body });
}
