import { expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { expectError } from '../support/client.js';
import { addInstanceWithoutMail } from '../support/mail.js';
import { setUpServer } from '../support/server.js';
import { requestCode } from '../support/users.js';

setUpServer();

const EMAIL = 'sam@example.com';

test.each(['refuse', 'stall'] as const)(
  'sign-in says so when SMTP connections %s',
  async (outage) => {
    const client = await addInstanceWithoutMail('', outage);
    expectError(
      await client.send('post', '/auth/email/request', { email: EMAIL }),
      503,
      'mail_unavailable',
    );
  },
);

test('failed attempts do not hold back a code once SMTP is back', async () => {
  const client = await addInstanceWithoutMail();
  for (let count = 0; count < RATE_LIMITS.signInCodeByEmail.points; count++) {
    await client.send('post', '/auth/email/request', { email: EMAIL });
  }
  expect(await requestCode(EMAIL)).toMatch(/^\d{6}$/);
});
