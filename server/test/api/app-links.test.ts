import { expect, test } from 'vitest';
import { anonymous, createClient, expectError } from '../support/client.js';
import { addInstance, setUpServer } from '../support/server.js';

setUpServer();

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

test('the iOS file gives both kinds of invite link to the app', async () => {
  expect((await anonymous.get(APPLE_PATH)).applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.com.pawpact.app'],
      components: [{ '/': '/join/*' }, { '/': '/invite/*' }],
    },
  ]);
});

test('the Android file lists each configured fingerprint', async () => {
  const fingerprints = ['0A', 'F1'].map((byte) => Array(32).fill(byte).join(':'));
  const url = await addInstance({ ANDROID_CERT_FINGERPRINTS: fingerprints.join(', ') });
  expect(await createClient('', url).get(ANDROID_PATH)).toMatchObject([
    { target: { package_name: 'com.pawpact.app', sha256_cert_fingerprints: fingerprints } },
  ]);
});

test.each([APPLE_PATH, ANDROID_PATH])('%s is absent without its setting', async (path) => {
  const url = await addInstance({ APPLE_TEAM_ID: '', ANDROID_CERT_FINGERPRINTS: '' });
  expectError(await createClient('', url).send('get', path), 404, 'not_found');
});
