import {
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
  type AppleAuthenticationCredential,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleCredential, AppleSignIn } from '@/shared/adapters/AppleSignIn';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

function toCredential(response: AppleAuthenticationCredential, nonce: string): AppleCredential {
  if (response.identityToken === null) throw new Error('Apple returned no identityToken.');
  return {
    identityToken: response.identityToken,
    nonce,
    authorizationCode: response.authorizationCode ?? undefined,
    displayName: response.fullName?.givenName || undefined,
  };
}

export const appleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,
  async requestCredential() {
    const nonce = randomUUID();
    try {
      const response = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
        // Apple copies this value into the token unchanged, and the server expects the digest.
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      });
      return toCredential(response, nonce);
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
};
