import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import {
  buildCheer,
  buildDay,
  buildFeedItem,
  buildFriend,
  buildGridRow,
  buildPactDetail,
  TODAY,
} from '@test/builders';
import { buildChallenge } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';

const MENU_LABEL = 'More about Theo’s check-in';
const REASON_LABEL = 'What doesn’t look right?';

async function renderItem(
  overrides: Parameters<typeof buildFeedItem>[0] = {},
  detail = buildPactDetail(),
) {
  const items = [buildFeedItem({ person: buildFriend(), ...overrides })];
  apiMock.onGet('/pacts/pact-1').reply(200, detail);
  apiMock.onGet('/pacts/pact-1/feed').reply(200, { items, nextCursor: null });
  const app = await renderApp('/pact/pact-1');
  await screen.findByText(/checked in$/);
  await screen.findByText('This week');
  return app;
}

const pressControl = (label: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));

async function submitChallenge(reason: string) {
  await pressControl(MENU_LABEL);
  await pressControl(/^Challenge this check-in/);
  fireEvent.changeText(screen.getByLabelText(REASON_LABEL), reason);
  await pressControl('Start the vote');
}

test('opens a challenge with the trimmed reason', async () => {
  const app = await renderItem();
  apiMock.onPost('/challenges').reply(200, buildChallenge());
  await submitChallenge(' Old photo ');
  await waitFor(() => expect(app.getPathname()).toBe('/vote/challenge-1'));
  expect(getRequestBodies('post', '/challenges')).toEqual([
    { id: expect.any(String), checkInId: 'check-in-1', reason: 'Old photo' },
  ]);
});

test('asks for a reason', async () => {
  await renderItem();
  await submitChallenge(' ');
  expect(await screen.findByText(/^Add a reason/)).toBeOnTheScreen();
});

test('keeps the reason when the challenge fails', async () => {
  await renderItem();
  apiMock.onPost('/challenges').reply(500, { code: 'internal_error', message: '' });
  await submitChallenge('Old photo');
  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('Old photo');
});

test('offers to report a check-in in the same menu as the challenge', async () => {
  await renderItem();
  await pressControl(MENU_LABEL);
  expect(screen.getByText('Report this check-in')).toBeOnTheScreen();
});

test('offers no challenge after its deadline', async () => {
  await renderItem({ challengeableUntil: `${TODAY}T11:59:00.000Z` });
  await pressControl(MENU_LABEL);
  expect(screen.queryByText('Challenge this check-in')).toBeNull();
});

test('offers to report a friend’s cheer', async () => {
  await renderItem({ cheers: [buildCheer()] });
  await pressControl('More about Theo’s cheer');
  expect(screen.getByText('Report this cheer')).toBeOnTheScreen();
});

test('opens the vote from a rejected check-in', async () => {
  const app = await renderItem({ challenge: { id: 'challenge-1', outcome: 'rejected' } });
  await pressControl('Didn’t count, see the vote');
  expect(app.getPathname()).toBe('/vote/challenge-1');
});

test('sends a message from a friend’s missed day in the grid', async () => {
  const row = buildGridRow({ person: buildFriend(), days: [buildDay({ status: 'missed' })] });
  await renderItem({}, buildPactDetail({ grid: [row] }));
  apiMock.onPost('/cheers').reply(200, buildCheer({ checkInId: null }));
  await pressControl('Theo, Tuesday 19 January: Missed');
  await pressControl('Leave Theo a kind word');
  await pressControl('Still proud of you');
  await pressControl('Send message');
  await screen.findByText('Your kind word is on its way');
  await waitFor(() =>
    expect(getRequestBodies('post', '/cheers')).toMatchObject([
      { targetUserId: 'user-2', date: TODAY, text: 'Still proud of you' },
    ]),
  );
});
