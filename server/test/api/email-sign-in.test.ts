import { expect, test } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/dates.js';
import { RATE_LIMITS } from '../../src/http/rate-limits.js';
import { anonymous, expectError, listOutcomes } from '../support/client.js';
import { advanceTime, server, setUpServer } from '../support/server.js';
import { getIncorrectCode, requestCode, signIn, verifyCode } from '../support/users.js';

setUpServer();

const EMAIL = 'sam@example.com';
const sendCodeRequest = (email: string) => anonymous.send('post', '/auth/email/request', { email });

test('the e-mail has the code in its text and HTML parts', async () => {
  const code = await requestCode(EMAIL);
  const containsCode = expect.stringContaining(code);
  expect(server.inbox.listMessages(EMAIL)).toMatchObject([
    { text: containsCode, html: containsCode },
  ]);
});

test('a first sign-in creates an account without a name or a pet', async () => {
  const session = await signIn(EMAIL, 'Asia/Seoul');
  const expected = { email: EMAIL, timeZone: 'Asia/Seoul', displayName: null, pet: null };
  expect(await session.get('/me')).toMatchObject(expected);
});

test('addresses that differ in case and spaces share one account', async () => {
  const first = await signIn('Sam@Example.com ');
  const second = await signIn('sam@example.com');
  expect(second.user.id).toBe(first.user.id);
});

test.each(['sam', 'sam@localhost', 'sam@example.com,eve@example.com'])(
  'refuses the address %j',
  async (email) => {
    expectError(await sendCodeRequest(email), 400, 'invalid_request', 'email');
  },
);

test('accepts a code pasted with a space', async () => {
  const code = await requestCode(EMAIL);
  expect((await verifyCode(EMAIL, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
});

test('refuses an incorrect code', async () => {
  const code = await requestCode(EMAIL);
  expectError(
    await verifyCode(EMAIL, getIncorrectCode(code)),
    400,
    'sign_in_code_incorrect',
    'code',
  );
});

test("refuses another address's code", async () => {
  const code = await requestCode(EMAIL);
  expectError(await verifyCode('eve@example.com', code), 400, 'sign_in_code_expired');
});

test('a code works once, even for concurrent requests', async () => {
  const code = await requestCode(EMAIL);
  const outcomes = await listOutcomes([verifyCode(EMAIL, code), verifyCode(EMAIL, code)]);
  expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
});

test.each([
  [10 * MINUTE_MS, 'ok'],
  [10 * MINUTE_MS + 1, 'sign_in_code_expired'],
])('%i ms after its request, a code gives %s', async (elapsedMs, outcome) => {
  const code = await requestCode(EMAIL);
  advanceTime(elapsedMs);
  expect(await listOutcomes([verifyCode(EMAIL, code)])).toEqual([outcome]);
});

test.each([
  [4, 'ok'],
  [5, 'sign_in_attempts_exceeded'],
])('after %i incorrect attempts, the correct code gives %s', async (attemptCount, outcome) => {
  const code = await requestCode(EMAIL);
  await Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(EMAIL, getIncorrectCode(code))),
  );
  expect(await listOutcomes([verifyCode(EMAIL, code)])).toEqual([outcome]);
});

test('a repeated request within the resend interval sends no second e-mail', async () => {
  await requestCode(EMAIL);
  await requestCode(EMAIL);
  expect(server.inbox.listMessages(EMAIL)).toHaveLength(1);
});

test('a request after the resend interval sends a code that works', async () => {
  await requestCode(EMAIL);
  advanceTime(30 * SECOND_MS);
  const code = await requestCode(EMAIL);
  expect(server.inbox.listMessages(EMAIL)).toHaveLength(2);
  expect((await verifyCode(EMAIL, code)).status).toBe(200);
});

test('code requests are rate limited by address', async () => {
  const { points } = RATE_LIMITS.signInCodeByEmail;
  for (let count = 0; count < points; count++) await sendCodeRequest(EMAIL).expect(204);
  const response = await sendCodeRequest(EMAIL);
  expectError(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});
