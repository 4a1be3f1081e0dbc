import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/demo/accounts.js';
import { issueReceipt } from '../../dev/receipts.js';
import { createSession } from '../../src/modules/sessions/service.js';
import { anonymous, createClient } from './client.js';
import { getTime, server } from './server.js';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

const PRO_UNTIL = new Date('2028-06-01T00:00:00Z');

/** A signed-in user with a display name and a pet. */
export async function createUser({ displayName = 'Sam', timeZone = 'UTC', isPro = false } = {}) {
  const email = `${randomUUID()}@example.com`;
  const proUntil = isPro ? PRO_UNTIL : undefined;
  const profile = { email, displayName, species: 'shiba', petName: 'Mochi', proUntil } as const;
  const { id } = await createAccount(server.dependencies, profile, timeZone);
  const token = await createSession(server.dependencies, id);
  return { id, email, token, ...createClient(token) };
}

/** Buys the 30-day plan at the current time, and returns the User. */
export function grantPro(user: TestUser) {
  return user.post('/me/purchases', { receipt: issueReceipt('monthly', getTime()) });
}

/** Returns the code that arrived over SMTP. */
export async function requestCode(email: string) {
  await anonymous.post('/auth/email/request', { email });
  return String(server.inbox.listMessages(email.trim().toLowerCase())[0]?.code);
}

export function getIncorrectCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

export function verifyCode(email: string, code: string, timeZone = 'UTC') {
  return anonymous.send('post', '/auth/email/verify', { email, code, timeZone });
}

/** Signs in by e-mail, and leaves a new account without a display name or a pet. */
export async function signIn(email: string, timeZone = 'UTC') {
  const { body } = await verifyCode(email, await requestCode(email), timeZone);
  return { ...body, ...createClient(body.token) };
}
