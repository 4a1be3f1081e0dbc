import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import type { JWTPayload, JWTVerifyGetKey } from 'jose';
import { SECOND_MS } from '../src/domain/dates.js';
import { APPLE_ISSUER } from '../src/modules/auth/apple.js';

const TOKEN_LIFETIME_SECONDS = 600;
const HEADER = { alg: 'RS256', kid: 'local' };

/** Stands in for Apple: it issues identity tokens, and supplies the key set that verifies them. */
export interface AppleSigner {
  keys: JWTVerifyGetKey;
  signToken: (claims: JWTPayload, now: Date) => Promise<string>;
}

export async function createAppleSigner(): Promise<AppleSigner> {
  const { publicKey, privateKey } = await generateKeyPair(HEADER.alg);
  return {
    keys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), ...HEADER }] }),
    signToken(claims, now) {
      const iat = Math.floor(now.getTime() / SECOND_MS);
      const payload = { iss: APPLE_ISSUER, iat, exp: iat + TOKEN_LIFETIME_SECONDS, ...claims };
      return new SignJWT(payload).setProtectedHeader(HEADER).sign(privateKey);
    },
  };
}

/** Accepts the signer's tokens, and passes any other, such as a real phone's, to `appleKeys`. */
export function combineKeySets(signer: AppleSigner, appleKeys: JWTVerifyGetKey): JWTVerifyGetKey {
  return (header, token) => (header.kid === HEADER.kid ? signer.keys : appleKeys)(header, token);
}
