import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { anonymous } from '../support/client.js';
import { setUpServer } from '../support/server.js';

setUpServer();

test.each(['/join/x%00', '/join/%E0%A4%A', '/invite/%20', '/invite/%E0%A4%A'])(
  'the malformed link %s gets a page',
  async (path) => {
    expect(await anonymous.send('get', path)).toMatchObject({ status: 400, type: 'text/html' });
  },
);

test('a rate-limited link gets a page', async () => {
  const { points } = RATE_LIMITS.invitePageByIp;
  for (let count = 0; count < points; count++) await anonymous.send('get', '/join/ABCDEF');
  expect(await anonymous.send('get', '/invite/ABCDEFGH')).toMatchObject({
    status: 429,
    type: 'text/html',
    headers: { 'retry-after': expect.any(String) },
  });
});
