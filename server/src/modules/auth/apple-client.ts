import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../../config.js';
import type { Clock } from '../../dependencies.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/dates.js';
import { APPLE_ISSUER } from './apple.js';

const REQUEST_TIMEOUT_MS = 5000;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

const TokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Apple's token endpoints. Each method throws unless Apple accepts the request. */
export interface AppleClient {
  exchangeCode: (code: string) => Promise<{ refreshToken: string; subject: string | undefined }>;
  revokeToken: (refreshToken: string) => Promise<void>;
}

/** Null unless the operator has configured a Sign in with Apple key. */
export function createAppleClient(
  config: Config,
  { clock, appleUrl }: { clock: Clock; appleUrl: string },
): AppleClient | null {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_BUNDLE_ID: clientId } = config;
  if (!teamId || !keyId || !config.APPLE_PRIVATE_KEY) return null;
  const privateKey = createPrivateKey(config.APPLE_PRIVATE_KEY);

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const now = clock.now();
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(addMilliseconds(now, CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
    const response = await fetch(new URL(path, appleUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`POST ${path}: ${response.status} ${await response.text()}`);
    return response;
  }

  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', { code, grant_type: 'authorization_code' });
      const tokens = TokenResponseSchema.parse(await response.json());
      return { refreshToken: tokens.refresh_token, subject: decodeJwt(tokens.id_token).sub };
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
