import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { apiMock, createDeferredReply } from '@test/apiMock';
import {
  buildCheckIn,
  buildCheer,
  buildFeedItem,
  buildFriend,
  buildPactDetail,
} from '@test/builders';
import { renderApp } from '@test/renderApp';

const friend = buildFriend();
const MENU_LABEL = 'More about Theo’s check-in';
const DETAILS_LABEL = 'Anything to add? (optional)';
const items = [
  buildFeedItem({ person: friend, checkIn: buildCheckIn({ id: 'check-in-2', userId: friend.id }) }),
  buildFeedItem({ cheers: [buildCheer({ text: 'Nice one!' })] }),
];

let reply: ReturnType<typeof createDeferredReply>;

async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

beforeEach(async () => {
  reply = createDeferredReply();
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail());
  apiMock.onGet('/pacts/pact-1/feed').reply(200, { items, nextCursor: null });
  apiMock.onGet('/blocks').reply(200, { blocks: [] });
  await renderApp('/pact/pact-1');
  await screen.findByText(/Nice one!/);
  await pressControl(MENU_LABEL);
});

describe('a block in flight', () => {
  beforeEach(async () => {
    apiMock.onPut(`/blocks/${friend.id}`).reply(reply.handleRequest);
    await pressControl(/^Block Theo/);
    await pressControl('Block');
    await act(() => jest.advanceTimersByTimeAsync(0));
  });

  test('hides the person’s check-in', () => {
    expect(screen.queryByLabelText(MENU_LABEL)).toBeNull();
  });

  test('hides the person’s cheer', () => {
    expect(screen.queryByText(/Nice one!/)).toBeNull();
  });

  test('is in the block list', async () => {
    act(() => router.push('/me/blocked'));
    expect(await screen.findByLabelText('Unblock Theo')).toBeOnTheScreen();
  });

  test('is announced only after the server accepts it', async () => {
    expect(screen.queryByText('Theo is blocked')).toBeNull();
    await reply.respond(204);
    expect(await screen.findByText('Theo is blocked')).toBeOnTheScreen();
  });

  test('is rolled back with an error when it fails', async () => {
    await reply.respond(500, { code: 'internal_error' });
    await screen.findByText(/^We couldn’t block Theo\. Something went wrong/);
    expect(await screen.findByLabelText(MENU_LABEL)).toBeOnTheScreen();
  });
});

describe('a report that fails', () => {
  beforeEach(async () => {
    apiMock.onPost('/reports').reply(reply.handleRequest);
    await pressControl(/^Report this check-in/);
    await pressControl('Spam or a scam');
    fireEvent.changeText(screen.getByLabelText(DETAILS_LABEL), 'Links to a shop');
    await pressControl('Send report');
    await screen.findByText('Thanks for telling us');
  });

  async function failRequest() {
    await reply.respond(500, { code: 'internal_error' });
    await screen.findByText(/^We couldn’t send your report/);
  }

  test('returns to the form with its text', async () => {
    await failRequest();
    expect(await screen.findByLabelText(DETAILS_LABEL)).toHaveDisplayValue('Links to a shop');
  });

  test('keeps its text when the sheet was already closed', async () => {
    await pressControl('Done');
    await failRequest();
    await pressControl(MENU_LABEL);
    await pressControl(/^Report this check-in/);
    expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('Links to a shop');
  });
});
