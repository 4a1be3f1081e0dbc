import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryClient } from '@/shared/api/queryClient';
import { apiMock } from '@test/apiMock';
import { buildFeedItem, buildFriend, buildHome, buildPact, buildPactDetail } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildHelpReply, buildHelpRequest } from '@test/requestBuilders';
import { emitSocketConnect, emitSocketEvent } from '@test/socketMock';

const HIDDEN_TEXT = 'Words of a member';

const serializeCachedData = () => JSON.stringify(queryClient.getQueriesData({}));
const countDetailRequests = () =>
  apiMock.history.get.filter(({ url }) => url === '/pacts/pact-1').length;

async function openAndCloseScreen(href, text) {
  await renderApp();
  await act(async () => router.push(href));
  await screen.findByText(text, { exact: false });
  await act(async () => router.back());
}

beforeEach(() => {
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail());
});

test('a pact that leaves Home takes its closed help request out of the cache', async () => {
  const request = buildHelpRequest({ replies: [buildHelpReply({ text: HIDDEN_TEXT })] });
  apiMock.onGet('/help-requests/help-1').reply(200, request);
  apiMock.onGet('/home').replyOnce(200, buildHome({ pacts: [buildPact()] }));
  await openAndCloseScreen('/help/help-1', HIDDEN_TEXT);
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  await waitFor(() => expect(serializeCachedData()).not.toContain(HIDDEN_TEXT));
});

test('a live check-in does not make an outdated Pact Detail count as current', async () => {
  await openAndCloseScreen('/pact/pact-1', 'This week');
  await emitSocketConnect();
  await emitSocketEvent('checkin:new', buildFeedItem({ person: buildFriend() }));
  await act(async () => router.push('/pact/pact-1'));
  await waitFor(() => expect(countDetailRequests()).toBe(2));
});
