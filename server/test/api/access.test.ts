import { describe, expect, test } from 'vitest';
import { findSubstrings } from '../support/activity.js';
import { anonymous, createClient, expectError } from '../support/client.js';
import { operations } from '../support/operations.js';
import { createSampleRequest } from '../support/sample-requests.js';
import { setUpServer } from '../support/server.js';
import { createUser, signIn } from '../support/users.js';

setUpServer();

const selectRoutes = (operationIds: string[]) =>
  operations.filter((route) => operationIds.includes(route.operationId));

test('only sign-in, health, the account status, the HTML pages and the app links are public', () => {
  const publicPaths = operations.filter((route) => route.isPublic).map(({ path }) => path);
  expect(publicPaths).toEqual([
    '/health',
    '/auth/email/request',
    '/auth/email/verify',
    '/auth/apple',
    '/accounts/{userId}/status',
    '/join/{code}',
    '/invite/{code}',
    '/terms',
    '/privacy',
    '/contact',
    '/.well-known/apple-app-site-association',
    '/.well-known/assetlinks.json',
  ]);
});

describe.each(operations.filter((route) => !route.isPublic))('$operationId', (route) => {
  test('refuses a request without a token', async () => {
    expectError(await anonymous.send(route.method, route.path), 401, 'unauthorized');
  });

  test('refuses an unknown token', async () => {
    expectError(await createClient('unknown').send(route.method, route.path), 401, 'unauthorized');
  });
});

test.each(operations.filter((route) => route.access === 'onboarded'))(
  '$operationId refuses an account without a name and a pet',
  async (route) => {
    const user = await signIn('new@example.com');
    expectError(await user.send(route.method, route.path), 403, 'onboarding_required');
  },
);

// A personal code is meant to show its owner.
const REFERRAL_CODE_IDS = ['getReferralInvite', 'redeemReferralCode'];

test.each(
  operations.filter((route) => !route.isPublic && !REFERRAL_CODE_IDS.includes(route.operationId)),
)("$operationId shows a non-member nothing of a pact's members or content", async (route) => {
  const { path, body, secrets } = await createSampleRequest(route);
  const response = await (await createUser()).send(route.method, path, body);
  expect(response.status).toBeLessThan(500);
  expect(findSubstrings(response.text ?? '', secrets)).toEqual([]);
});

const memberRoutes = operations.filter(
  (route) =>
    (/\{(pactId|roundId|challengeId|dayOffRequestId|helpRequestId|slotId|treatId)\}/.test(
      route.path,
    ) &&
      !route.path.endsWith('/join')) ||
    [
      'createCheckIn',
      'createCheer',
      'createChallenge',
      'createDayOffRequest',
      'createNudge',
    ].includes(route.operationId),
);

test.each(memberRoutes)('$operationId responds with 404 to a non-member', async (route) => {
  const { path, body } = await createSampleRequest(route);
  const stranger = await createUser();
  expectError(await stranger.send(route.method, path, body), 404, 'not_found');
});

test.each(memberRoutes.filter((route) => route.operationId !== 'getPactDetail'))(
  '$operationId responds with 404 to a pending requester',
  async (route) => {
    const { requester, path, body } = await createSampleRequest(route);
    expectError(await requester.send(route.method, path, body), 404, 'not_found');
  },
);

test.each(
  selectRoutes([
    'approveRequest',
    'denyRequest',
    'previewRound',
    'startRound',
    'startNextRound',
    'proposeMealSlot',
    'removeMealSlot',
    'confirmMealSlot',
    'removeMember',
    'rotateInviteCode',
    'transferPact',
    'endPact',
    'archivePact',
  ]),
)('$operationId refuses a member who is not the owner', async (route) => {
  const { friend, path, body } = await createSampleRequest(route);
  expectError(await friend.send(route.method, path, body), 403, 'owner_required');
});
