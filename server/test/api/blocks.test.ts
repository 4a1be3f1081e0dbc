import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { createContent, findSubstrings, startPactWithActivity } from '../support/activity.js';
import { expectError } from '../support/client.js';
import {
  buildCheer,
  createPact,
  createSharedPact,
  getGridRow,
  getRecap,
  requestToJoin,
  sendCheckIn,
  startPact,
} from '../support/pacts.js';
import { buildReply, proposeSlot, sendChallenge, sendVote } from '../support/requests.js';
import { setTime, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

/** Requests every GET route once for each set of path parameters. */
function requestGetRoutes(viewer: TestUser, paramSets: Record<string, string>[]) {
  const paths = paramSets.flatMap((params) =>
    routes
      .filter((route) => route.method === 'get' && route.access !== 'public')
      .map((route) => route.path.replaceAll(/\{(\w+)\}/g, (_, name) => params[name] ?? 'unknown')),
  );
  return Promise.all(paths.map(async (path) => (await viewer.send('get', path)).text));
}

describe.each(['viewer', 'author'] as const)('when the %s has blocked the other', (blockerRole) => {
  function blockOther(viewer: TestUser, author: TestUser) {
    const [blocker, blocked] = blockerRole === 'viewer' ? [viewer, author] : [author, viewer];
    return blocker.put(`/blocks/${blocked.id}`);
  }

  async function startScenario() {
    const scenario = await startPactWithActivity();
    const { owner: viewer, friend: author } = scenario;
    return { ...scenario, viewer, author, createBlock: () => blockOther(viewer, author) };
  }

  async function blockAfterContent() {
    const scenario = await startScenario();
    const content = await createContent(scenario, scenario.author);
    await scenario.createBlock();
    return { ...scenario, ...content };
  }

  test("no route returns the author's content, which a bystander still gets", async () => {
    const scenario = await blockAfterContent();
    const { viewer, bystander, markers } = scenario;
    const ids = { pactId: scenario.pact.id, roundId: scenario.round.id };
    const paramSets = [
      { ...ids, challengeId: scenario.challenge.id, helpRequestId: scenario.helpRequest.id },
      {
        ...ids,
        challengeId: scenario.ownChallenge.id,
        helpRequestId: scenario.bystanderRequest.id,
      },
    ];
    expect(findSubstrings(await requestGetRoutes(bystander, paramSets), markers)).toEqual(markers);
    expect(findSubstrings(await requestGetRoutes(viewer, paramSets), markers)).toEqual([]);
  });

  test("no event carries the author's content", async () => {
    const scenario = await startScenario();
    const { viewer, author, bystander } = scenario;
    const [viewerSocket, bystanderSocket] = [
      await connectSocket(viewer),
      await connectSocket(bystander),
    ];
    await scenario.createBlock();
    const { markers, challenge } = await createContent(scenario, author);
    await sendVote(bystander, challenge, 'yes').expect(200);
    await expect.poll(() => findSubstrings(bystanderSocket.events, markers)).toEqual(markers);

    const { body: lastCheckIn } = await sendCheckIn(scenario.others[1], scenario.round);
    await viewerSocket.waitForEvent('checkin:new', { checkIn: lastCheckIn });
    expect(findSubstrings(viewerSocket.events, [...markers, author.id])).toEqual([]);
  });

  test('the viewer receives pact:update for the shared pact', async () => {
    const { owner, friend, pact } = await createSharedPact();
    const connection = await connectSocket(owner);
    await blockOther(owner, friend);
    await connection.waitForEvent('pact:update', { pactId: pact.id });
  });

  test('the grid hides the days and keeps the totals', async () => {
    const { viewer, author, pact } = await blockAfterContent();
    const row = await getGridRow(viewer, pact, author);
    expect(row).toMatchObject({ keptCount: 1, missCount: 1 });
    expect(row.days).toMatchObject(Array(7).fill({ status: 'hidden', checkIn: null }));
  });

  test('the member list hides the last kept date', async () => {
    const { viewer, author } = await blockAfterContent();
    const [{ members }] = (await viewer.get('/home')).pacts;
    expect(members).toContainEqual(expect.objectContaining({ id: author.id, lastKeptDate: null }));
  });

  test('the unread count omits the hidden items', async () => {
    const { viewer } = await blockAfterContent();
    const { items, unreadCount } = await viewer.get('/inbox');
    expect(unreadCount).toBe(items.length);
  });

  test("the author's content is refused like content that does not exist", async () => {
    const { viewer, photoId, checkIn, challenge, helpRequest } = await blockAfterContent();
    const { body: unknownError } = await sendChallenge(viewer, { id: randomUUID() }).expect(404);
    const responses = await Promise.all([
      viewer.send('get', `/photos/${photoId}`),
      sendChallenge(viewer, checkIn),
      sendVote(viewer, challenge, 'no'),
      viewer.send('post', `/help-requests/${helpRequest.id}/replies`, buildReply()),
    ]);
    expect(responses.map(({ body }) => body)).toEqual(Array(4).fill(unknownError));
  });

  test('a cheer is refused like one for a stranger', async () => {
    const { viewer, author, round } = await blockAfterContent();
    const response = await viewer.send('post', '/cheers', buildCheer(author, round));
    const expected = await viewer.send('post', '/cheers', buildCheer(await createUser(), round));
    expect([response.status, response.body]).toEqual([422, expected.body]);
  });

  test('the viewer is not a voter on the author', async () => {
    const { bystander, challenge } = await blockAfterContent();
    expect((await bystander.get(`/challenges/${challenge.id}`)).tally.remainingCount).toBe(3);
  });

  test("a meal slot counts the author's pick without naming the author", async () => {
    const { viewer, author, round, createBlock } = await startScenario();
    await createBlock();
    setTime(round.endsAt);
    const slot = await proposeSlot(viewer, round);
    await author.put(`/meal-slots/${slot.id}/pick`);
    const { meal } = await getRecap(viewer, round);
    expect(meal.slots).toMatchObject([{ pickCount: 1, pickedBy: [] }]);
  });

  test("the author's code is refused like an unknown code", async () => {
    const { viewer, author, createBlock } = await startScenario();
    const { id, invite } = await createPact(author);
    await createBlock();
    const { body: unknownError } = await viewer.send('get', '/invites/ABC010').expect(404);
    const lookup = await viewer.send('get', `/invites/${invite.code}`);
    const request = await viewer.send('post', `/pacts/${id}/join`, { code: invite.code });
    expect([lookup.body, request.body]).toEqual([unknownError, unknownError]);
  });

  test("the viewer's pending request to the author is cancelled", async () => {
    const { viewer, author, createBlock } = await startScenario();
    const pact = await createPact(author);
    await requestToJoin(viewer, pact);
    await createBlock();
    expect((await author.get('/home')).joinRequests).toEqual([]);
  });
});

test("a block appears only in the blocker's list", async () => {
  const { owner, friend } = await startPact();
  await owner.put(`/blocks/${friend.id}`);
  expect((await owner.get('/blocks')).blocks).toMatchObject([{ person: { id: friend.id } }]);
  expect((await friend.get('/blocks')).blocks).toEqual([]);
});

/** The owner has blocked the friend, who has checked in. */
async function startPactWithHiddenCheckIn() {
  const scenario = await startPact();
  await sendCheckIn(scenario.friend, scenario.round).expect(200);
  await scenario.owner.put(`/blocks/${scenario.friend.id}`);
  return scenario;
}

test('an unblock shows the hidden check-in again', async () => {
  const { owner, friend, pact } = await startPactWithHiddenCheckIn();
  await owner.delete(`/blocks/${friend.id}`);
  expect((await owner.get(`/pacts/${pact.id}/feed`)).items).toHaveLength(1);
});

test('the blocked user cannot remove the block', async () => {
  const { owner, friend, pact } = await startPactWithHiddenCheckIn();
  await friend.delete(`/blocks/${owner.id}`);
  expect((await owner.get(`/pacts/${pact.id}/feed`)).items).toEqual([]);
});

test('refuses to block oneself', async () => {
  const { owner } = await startPact();
  expectError(await owner.send('put', `/blocks/${owner.id}`), 400, 'invalid_request', 'userId');
});

test('refuses to block a stranger', async () => {
  const { owner } = await startPact();
  expectError(await owner.send('put', `/blocks/${(await createUser()).id}`), 404, 'not_found');
});
