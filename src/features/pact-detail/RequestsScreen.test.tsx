import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildFriend, buildPact, buildPactDetail } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildJoinRequest } from '@test/requestBuilders';
import { emitSocketEvent } from '@test/socketMock';

const joinRequests = [
  buildJoinRequest(),
  buildJoinRequest({ person: buildFriend({ id: 'user-4', displayName: 'Sora' }) }),
];

function mockDetail(overrides: Parameters<typeof buildPactDetail>[0]) {
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail(overrides));
}

const renderRequests = () => renderApp('/pact/pact-1/requests');
const findButton = (name: string) => screen.findByRole('button', { name });

test.each([
  ['Approve', 'approve'],
  ['Deny', 'deny'],
])('%s answers the request and removes its row', async (title, answer) => {
  mockDetail({ joinRequests: [buildJoinRequest()] });
  apiMock.onPost(`/pacts/pact-1/requests/user-3/${answer}`).reply(() => {
    mockDetail({ joinRequests: [] });
    return [204];
  });
  await renderRequests();
  fireEvent.press(await findButton(`${title} Ava`));
  await waitFor(() => expect(apiMock.history.post.at(-1)?.url).toMatch(`user-3/${answer}`));
  expect(await screen.findByText('No one’s waiting')).toBeOnTheScreen();
});

test('removes only the approved row before the server answers', async () => {
  mockDetail({ joinRequests });
  apiMock.onPost(/approve$/).reply(() => new Promise(() => {}));
  await renderRequests();
  fireEvent.press(await findButton('Approve Ava'));
  await waitFor(() => expect(screen.queryByText('Ava')).toBeNull());
  expect(await findButton('Approve Sora')).toBeEnabled();
});

test('counts an approval in flight against the last place', async () => {
  mockDetail({ joinRequests, pact: buildPact({ memberCount: 5 }) });
  apiMock.onPost(/approve$/).reply(() => new Promise(() => {}));
  await renderRequests();
  fireEvent.press(await findButton('Approve Ava'));
  await waitFor(() => expect(screen.getByLabelText('Approve Sora')).toBeDisabled());
});

test('restores the row when the approval fails', async () => {
  mockDetail({ joinRequests });
  apiMock.onPost(/approve$/).reply(500, { code: 'internal_error', message: '' });
  await renderRequests();
  fireEvent.press(await findButton('Approve Ava'));
  await screen.findByText(/Something went wrong/);
  expect(await findButton('Approve Ava')).toBeEnabled();
});

test('shows a new request live', async () => {
  mockDetail({ joinRequests: [] });
  await renderRequests();
  await screen.findByText('No one’s waiting');
  mockDetail({ joinRequests });
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  expect(await findButton('Approve Sora')).toBeOnTheScreen();
});

test('disables approval in a full pact', async () => {
  mockDetail({ joinRequests, pact: buildPact({ memberCount: 6 }) });
  await renderRequests();
  expect(await findButton('Approve Ava')).toBeDisabled();
});

test('tells a member that the owner answers requests', async () => {
  mockDetail({ pact: buildPact({ isOwner: false, owner: buildFriend() }) });
  await renderRequests();
  expect(await screen.findByText('That’s up to Theo')).toBeOnTheScreen();
});
