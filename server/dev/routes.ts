import { z } from 'zod';
import { DAY_MS } from '../src/domain/dates.js';
import { InstantInputSchema, TimeZoneSchema } from '../src/http/fields.js';
import { defineRoute, type Route } from '../src/http/route.js';
import { runSettleJob } from '../src/jobs/settle.js';
import { EmailSchema, SessionSchema } from '../src/modules/auth/schemas.js';
import { signInWithVerifiedEmail } from '../src/modules/auth/service.js';
import { PlanIdSchema } from '../src/modules/purchases/schemas.js';
import type { AppleSigner } from './apple-signer.js';
import { saveClockOffset, type OffsetClock } from './clock.js';
import { listDemoAccounts } from './demo/accounts.js';
import { seedDemo } from './demo/seed.js';
import type { Inbox } from './inbox.js';
import { issueReceipt } from './receipts.js';
import { deleteAllData } from './reset.js';

const MAX_ADVANCE_MS = 3650 * DAY_MS;

const ClockRequestSchema = z.union([
  z.strictObject({ advanceMs: z.int().min(-MAX_ADVANCE_MS).max(MAX_ADVANCE_MS) }),
  z.strictObject({ now: InstantInputSchema }),
]);

const AppleTokenRequestSchema = z.strictObject({
  nonceHash: z.string(),
  subject: z.string().default('dev-apple-user'),
  email: EmailSchema.optional(),
});

interface StandIns {
  clock: OffsetClock;
  inbox: Inbox;
  appleSigner: AppleSigner;
}

/** Routes for the dev menu and the end-to-end tests. They are not part of openapi.json. */
export function createDevRoutes({ clock, inbox, appleSigner }: StandIns): Route[] {
  const getClockState = (): object => ({ now: clock.now(), offsetMs: clock.offsetMs });
  return [
    defineRoute({
      method: 'get',
      path: '/dev/clock',
      operationId: 'getClock',
      summary: 'Read the clock',
      access: 'public',
      response: z.unknown(),
      handle: async () => getClockState(),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      operationId: 'setClock',
      summary: 'Move the clock, then settle what is due',
      access: 'public',
      body: ClockRequestSchema,
      response: z.unknown(),
      async handle({ dependencies, body }) {
        const offsetMs =
          'now' in body ? body.now.getTime() - Date.now() : clock.offsetMs + body.advanceMs;
        await saveClockOffset(dependencies.pool, clock, offsetMs);
        await runSettleJob(dependencies);
        return getClockState();
      },
    }),
    defineRoute({
      method: 'get',
      path: '/dev/inbox',
      operationId: 'listMessages',
      summary: 'List the received e-mail, newest first',
      access: 'public',
      query: z.object({ to: EmailSchema.optional() }),
      response: z.unknown(),
      handle: async ({ query }) => ({ messages: inbox.listMessages(query.to) }),
    }),
    defineRoute({
      method: 'get',
      path: '/dev/accounts',
      operationId: 'listDemoAccounts',
      summary: 'List the demo accounts that have been seeded',
      access: 'public',
      response: z.unknown(),
      handle: async ({ dependencies }) => ({ accounts: await listDemoAccounts(dependencies.pool) }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/sign-in',
      operationId: 'signInWithoutCode',
      summary: 'Sign in as any address',
      access: 'public',
      body: z.strictObject({ email: EmailSchema, timeZone: TimeZoneSchema }),
      response: SessionSchema,
      handle: ({ dependencies, body }) => signInWithVerifiedEmail(dependencies, body),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/demo',
      operationId: 'seedDemo',
      summary: 'Seed the demo accounts, unless they exist',
      access: 'public',
      body: z.strictObject({ timeZone: TimeZoneSchema }),
      handle: ({ dependencies, body }) => seedDemo(dependencies, body.timeZone),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/reset',
      operationId: 'resetServer',
      summary: 'Delete all data and reset the clock',
      access: 'public',
      async handle({ dependencies }) {
        dependencies.socketServer.local.disconnectSockets(true);
        await deleteAllData(dependencies.pool);
        await saveClockOffset(dependencies.pool, clock, 0);
        inbox.clear();
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/receipts',
      operationId: 'issueReceipt',
      summary: 'Issue a receipt that /me/purchases accepts',
      access: 'public',
      body: z.strictObject({ planId: PlanIdSchema }),
      response: z.unknown(),
      handle: async ({ body }) => ({ receipt: issueReceipt(body.planId, clock.now()) }),
    }),
    defineRoute({
      method: 'post',
      path: '/dev/apple-token',
      operationId: 'signAppleToken',
      summary: 'Issue an identity token that /auth/apple accepts',
      access: 'public',
      body: AppleTokenRequestSchema,
      response: z.unknown(),
      async handle({ dependencies, body: { nonceHash, subject, email } }) {
        const aud = dependencies.config.APPLE_BUNDLE_ID;
        const claims = { aud, sub: subject, nonce: nonceHash, email, email_verified: true };
        return { identityToken: await appleSigner.signToken(claims, clock.now()) };
      },
    }),
  ];
}
