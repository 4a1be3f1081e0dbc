import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/dates.js';
import { LIMITS } from '../../src/domain/limits.js';
import { expectError } from '../support/client.js';
import { QUIT, startPact } from '../support/pacts.js';
import {
  askForHelp,
  buildReply,
  listInboxItems,
  replyToHelp,
  sendHelpRequest,
} from '../support/requests.js';
import { advanceTime, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

setUpServer();

const startQuitPact = () => startPact({ habit: QUIT });

async function startPactWithRequest() {
  const scenario = await startQuitPact();
  return { ...scenario, request: await askForHelp(scenario.friend, scenario.pact) };
}

test('a friend receives the request live', async () => {
  const { owner, friend, pact } = await startQuitPact();
  const socket = await connectSocket(owner);
  await socket.waitForEvent('help:new', await askForHelp(friend, pact));
});

test('the requester receives a reply live', async () => {
  const { owner, friend, request } = await startPactWithRequest();
  const socket = await connectSocket(friend);
  await socket.waitForEvent('help:reply', await replyToHelp(owner, request, 'Call me'));
});

test("the pact's list has the replies with their text", async () => {
  const { owner, friend, pact, request } = await startPactWithRequest();
  const reply = await replyToHelp(owner, request, 'Call me');
  const { requests } = await friend.get(`/pacts/${pact.id}/help-requests`);
  expect(requests).toEqual([{ ...request, replies: [{ ...reply, text: 'Call me' }] }]);
});

test("Home lists only a friend's latest request", async () => {
  const { owner, friend, pact } = await startPactWithRequest();
  advanceTime(1000);
  const latest = await askForHelp(friend, pact);
  expect((await owner.get('/home')).helpRequests).toEqual([latest]);
});

test("Home omits the caller's own request", async () => {
  const { friend } = await startPactWithRequest();
  expect((await friend.get('/home')).helpRequests).toEqual([]);
});

test('Home omits a request that the caller has answered', async () => {
  const { owner, request } = await startPactWithRequest();
  await replyToHelp(owner, request);
  expect((await owner.get('/home')).helpRequests).toEqual([]);
});

test('Home omits an old request', async () => {
  const { owner } = await startPactWithRequest();
  advanceTime(LIMITS.helpWaitingHours * HOUR_MS);
  expect((await owner.get('/home')).helpRequests).toEqual([]);
});

test('a resent request notifies once', async () => {
  const { owner, friend, pact, request } = await startPactWithRequest();
  await sendHelpRequest(friend, pact, request.id).expect(200);
  expect(await listInboxItems(owner, 'help_requested')).toMatchObject([
    { helpRequestId: request.id },
  ]);
});

test('a resent reply notifies once', async () => {
  const { owner, friend, request } = await startPactWithRequest();
  const reply = buildReply('Call me');
  await owner.post(`/help-requests/${request.id}/replies`, reply);
  await owner.post(`/help-requests/${request.id}/replies`, reply);
  expect(await listInboxItems(friend, 'help_replied')).toMatchObject([{ text: 'Call me' }]);
});

test("refuses the id of another user's request", async () => {
  const { owner, pact, request } = await startPactWithRequest();
  expectError(await sendHelpRequest(owner, pact, request.id), 409, 'id_conflict');
});

test('refuses a request in another type of pact', async () => {
  const { owner, pact } = await startPact();
  expectError(await sendHelpRequest(owner, pact), 422, 'help_not_allowed');
});

test('refuses a request in an ended pact', async () => {
  const { owner, pact } = await startQuitPact();
  await owner.post(`/pacts/${pact.id}/end`);
  expectError(await sendHelpRequest(owner, pact), 409, 'pact_ended');
});

test("refuses a reply to one's own request", async () => {
  const { friend, request } = await startPactWithRequest();
  const response = await friend.send('post', `/help-requests/${request.id}/replies`, buildReply());
  expectError(response, 422, 'help_reply_not_allowed');
});

test('requests are rate limited', async () => {
  const { owner, pact } = await startQuitPact();
  for (let count = 0; count < LIMITS.helpRequestsPerHour; count++) await askForHelp(owner, pact);
  expectError(await sendHelpRequest(owner, pact), 429, 'rate_limited');
});

test('a resend does not count toward the rate limit', async () => {
  const { owner, pact } = await startQuitPact();
  const { id } = await askForHelp(owner, pact);
  for (let count = 0; count < LIMITS.helpRequestsPerHour; count++) {
    await sendHelpRequest(owner, pact, id).expect(200);
  }
  expect((await sendHelpRequest(owner, pact)).status).toBe(200);
});
