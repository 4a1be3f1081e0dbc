import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));

const response = {
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: { givenName: 'Mina' },
};

test('sends Apple the digest of the nonce', async () => {
  signInAsync.mockResolvedValue(response);
  await appleSignIn.requestCredential();
  expect(signInAsync).toHaveBeenCalledWith(
    expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' }),
  );
});

test('returns the credential with the raw nonce', async () => {
  signInAsync.mockResolvedValue(response);
  expect(await appleSignIn.requestCredential()).toEqual({
    identityToken: 'token',
    nonce: 'raw-nonce',
    authorizationCode: 'code',
    displayName: 'Mina',
  });
});

test('omits the name that Apple withholds after the first sign-in', async () => {
  signInAsync.mockResolvedValue({ ...response, fullName: { givenName: null } });
  expect((await appleSignIn.requestCredential()).displayName).toBeUndefined();
});

test('resolves to null when the user cancels', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  expect(await appleSignIn.requestCredential()).toBeNull();
});

test('rejects when the request fails', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' }));
  await expect(appleSignIn.requestCredential()).rejects.toThrow('Failed');
});

test('rejects a response without an identity token', async () => {
  signInAsync.mockResolvedValue({ ...response, identityToken: null });
  await expect(appleSignIn.requestCredential()).rejects.toThrow('identityToken');
});
