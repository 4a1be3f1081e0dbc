import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleSignIn } from '@/shared/adapters/AppleSignIn';

import { createAppleToken } from '../devApi';

/** Gets a token signed by the dev server's key set, which its real verifier then checks. */
export const appleSignIn: AppleSignIn = {
  isAvailable: async () => true,
  async requestCredential() {
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    return { identityToken: await createAppleToken(nonceHash), nonce };
  },
};
