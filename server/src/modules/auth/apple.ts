import { errors, jwtVerify, type JWTPayload } from 'jose';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { hashText } from '../../hash.js';
import { EmailSchema } from './schemas.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const APPLE_KEYS_URL = new URL('/auth/keys', APPLE_ISSUER);

/** jose raises these, or a network error, when it cannot load the key set. */
const KEY_SET_ERROR_CODES = [
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
  errors.JOSEError.code,
];

export interface AppleIdentity {
  subject: string;
  /** Null unless Apple has verified the address. */
  email: string | null;
}

function createTokenError(reason: string): ApiError {
  return new ApiError('apple_token_invalid', `identityToken: ${reason}`, {
    field: 'identityToken',
  });
}

async function verifyClaims(
  { appleKeys, config, clock }: Dependencies,
  identityToken: string,
): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(identityToken, appleKeys, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: config.APPLE_BUNDLE_ID,
      requiredClaims: ['exp'],
      currentDate: clock.now(),
    });
    return payload;
  } catch (cause) {
    if (cause instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(cause.code)) {
      throw createTokenError(cause.message);
    }
    throw new ApiError('apple_unavailable', "Apple's key set could not be loaded", { cause });
  }
}

export async function verifyAppleToken(
  dependencies: Dependencies,
  identityToken: string,
  nonce: string,
): Promise<AppleIdentity> {
  const claims = await verifyClaims(dependencies, identityToken);
  if (claims.nonce !== hashText(nonce)) throw createTokenError('was issued for another nonce');
  if (!claims.sub) throw createTokenError('has no subject');
  // Apple sends email_verified as either a boolean or a string.
  const isEmailVerified = String(claims.email_verified) === 'true';
  const email = isEmailVerified ? EmailSchema.safeParse(claims.email).data : undefined;
  return { subject: claims.sub, email: email ?? null };
}
