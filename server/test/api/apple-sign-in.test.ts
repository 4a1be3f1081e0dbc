import { generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { combineKeySets, createAppleSigner } from '../../dev/apple-signer.js';
import { buildAppleRequest } from '../support/apple.js';
import { anonymous, createClient, expectError } from '../support/client.js';
import { addInstance, server, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

async function signInWithApple(claims = {}, fields = {}) {
  return anonymous.post('/auth/apple', { ...(await buildAppleRequest(claims)), ...fields });
}

test('a first sign-in takes the name and the verified address', async () => {
  const claims = { email: 'Sam@Example.com', email_verified: true };
  const { user } = await signInWithApple(claims, { displayName: 'Sam' });
  expect(user).toMatchObject({ email: 'sam@example.com', displayName: 'Sam' });
});

test('a long name from Apple is shortened', async () => {
  const { user } = await signInWithApple({}, { displayName: 'Alexandria Featherstonehaugh' });
  expect(user.displayName).toBe('Alexandria Featherstoneh');
});

test('a second sign-in without name or address finds the same pet', async () => {
  const first = await signInWithApple({ email: 'sam@example.com', email_verified: true });
  await createClient(first.token).put('/me/pet', { species: 'cat', name: 'Nabi' });
  const second = await signInWithApple();
  expect(second.user).toMatchObject({ id: first.user.id, pet: { name: 'Nabi' } });
});

test.each([true, 'true'])('email_verified %j links the existing account', async (isVerified) => {
  const { id, email } = await createUser();
  const { user } = await signInWithApple({ email, email_verified: isVerified });
  expect(user.id).toBe(id);
});

test.each([false, 'false'])('email_verified %j links no account', async (isVerified) => {
  const { id, email } = await createUser();
  const { user } = await signInWithApple({ email, email_verified: isVerified });
  expect(user).toMatchObject({ id: expect.not.stringMatching(id), email: null });
});

test('a second Apple identity with the same address gets its own account', async () => {
  const claims = { email: 'sam@example.com', email_verified: true };
  const first = await signInWithApple(claims);
  const second = await signInWithApple({ ...claims, sub: 'apple-2' });
  expect(second.user.id).not.toBe(first.user.id);
});

test('concurrent first sign-ins create one account', async () => {
  const sessions = await Promise.all([signInWithApple(), signInWithApple(), signInWithApple()]);
  expect(new Set(sessions.map((session) => session.user.id)).size).toBe(1);
});

test.each([
  { aud: 'com.example.other' },
  { iss: 'https://example.com' },
  { exp: 1 },
  { exp: undefined },
  { nonce: 'raw-nonce' },
  { sub: undefined },
])('refuses a token with the claim %o', async (claims) => {
  const response = await anonymous.send('post', '/auth/apple', await buildAppleRequest(claims));
  expectError(response, 400, 'apple_token_invalid');
});

test('refuses a token signed with another key', async () => {
  const request = await buildAppleRequest({}, await createAppleSigner());
  expectError(await anonymous.send('post', '/auth/apple', request), 400, 'apple_token_invalid');
});

test('refuses text that is not a token', async () => {
  const request = { ...(await buildAppleRequest()), identityToken: 'abc' };
  expectError(await anonymous.send('post', '/auth/apple', request), 400, 'apple_token_invalid');
});

test('reports a key set that cannot be loaded', async () => {
  const url = await addInstance({ LOG_LEVEL: 'silent' }, () => Promise.reject(new TypeError()));
  const response = await createClient('', url).send(
    'post',
    '/auth/apple',
    await buildAppleRequest(),
  );
  expectError(response, 503, 'apple_unavailable');
});

test("the dev entry's key set passes a token that it did not sign to Apple's", async () => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const token = await new SignJWT({ sub: 'apple-1' })
    .setProtectedHeader({ alg: 'RS256', kid: 'apple-key' })
    .sign(privateKey);
  const keys = combineKeySets(server.appleSigner, () => publicKey);
  expect((await jwtVerify(token, keys)).payload.sub).toBe('apple-1');
});
