import type { Schemas } from '@/shared/api/types';
import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildHome, buildPerson, NOW } from '@test/builders';
import { buildChallenge } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

const URL = '/challenges/challenge-1';

async function renderVote(overrides: Parameters<typeof buildChallenge>[0] = {}) {
  apiMock.onGet(URL).reply(200, buildChallenge(overrides));
  const app = await renderApp('/vote/challenge-1');
  await screen.findByText('Votes');
  return app;
}

function voteInvalid() {
  fireEvent.press(screen.getByLabelText('Invalid'));
  fireEvent.press(screen.getByLabelText('Vote Invalid'));
}

function emitTally(tally: Schemas['Tally']) {
  const poll = { id: 'challenge-1', pactId: 'pact-1', roundId: 'round-1' };
  return emitSocketEvent('vote:update', { ...poll, tally, isResolved: false });
}

async function renderPendingVote() {
  await renderVote();
  apiMock.onPost(`${URL}/vote`).reply(() => new Promise(() => {}));
  voteInvalid();
  await screen.findByText('Your vote is in');
}

test('shows the reason for the challenge', async () => {
  await renderVote();
  expect(screen.getByText('That photo is from last week')).toBeOnTheScreen();
});

test('names nobody when the opener is hidden', async () => {
  await renderVote({ openedBy: null, reason: null });
  expect(screen.getByText('A member asked for this vote.')).toBeOnTheScreen();
});

test('sends the confirmed choice', async () => {
  await renderVote();
  apiMock.onPost(`${URL}/vote`).reply(200, buildChallenge({ viewerVote: 'no', canVote: false }));
  voteInvalid();
  await screen.findByText('Your vote is in');
  expect(getRequestBodies('post', `${URL}/vote`)).toEqual([{ choice: 'no' }]);
});

test('counts the vote before the server answers', async () => {
  await renderPendingVote();
  expect(screen.getByLabelText('Invalid: 1')).toBeOnTheScreen();
});

test('counts the vote once when the live tally precedes the response', async () => {
  await renderPendingVote();
  await emitTally({ yesCount: 1, noCount: 1, remainingCount: 1 });
  await screen.findByLabelText('Valid: 1');
  expect(screen.getByLabelText('Invalid: 1')).toBeOnTheScreen();
});

test('offers the choices again after a failed vote', async () => {
  await renderVote();
  apiMock.onPost(`${URL}/vote`).reply(500, { code: 'internal_error', message: '' });
  voteInvalid();
  await screen.findByText(/Something went wrong/);
  expect(await screen.findByLabelText('Valid')).toBeOnTheScreen();
});

test('explains a refused vote', async () => {
  await renderVote();
  apiMock.onPost(`${URL}/vote`).reply(409, { code: 'vote_closed', message: '' });
  voteInvalid();
  expect(await screen.findByText('This vote is already decided.')).toBeOnTheScreen();
});

test('offers no vote on the viewer’s own check-in', async () => {
  await renderVote({ person: buildPerson(), canVote: false });
  expect(screen.queryByLabelText('Valid')).toBeNull();
});

test('removes the buttons when the vote expires', async () => {
  const app = await renderVote();
  await app.setNow('2027-01-20T12:00:01.000Z');
  expect(screen.queryByLabelText('Valid')).toBeNull();
});

test('shows a live tally', async () => {
  await renderVote();
  await emitTally({ yesCount: 1, noCount: 0, remainingCount: 2 });
  expect(await screen.findByLabelText('Valid: 1')).toBeOnTheScreen();
});

test('shows a live result', async () => {
  await renderVote();
  apiMock.onGet(URL).reply(200, buildChallenge({ outcome: 'rejected', resolvedAt: NOW }));
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  expect(await screen.findByText('This one doesn’t count')).toBeOnTheScreen();
});

test('shows Home’s copy until the challenge has loaded', async () => {
  apiMock.onGet('/home').reply(200, buildHome({ challenges: [buildChallenge()] }));
  apiMock.onGet(URL).reply(() => new Promise(() => {}));
  await renderApp('/vote/challenge-1');
  expect(await screen.findByText('Does this one count?')).toBeOnTheScreen();
});

test('explains a vote that the server refuses', async () => {
  await renderApp('/vote/challenge-1');
  expect(await screen.findByText('This vote isn’t here')).toBeOnTheScreen();
});
