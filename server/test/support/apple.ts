import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { jwtVerify } from 'jose';
import { onTestFinished } from 'vitest';
import { hashText } from '../../src/hash.js';
import { getTime, server, startTestInstance } from './server.js';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const APPLE_SETTINGS = {
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
};

/** A valid body for `POST /auth/apple`, whose identity token also has `claims`. */
export async function buildAppleRequest(claims = {}, signer = server.appleSigner) {
  const defaults = { aud: 'com.pawpact.app', sub: 'apple-1', nonce: hashText('raw-nonce') };
  const identityToken = await signer.signToken({ ...defaults, ...claims }, getTime());
  return { identityToken, nonce: 'raw-nonce', timeZone: 'UTC' };
}

async function isValidClient(form: Record<string, string>) {
  const { protectedHeader } = await jwtVerify(String(form.client_secret), publicKey, {
    algorithms: ['ES256'],
    issuer: APPLE_SETTINGS.APPLE_TEAM_ID,
    subject: 'com.pawpact.app',
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
    currentDate: getTime(),
  });
  return (
    protectedHeader.kid === APPLE_SETTINGS.APPLE_KEY_ID && form.client_id === 'com.pawpact.app'
  );
}

/**
 * Starts an instance with Apple's key settings, against a stand-in for Apple's token endpoints. The
 * stand-in takes an authorization code to be the subject that it was issued for.
 */
export async function addInstanceWithApple() {
  const apple = { isAvailable: true, revokedTokens: [] as string[] };
  const listener = express()
    .use(express.urlencoded(), async (request, response, next) => {
      if (!apple.isAvailable) response.sendStatus(503);
      else if (await isValidClient(request.body)) next();
      else response.status(400).json({ error: 'invalid_client' });
    })
    .post('/auth/token', async ({ body }, response) => {
      const idToken = await server.appleSigner.signToken({ sub: body.code }, getTime());
      response.json({ refresh_token: `refresh-${body.code}`, id_token: idToken });
    })
    .post('/auth/revoke', ({ body }, response) => {
      apple.revokedTokens.push(body.token);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  const appleUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return { apple, ...(await startTestInstance(APPLE_SETTINGS, server.appleSigner.keys, appleUrl)) };
}
