import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { expectError } from '../support/client.js';
import { addInstanceWithoutMail } from '../support/mail.js';
import { setUpServer } from '../support/server.js';
import { requestCode } from '../support/users.js';

setUpServer();

const EMAIL = 'sam@example.com';

test.each(['refuse', 'stall'] as const)(
  'a code request fails with 503 when SMTP connections %s',
  async (outage) => {
    const client = await addInstanceWithoutMail('', outage);
    expectError(
      await client.send('post', '/auth/email/request', { email: EMAIL }),
      503,
      'mail_unavailable',
    );
  },
);

test('requests that failed in an SMTP outage do not count toward the rate limit', async () => {
  const client = await addInstanceWithoutMail();
  for (let count = 0; count < RATE_LIMITS.signInCodeByEmail.points; count++) {
    await client.send('post', '/auth/email/request', { email: EMAIL });
  }
  expect(await requestCode(EMAIL)).toMatch(/^\d{6}$/);
});
